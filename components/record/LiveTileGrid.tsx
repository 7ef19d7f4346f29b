import clamp from 'lodash-es/clamp';
import {useState, type ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import type {Channel, Datalog} from '../../models/datalog';
import type {Range} from '../../models/range';
import {changeChannelRange} from '../../models/viewer/channels';
import {updateDatalog} from '../../store/datalog-thunks';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectDatalogUnits} from '../../store/record-selectors';
import {
  LARGE_TOUCH_TARGET_SIZE,
  layoutStyles,
  SPACING,
} from '../../stylesheets/layout';
import {useTheme} from '../../stylesheets/theme-context';
import {useLayoutSize, type LayoutSize} from '../common/use-layout-size';
import {ChannelRangeSheet} from '../range/ChannelRangeSheet';
import {LiveTile} from './LiveTile';

const GAP = SPACING.sm;
const MAX_TILE_HEIGHT = 170;

/** Sizes the tiles so that all of them fit the grid, down to the smallest touch target. */
function calculateTileSize(
  {width, height}: LayoutSize,
  tileCount: number,
): LayoutSize {
  const maxColumnCount = width > height ? 3 : 2;
  const columnCount = Math.min(maxColumnCount, Math.ceil(tileCount / 3));
  const rowCount = Math.ceil(tileCount / columnCount);
  return {
    width: Math.max(0, Math.floor((width + GAP) / columnCount) - GAP),
    height: clamp(
      Math.floor((height + GAP) / rowCount) - GAP,
      LARGE_TOUCH_TARGET_SIZE,
      MAX_TILE_HEIGHT,
    ),
  };
}

interface LiveTileGridProps {
  datalog: Datalog;
}

export function LiveTileGrid({datalog}: LiveTileGridProps): ReactElement {
  const dispatch = useAppDispatch();
  const {seriesColors} = useTheme();
  const units = useAppSelector(state => selectDatalogUnits(state, datalog));
  const [gridSize, handleLayout] = useLayoutSize();
  const [editedChannel, setEditedChannel] = useState<Channel | null>(null);
  const tileSize = calculateTileSize(gridSize, datalog.channels.length);

  function saveRange(channel: Channel, range: Range): void {
    const changes = changeChannelRange(datalog, channel, range);
    dispatch(updateDatalog(datalog.id, changes));
  }

  return (
    <View style={layoutStyles.fill} onLayout={handleLayout}>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={styles.grid}
      >
        {datalog.channels.map((channel, index) => (
          <LiveTile
            key={channel.id}
            channel={channel}
            units={units}
            color={seriesColors[index]}
            size={tileSize}
            onPress={() => setEditedChannel(channel)}
          />
        ))}
      </ScrollView>
      {editedChannel && (
        <ChannelRangeSheet
          datalog={datalog}
          channel={editedChannel}
          onSave={range => saveRange(editedChannel, range)}
          onClose={() => setEditedChannel(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: GAP},
});
