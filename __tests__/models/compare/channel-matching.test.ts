import {matchChannels} from '../../../models/compare/channel-matching';
import {RPM_CHANNEL} from '../../support/fixtures';
import {KNOCK_CHANNEL} from '../../support/viewer-fixtures';

it.each([
  ['the same PID', RPM_CHANNEL, {id: 'channel-1', name: 'Engine Speed'}],
  [
    'the same name and unit',
    KNOCK_CHANNEL,
    {id: 'channel-1', name: 'KNOCK_CYL_3'},
  ],
])('matches channels with %s', (_, channel, changes) => {
  const other = {...channel, ...changes};
  expect(matchChannels([[channel], [other]])).toEqual([[channel, other]]);
});

it.each([{unit: 'V'}, {name: 'Knock Cyl 4'}])(
  'does not match a channel with the same id but %j',
  changes => {
    expect(
      matchChannels([[KNOCK_CHANNEL], [{...KNOCK_CHANNEL, ...changes}]]),
    ).toEqual([]);
  },
);
