import type {ReactElement} from 'react';
import {View} from 'react-native';
import {RADIUS, SPACING} from '../../stylesheets/layout';
import {createThemedStyles, useTheme} from '../../stylesheets/theme-context';

const COLUMN_COUNT = 5;
const BAR_WIDTH = 4;

/** One bar per position in a group, in that position's series colour if it holds a parameter. */
export function GroupThumbnail({
  parameterCount,
}: {
  parameterCount: number;
}): ReactElement {
  const styles = useStyles();
  const {seriesColors} = useTheme();
  return (
    <View style={styles.tile}>
      {seriesColors.map((color, index) => (
        <View
          key={color}
          style={[
            styles.bar,
            index < parameterCount && {backgroundColor: color},
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  tile: {
    width: COLUMN_COUNT * (BAR_WIDTH + SPACING.xs) + 2 * SPACING.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: SPACING.xs,
    padding: SPACING.sm,
    borderRadius: RADIUS.field,
    backgroundColor: colors.surface,
  },
  bar: {
    width: BAR_WIDTH,
    height: 14,
    borderRadius: 2,
    backgroundColor: colors.border,
  },
}));
