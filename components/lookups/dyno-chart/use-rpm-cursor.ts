import {useMemo, useState} from 'react';
import {RpmAxis} from '../../../models/dyno-graph/axes';
import {
  findPointAt,
  OUTPUT_FORMATS,
  OUTPUT_KEYS,
  RPM_FORMAT,
  type DynoCurve,
} from '../../../models/dyno-graph/dyno-curve';
import {useAppSelector} from '../../../store/hooks';
import {selectDefaultUnits} from '../../../store/record-selectors';
import {useFormatter} from '../../../translation/formatter-context';
import type {SliderThumb} from '../../common/form/Slider';

export interface RpmCursor extends Omit<SliderThumb, 'label'> {
  rpm: number;
}

const INITIAL_FRACTION = 0.62;

/** Holds the engine speed that a graph reads out. It is always that of a point of `curves`. */
export function useRpmCursor(curves: DynoCurve[]): RpmCursor {
  const formatter = useFormatter();
  const units = useAppSelector(selectDefaultUnits);
  const axis = useMemo(() => new RpmAxis(curves), [curves]);
  const [selectedRpm, setSelectedRpm] = useState(() =>
    axis.snapFraction(INITIAL_FRACTION),
  );
  // The selected point may have belonged to a comparison that is now removed.
  const rpm = axis.snapRpm(selectedRpm);

  const outputTexts = curves
    .flatMap(curve => findPointAt(curve, rpm) ?? [])
    .flatMap(point =>
      OUTPUT_KEYS.map(key =>
        formatter.formatValueWithUnit(point[key], OUTPUT_FORMATS[key], units),
      ),
    );
  const rpmText = formatter.formatValueWithUnit(rpm, RPM_FORMAT, units);
  return {
    rpm,
    fraction: axis.getFraction(rpm),
    valueText: [rpmText, ...outputTexts].join(', '),
    onMove: fraction => setSelectedRpm(axis.snapFraction(fraction)),
    onStep: direction => setSelectedRpm(axis.getAdjacentRpm(rpm, direction)),
  };
}
