import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {getTrimmedDurationMs} from '../../models/datalog';
import {describeEcu} from '../../models/ecu';
import {formatHex} from '../../models/hex';
import {countTrimmedSamples} from '../../models/logs/log-totals';
import {findPidDef} from '../../models/pid-catalogue';
import {useAppSelector} from '../../store/hooks';
import {PAGE_MARGIN, SPACING} from '../../stylesheets/layout';
import {useFormatter} from '../../translation/formatter-context';
import {AppText} from '../common/AppText';
import {DetailRow} from '../common/list/DetailRow';
import {Notice} from '../common/Notice';
import {Sheet} from '../common/overlay/Sheet';
import {useDatalogFacts} from './use-datalog-facts';
import type {ViewerSheetProps} from './use-viewer';

export function DetailsSheet({
  viewer: {datalog, formatTime},
  onClose,
}: ViewerSheetProps): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const facts = useDatalogFacts(datalog);
  const ecu = useAppSelector(state =>
    datalog.ecuId ? state.records.ecus[datalog.ecuId] : undefined,
  );
  const trimmedDurationMs = getTrimmedDurationMs(datalog);
  const fullDuration = formatter.formatDuration(datalog.durationMs);
  const duration =
    trimmedDurationMs < datalog.durationMs
      ? t('viewer.details.trimmedDuration', {
          duration: formatter.formatDuration(trimmedDurationMs),
          fullDuration,
        })
      : fullDuration;

  return (
    <Sheet title={datalog.name} onClose={onClose}>
      <View style={styles.remarks}>
        {datalog.notes !== '' && <AppText selectable>{datalog.notes}</AppText>}
        {facts.earlyStop !== null && (
          <Notice
            tone="warning"
            title={t('viewer.details.stoppedEarly')}
            message={facts.earlyStop}
          />
        )}
        {datalog.skippedPids.map(({pid, skippedAtMs}) => (
          <Notice
            key={pid}
            tone="warning"
            title={findPidDef(pid)?.name ?? formatHex(pid)}
            message={t('viewer.details.skippedMessage', {
              time: formatTime(skippedAtMs),
            })}
          />
        ))}
      </View>
      <DetailRow label={t('vehicles.vehicle')} value={facts.vehicle} />
      <DetailRow label={t('viewer.details.group')} value={datalog.groupName} />
      <DetailRow
        label={t(`viewer.details.${datalog.source}`)}
        value={facts.startedAt}
      />
      <DetailRow label={t('viewer.details.duration')} value={duration} />
      <DetailRow
        label={t('viewer.details.samples')}
        value={formatter.formatNumber(countTrimmedSamples(datalog))}
      />
      <DetailRow
        label={t('viewer.details.sampleRate')}
        value={facts.sampleRate}
      />
      <DetailRow
        label={t('viewer.details.ecu')}
        value={ecu && describeEcu(ecu)}
      />
      <DetailRow
        label={t('viewer.details.calibrationId')}
        value={datalog.calibrationIds.join('\n')}
      />
      <DetailRow
        label={t('viewer.details.cvn')}
        value={datalog.cvns.join('\n')}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  remarks: {
    gap: SPACING.sm,
    paddingHorizontal: PAGE_MARGIN,
    paddingTop: SPACING.sm,
  },
});
