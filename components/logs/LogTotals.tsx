import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {LogEntry} from '../../models/logs/log-entry';
import {calculateLogTotals} from '../../models/logs/log-totals';
import {PAGE_MARGIN, SPACING} from '../../stylesheets/layout';
import {useFormatter} from '../../translation/formatter-context';
import {AppText} from '../common/AppText';
import {FLOATING_BUTTON_CLEARANCE} from '../common/FloatingButton';

interface LogTotalsProps {
  entries: LogEntry[];
}

/** The footer of a list of logs or categories. */
export function LogTotals({entries}: LogTotalsProps): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const {logCount, durationMs, sampleCount} = useMemo(
    () => calculateLogTotals(entries),
    [entries],
  );
  const totals = [
    {
      value: formatter.formatNumber(logCount),
      label: t('logs.totals.logs', {count: logCount}),
    },
    {
      value: formatter.formatDuration(durationMs),
      label: t('logs.totals.recorded'),
    },
    {
      value: formatter.formatNumber(sampleCount),
      label: t('logs.totals.samples', {count: sampleCount}),
    },
  ];
  return (
    <View style={styles.footer}>
      {totals.map(({value, label}) => (
        <View
          key={label}
          accessible
          aria-label={`${value} ${label}`}
          style={styles.total}
        >
          <AppText variant="number" color="accent">
            {value}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    gap: SPACING.md,
    padding: PAGE_MARGIN,
    paddingBottom: FLOATING_BUTTON_CLEARANCE,
  },
  total: {alignItems: 'center'},
});
