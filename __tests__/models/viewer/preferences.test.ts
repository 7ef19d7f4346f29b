import {range} from 'd3-array';
import {
  findFocusedChannel,
  focusChannel,
  listDisplayedChannels,
  toggleChannelReadout,
} from '../../../models/viewer/preferences';

const CHANNELS = [{id: 'a'}, {id: 'b'}, {id: 'c'}];
const PREFERENCES = {
  layout: 'overlay',
  displayedChannelIds: ['a', 'b', 'c'],
  hiddenChannelIds: ['a'],
  focusedChannelId: null,
};

it.each([
  ['c', 'c'],
  [null, 'b'],
  ['a', 'b'],
])(
  'resolves the focus %s to the visible channel %s',
  (focusedChannelId, expectedId) => {
    const displayedChannels = listDisplayedChannels(CHANNELS, {
      ...PREFERENCES,
      focusedChannelId,
    });
    expect(findFocusedChannel(displayedChannels).id).toBe(expectedId);
  },
);

it('shows the line of a channel that gains the focus', () => {
  expect(focusChannel(PREFERENCES, 'a').hiddenChannelIds).toEqual([]);
});

it('gives a focused channel the last of ten readouts', () => {
  const preferences = {
    ...PREFERENCES,
    displayedChannelIds: range(10).map(String),
  };
  expect(focusChannel(preferences, 'new').displayedChannelIds.slice(8)).toEqual(
    ['8', 'new'],
  );
});

it.each([
  ['b', ['a', 'c']],
  ['d', ['a', 'b', 'c', 'd']],
])('toggles the readout of %s', (channelId, expectedIds) => {
  expect(
    toggleChannelReadout(PREFERENCES, channelId).displayedChannelIds,
  ).toEqual(expectedIds);
});
