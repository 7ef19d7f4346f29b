import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import type {Channel} from '../../models/datalog';
import {getSkippedAtMs} from '../../models/viewer/channels';
import {focusChannel, toggleChannelLine} from '../../models/viewer/preferences';
import {SPACING} from '../../stylesheets/layout';
import {useWindowLayout} from '../common/use-window-layout';
import {Readout} from './Readout';
import type {Viewer} from './use-viewer';

const PREFERRED_COLUMN_WIDTH = 190;
const CELL_PADDING = 2;

interface ReadoutGridProps {
  viewer: Viewer;
  onEditRange: (channel: Channel) => void;
}

export function ReadoutGrid({
  viewer,
  onEditRange,
}: ReadoutGridProps): ReactElement {
  const {datalog, savePreferences} = viewer;
  const {width} = useWindowDimensions();
  const {isLandscape} = useWindowLayout();
  const columnCount = isLandscape
    ? 1
    : Math.max(2, Math.floor(width / PREFERRED_COLUMN_WIDTH));

  return (
    <View style={styles.grid}>
      {viewer.displayedChannels.map(displayedChannel => {
        const {channel} = displayedChannel;
        return (
          <View
            key={channel.id}
            style={[styles.cell, {width: `${100 / columnCount}%`}]}
          >
            <Readout
              {...displayedChannel}
              controller={viewer.controller}
              curve={viewer.samples.getCurve(channel)}
              units={viewer.units}
              skippedAtMs={getSkippedAtMs(datalog, channel)}
              onFocus={() =>
                savePreferences(focusChannel(datalog.viewer, channel.id))
              }
              onToggleLine={() =>
                savePreferences(toggleChannelLine(datalog.viewer, channel.id))
              }
              onEditRange={() => onEditRange(channel)}
            />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: SPACING.md - CELL_PADDING,
    paddingBottom: SPACING.xs,
  },
  cell: {padding: CELL_PADDING},
});
