import type {ReactElement} from 'react';
import {TIME_DECIMAL_COUNT} from '../../models/timer';
import {MISSING_VALUE_TEXT} from '../../translation/formatter';
import {useFormatter} from '../../translation/formatter-context';
import {AppText} from '../common/AppText';
import {UnitSuffix} from '../common/UnitSuffix';

interface TimeTextProps {
  seconds: number | null;
  variant: 'number' | 'largeNumber';
}

/** A result in large figures with a small unit. */
export function TimeText({seconds, variant}: TimeTextProps): ReactElement {
  const formatter = useFormatter();
  if (seconds === null) {
    return (
      <AppText variant={variant} color="secondaryText">
        {MISSING_VALUE_TEXT}
      </AppText>
    );
  }
  return (
    <AppText variant={variant}>
      {formatter.formatNumber(seconds, TIME_DECIMAL_COUNT)}
      <UnitSuffix unit="s" />
    </AppText>
  );
}
