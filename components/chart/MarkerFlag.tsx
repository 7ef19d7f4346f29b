import type {ReactElement} from 'react';
import {Path} from 'react-native-svg';
import {LineSegment} from 'victory-native/lib/components/victory-primitives/line-segment';
import {useTheme} from '../../stylesheets/theme-context';
import type {LayoutSize} from '../common/use-layout-size';

const FLAG_SIZE = 12;

interface MarkerFlagProps {
  label: string;
  left: number;
  plotSize: LayoutSize;
}

export function MarkerFlag({
  label,
  left,
  plotSize,
}: MarkerFlagProps): ReactElement {
  const {colors} = useTheme();
  const lineStyle = {stroke: colors.warning, strokeDasharray: '3,3'};
  const tipLeft =
    left + FLAG_SIZE <= plotSize.width ? left + FLAG_SIZE : left - FLAG_SIZE;
  return (
    <>
      <LineSegment
        x1={left}
        x2={left}
        y1={0}
        y2={plotSize.height}
        style={lineStyle}
      />
      <Path
        accessibilityLabel={label}
        d={`M${left},0L${tipLeft},${FLAG_SIZE / 2}L${left},${FLAG_SIZE}Z`}
        fill={colors.warning}
      />
    </>
  );
}
