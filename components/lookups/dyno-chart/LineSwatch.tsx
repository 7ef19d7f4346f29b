import type {ReactElement} from 'react';
import Svg, {Line} from 'react-native-svg';
import {useTheme} from '../../../stylesheets/theme-context';
import type {ColorName} from '../../../stylesheets/themes';
import {getDashPattern} from './chart-style';

const WIDTH = 17;

interface LineSwatchProps {
  curveIndex: number;
  color?: ColorName;
}

/** A sample of a curve's solid or dashed line. */
export function LineSwatch({
  curveIndex,
  color = 'text',
}: LineSwatchProps): ReactElement {
  const {colors} = useTheme();
  return (
    <Svg width={WIDTH} height={2}>
      <Line
        x2={WIDTH}
        y1={1}
        y2={1}
        stroke={colors[color]}
        strokeWidth={2}
        strokeDasharray={getDashPattern(curveIndex)}
      />
    </Svg>
  );
}
