import ChartLine from 'lucide-react-native/icons/chart-line';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {THUMBNAIL_HEIGHT} from '../../models/datalog-summary';
import {createThemedStyles, useTheme} from '../../stylesheets/theme-context';
import {Icon} from '../common/Icon';

const WIDTH = 80;
const HEIGHT = 56;
const VERTICAL_PADDING = 8;

interface LogThumbnailProps {
  /** From 0 to `THUMBNAIL_HEIGHT`. An icon replaces an empty trace. */
  heights: number[];
}

export function LogThumbnail({heights}: LogThumbnailProps): ReactElement {
  const styles = useStyles();
  const [color] = useTheme().seriesColors;
  const linePath = buildLinePath(heights);
  return (
    <View aria-hidden style={styles.frame}>
      {heights.length > 1 ? (
        <Svg width={WIDTH} height={HEIGHT}>
          <Path d={`${linePath}V${HEIGHT}H0Z`} fill={color} fillOpacity={0.2} />
          <Path
            d={linePath}
            fill="none"
            stroke={color}
            strokeWidth={1.5}
            strokeLinejoin="round"
          />
        </Svg>
      ) : (
        <Icon icon={ChartLine} color="secondaryText" />
      )}
    </View>
  );
}

function buildLinePath(heights: number[]): string {
  const xScale = WIDTH / (heights.length - 1);
  const yScale = (HEIGHT - 2 * VERTICAL_PADDING) / THUMBNAIL_HEIGHT;
  const points = heights.map((height, index) => {
    const y = HEIGHT - VERTICAL_PADDING - height * yScale;
    return `${(index * xScale).toFixed(1)} ${y.toFixed(1)}`;
  });
  return `M${points.join('L')}`;
}

const useStyles = createThemedStyles(({colors}) => ({
  frame: {
    width: WIDTH,
    height: HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: 8,
    backgroundColor: colors.surface,
  },
}));
