import type {ValueAxisFormat} from '../../models/chart/axis-ticks';
import type {ScaledCurves, ValueScale} from '../../models/chart/value-scale';
import type {XInterval} from '../../models/chart/x-interval';

/** One channel on the chart. Its first curve is solid, and a second one is dashed. */
export interface Trace extends ScaledCurves, ValueAxisFormat {
  id: string;
  name: string;
  color: string;
  isFocused: boolean;
  formatValue: (value: number) => string;
}

export interface ScaledTrace extends Trace {
  getY: ValueScale;
}

export interface ChartMarker {
  id: string;
  x: number;
  label: string;
}

interface AxisTick {
  x: number;
  label: string;
}

export interface XAxisFormat {
  listTicks: (viewport: XInterval, maxCount: number) => AxisTick[];
  formatX: (x: number) => string;
}
