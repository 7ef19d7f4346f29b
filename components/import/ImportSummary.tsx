import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {countSamples} from '../../models/series';
import type {ParsedLog} from '../../services/csv/import/parse-log';
import {layoutStyles, SPACING} from '../../stylesheets/layout';
import {useFormatter} from '../../translation/formatter-context';
import {AppText} from '../common/AppText';
import {Card} from '../common/Card';
import {Icon} from '../common/Icon';

interface ImportSummaryProps {
  fileName: string;
  log: ParsedLog;
}

export function ImportSummary({
  fileName,
  log,
}: ImportSummaryProps): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const figures = [
    [t('importLog.duration'), formatter.formatDuration(log.durationMs)],
    [
      t('importLog.channels', {count: log.channels.length}),
      formatter.formatNumber(log.channels.length),
    ],
    [
      t('importLog.samples'),
      formatter.formatNumber(countSamples(log.seriesByChannelId)),
    ],
    [
      t('importLog.pulls', {count: log.pulls.length}),
      formatter.formatNumber(log.pulls.length),
    ],
  ];
  return (
    <Card style={layoutStyles.stack}>
      <View style={layoutStyles.row}>
        <Icon icon={FileSpreadsheet} color="accent" size={28} />
        <View style={layoutStyles.fill}>
          <AppText variant="strong" numberOfLines={1} ellipsizeMode="middle">
            {fileName}
          </AppText>
          {!log.timeFormat.isGuessed && (
            <AppText variant="caption" color="secondaryText">
              {t('importLog.timeUnitStated', {
                unit: t(`importLog.timeUnits.${log.timeFormat.unit}`),
              })}
            </AppText>
          )}
          {log.calibrationIds.map(calibrationId => (
            <AppText
              key={calibrationId}
              variant="caption"
              color="secondaryText"
              numberOfLines={1}
              ellipsizeMode="middle"
            >
              {calibrationId}
            </AppText>
          ))}
        </View>
      </View>
      <View style={styles.figures}>
        {figures.map(([label, value]) => (
          <View key={label} accessible aria-label={`${label} ${value}`}>
            <AppText variant="number">{value}</AppText>
            <AppText variant="caption" color="secondaryText">
              {label}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
  },
});
