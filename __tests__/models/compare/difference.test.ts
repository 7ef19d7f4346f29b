import {calculateDisplayDifference} from '../../../models/compare/difference';
import {RPM_CHANNEL} from '../../support/fixtures';
import {buildChannel} from '../../support/viewer-fixtures';

it('adds no offset to a temperature difference', () => {
  expect(
    calculateDisplayDifference([80, 90], buildChannel(0x05), 'imperial'),
  ).toBe(18);
});

it('agrees with the rounded values', () => {
  expect(calculateDisplayDifference([1.4, 2.6], RPM_CHANNEL, 'metric')).toBe(2);
});
