import clamp from 'lodash-es/clamp';
import {useState, type ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import type {Datalog} from '../../models/datalog';
import {useAppSelector} from '../../store/hooks';
import {selectDatalogUnits} from '../../store/record-selectors';
import {
  LARGE_TOUCH_TARGET_SIZE,
  layoutStyles,
  SPACING,
} from '../../stylesheets/layout';
import {useTheme} from '../../stylesheets/theme-context';
import {useLayoutSize, type LayoutSize} from '../common/use-layout-size';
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
  const {seriesColors} = useTheme();
  const units = useAppSelector(state => selectDatalogUnits(state, datalog));
  const [gridSize, handleLayout] = useLayoutSize();
  const [, setEditedChannelId] = useState<string | null>(null);
  const tileSize = calculateTileSize(gridSize, datalog.channels.length);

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
            onPress={() => setEditedChannelId(channel.id)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: GAP},
});
