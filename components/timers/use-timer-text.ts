import {getPidDef, SPEED_PID} from '../../models/pid-catalogue';
import {TIME_DECIMAL_COUNT, type SpeedPair} from '../../models/timer';
import {formatPairSpeed} from '../../models/timers/timer-form';
import {getDisplayUnit, type UnitSystem} from '../../models/units';
import {MISSING_VALUE_TEXT} from '../../translation/formatter';
import {useFormatter} from '../../translation/formatter-context';

interface TimerText {
  speedUnit: string;
  /** "60", without the unit */
  formatSpeed: (speedKmh: number) => string;
  /** "0–100 km/h" */
  formatPair: (pair: SpeedPair) => string;
  /** "4.7 s" with a no-break space, or a dash for null */
  formatTime: (seconds: number | null) => string;
}

export function useTimerText(units: UnitSystem): TimerText {
  const formatter = useFormatter();
  const speedUnit = getDisplayUnit(getPidDef(SPEED_PID), units);
  const formatSpeed = (speedKmh: number): string =>
    formatPairSpeed(speedKmh, {units, separators: formatter.locale});
  return {
    speedUnit,
    formatSpeed,
    formatPair: ({entry, exit}) =>
      `${formatSpeed(entry)}–${formatSpeed(exit)} ${speedUnit}`,
    formatTime: seconds =>
      seconds === null
        ? MISSING_VALUE_TEXT
        : `${formatter.formatNumber(seconds, TIME_DECIMAL_COUNT)}\u00a0s`,
  };
}
