import type {ReactElement} from 'react';
import {Path} from 'react-native-svg';
import {LineSegment} from 'victory-native/lib/components/victory-primitives/line-segment';
import {useTheme} from '../../stylesheets/theme-context';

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
      <LineSegment x1={left} x2={left} y1={0} y2={bottom} style={lineStyle} />
      <Path
        accessibilityLabel={label}
        d={`M${left},0l12,6l-12,6Z`}
        fill={colors.warning}
      />
    </>
  );
}
