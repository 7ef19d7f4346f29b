import {parameterGroupSchema} from '../../models/parameter-group';
import {buildGroup, buildParameter} from '../support/fixtures';

it.each([
  ['no parameters', []],
  [
    '11 parameters',
    Array.from({length: 11}, (_, index) => buildParameter(4 + index)),
  ],
  ['a repeated PID', [buildParameter(0x0c), buildParameter(0x0c)]],
  ['a min that equals its max', [buildParameter(0x0c, 50, 50)]],
])('rejects a group with %s', (_description, parameters) => {
  expect(parameterGroupSchema.safeParse(buildGroup({parameters})).success).toBe(
    false,
  );
});
