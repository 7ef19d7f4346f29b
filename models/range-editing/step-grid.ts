import {tickStep} from 'd3-array';
import round from 'lodash-es/round';
import {convertIntervalToDisplay, type Interval} from '../interval';
import {isRangeOrdered} from '../range';
import {
  convertToDisplay,
  convertToMetric,
  getDisplayDecimalCount,
} from '../units';
import {SIGNIFICANT_DECIMAL_COUNT, type LimitFormat} from './range-fields';

/** A value within 0.0001 steps of a grid value is on the grid. */
const INDEX_DECIMAL_COUNT = 4;

/** Evenly spaced values that are round numbers in the display units. Arguments and results are metric. */
export class StepGrid {
  private readonly displayStep: number;

  /** Divides `interval` into about `stepCount` steps, none finer than the display precision. */
  constructor(
    interval: Interval,
    stepCount: number,
    private readonly format: LimitFormat,
  ) {
    const {min, max} = convertIntervalToDisplay(interval, format);
    this.displayStep = Math.max(
      isRangeOrdered(interval) ? tickStep(min, max, stepCount) : 0,
      1 / 10 ** getDisplayDecimalCount(format, format.units),
    );
  }

  roundValue(value: number): number {
    return this.getValue(Math.round(this.getIndex(value)));
  }

  /** Returns the nearest grid value strictly above (1) or below (-1) `value`. */
  getAdjacentValue(value: number, direction: 1 | -1): number {
    const index = this.getIndex(value);
    return this.getValue(
      direction === 1 ? Math.floor(index) + 1 : Math.ceil(index) - 1,
    );
  }

  private getIndex(value: number): number {
    const {quantity, units} = this.format;
    return round(
      convertToDisplay(value, quantity, units) / this.displayStep,
      INDEX_DECIMAL_COUNT,
    );
  }

  private getValue(index: number): number {
    const {quantity, units} = this.format;
    return convertToMetric(
      round(index * this.displayStep, SIGNIFICANT_DECIMAL_COUNT),
      quantity,
      units,
    );
  }
}
