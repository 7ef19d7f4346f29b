import type {ReactElement} from 'react';
import {Path} from 'react-native-svg';
import {PATH_UNITS_PER_PIXEL} from '../../models/chart/paths';

const TRANSFORM = [{scale: 1 / PATH_UNITS_PER_PIXEL}];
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
