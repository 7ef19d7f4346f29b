import {
  createEditFormSchema,
  moveTrimEdge,
} from '../../../models/viewer/edit-form';
import {buildDatalog} from '../../support/fixtures';
import {ENGLISH_SEPARATORS} from '../../support/number-separators';

function parseTrim(trimStart, trimEnd, syncOffsetMs = null) {
  const datalog = buildDatalog({durationMs: 10000, syncOffsetMs});
  return createEditFormSchema(datalog, ENGLISH_SEPARATORS).safeParse({
    name: 'Log',
    notes: '',
    vehicleId: null,
    trimStart,
    trimEnd,
  });
}

it('converts synced times to timestamps of the original datalog', () => {
  expect(parseTrim('-1', '0', -4200).data).toMatchObject({
    trimStartMs: 3200,
    trimEndMs: 4200,
  });
});

it.each([
  ['x', '5', 'trimStart', 'time'],
  ['1', '', 'trimEnd', 'time'],
  ['-1', '5', 'trimStart', 'beforeStart'],
  ['0', '10.1', 'trimEnd', 'afterEnd'],
  ['4.1', '5', 'trimEnd', 'trimTooShort'],
])('rejects the trim from "%s" to "%s"', (start, end, field, error) => {
  expect(parseTrim(start, end).error.issues).toMatchObject([
    {path: [field], message: `viewer.errors.${error}`},
  ]);
});

it.each([
  ['startMs', 1234, {startMs: 1200, endMs: 5000}],
  ['startMs', 9000, {startMs: 4000, endMs: 5000}],
  ['endMs', 0, {startMs: 2000, endMs: 3000}],
  ['endMs', 10012, {startMs: 2000, endMs: 10012}],
])('moves the %s handle towards %d ms', (edge, timeMs, expectedTrim) => {
  expect(
    moveTrimEdge({startMs: 2000, endMs: 5000}, edge, timeMs, 10012),
  ).toEqual(expectedTrim);
});
