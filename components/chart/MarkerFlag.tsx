import type {ReactElement} from 'react';
import {Path} from 'react-native-svg';
import {LineSegment} from 'victory-native/lib/components/victory-primitives/line-segment';
import {useTheme} from '../../stylesheets/theme-context';

/** Above the plot, whose top is at 0. */
const FLAG_TOP = -20;

interface MarkerFlagProps {
  label: string;
  left: number;
  bottom: number;
}

export function MarkerFlag({
  label,
  left,
  bottom,
}: MarkerFlagProps): ReactElement {
  const {colors} = useTheme();
  const lineStyle = {stroke: colors.warning, strokeDasharray: '3,3'};
  return (
    <>
      <LineSegment
        x1={left}
        x2={left}
        y1={FLAG_TOP}
        y2={bottom}
        style={lineStyle}
      />
      <Path
        accessibilityLabel={label}
        d={`M${left},${FLAG_TOP}l12,6l-12,6Z`}
        fill={colors.warning}
      />
    </>
  );
}
