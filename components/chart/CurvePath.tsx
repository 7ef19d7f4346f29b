import type {ReactElement} from 'react';
import {Path, type ColumnMajorTransformMatrix} from 'react-native-svg';
import {PATH_UNITS_PER_PIXEL} from '../../models/chart/paths';

const SCALE = 1 / PATH_UNITS_PER_PIXEL;
/** Any other form of transform is parsed on every render. */
const TRANSFORM: ColumnMajorTransformMatrix = [SCALE, 0, 0, SCALE, 0, 0];
const DASH_PATTERN = [4 * PATH_UNITS_PER_PIXEL, 5 * PATH_UNITS_PER_PIXEL];

interface CurvePathProps {
  /** A result of `buildCurvePath`. */
  path: string;
  color: string;
  lineWidth: number;
  isDashed?: boolean;
  testID?: string;
}

export function CurvePath({
  path,
  color,
  lineWidth,
  isDashed = false,
  testID,
}: CurvePathProps): ReactElement {
  return (
    <Path
      testID={testID}
      d={path}
      transform={TRANSFORM}
      fill="none"
      stroke={color}
      strokeWidth={lineWidth * PATH_UNITS_PER_PIXEL}
      strokeDasharray={isDashed ? DASH_PATTERN : undefined}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}
