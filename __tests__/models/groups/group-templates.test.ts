import {
  createTemplateParameters,
  TEMPLATE_IDS,
} from '../../../models/groups/group-templates';
import {parameterGroupSchema} from '../../../models/parameter-group';
import {buildGroup} from '../../support/fixtures';

function createParameters(templateId, supportedPids) {
  return createTemplateParameters(templateId, {
    supportedPids,
    firstUnknownPid: null,
  });
}

it.each(TEMPLATE_IDS)(
  'makes a valid group of %s without a scan',
  templateId => {
    const group = buildGroup({
      parameters: createTemplateParameters(templateId, undefined),
    });
    expect(parameterGroupSchema.safeParse(group).success).toBe(true);
  },
);

it('omits unsupported parameters', () => {
  expect(createParameters('pull', [0x05, 0x0c, 0x0d])).toMatchObject([
    {pid: 0x0c},
    {pid: 0x0d},
  ]);
});

it('substitutes a supported PID for the same signal', () => {
  expect(createParameters('pull', [0x87])).toMatchObject([{pid: 0x87}]);
});

it.each(['pull', 'diesel'])(
  'includes both inputs of the Boost channel in %s',
  templateId => {
    expect(createParameters(templateId, [0x0b, 0x33])).toMatchObject([
      {pid: 0x0b},
      {pid: 0x33},
    ]);
  },
);

it('does not alert on lean lambda', () => {
  expect(createParameters('pull', [0x24])).toMatchObject([
    {alertBelow: true, alertAbove: false},
  ]);
});

it('allows common-rail pressures in the diesel template', () => {
  expect(createParameters('diesel', [0x23])).toMatchObject([{max: 220000}]);
});
