import type {LucideIcon} from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {getMilStatus} from '../../models/diagnostics/readiness';
import {
  isScanComplete,
  listDistinctCodes,
} from '../../models/diagnostics/scan-codes';
import type {DtcScan} from '../../models/dtc-scan';
import type {DiagnosticOperation} from '../../store/diagnostics-slice';
import {useAppSelector} from '../../store/hooks';
import {selectVehicleById} from '../../store/record-selectors';
import {layoutStyles, SPACING} from '../../stylesheets/layout';
import {useTheme} from '../../stylesheets/theme-context';
import type {ColorName} from '../../stylesheets/themes';
import {joinDetails} from '../../translation/formatter';
import {useFormatter} from '../../translation/formatter-context';
import {AppText} from '../common/AppText';
import {Card} from '../common/Card';
import {Icon} from '../common/Icon';

const ICON_SIZE = 30;

interface StatusCardProps {
  leading: ReactNode;
  title: string;
  subtitle: string;
}

function StatusCard({leading, title, subtitle}: StatusCardProps): ReactElement {
  return (
    <Card accessible aria-live="polite" style={styles.card}>
      <View style={styles.leading}>{leading}</View>
      <View style={layoutStyles.fill}>
        <AppText variant="action">{title}</AppText>
        <AppText variant="caption" color="secondaryText">
          {subtitle}
        </AppText>
      </View>
    </Card>
  );
}

function getScanIcon({ecus}: DtcScan): {icon: LucideIcon; color: ColorName} {
  const milStatus = getMilStatus(ecus);
  if (milStatus === 'on') {
    return {icon: TriangleAlert, color: 'warning'};
  }
  const isFaultFree =
    milStatus === 'off' &&
    isScanComplete(ecus) &&
    listDistinctCodes(ecus).length === 0;
  return isFaultFree
    ? {icon: CircleCheck, color: 'success'}
    : {icon: CircleAlert, color: 'secondaryText'};
}

export function ScanStatusCard({scan}: {scan: DtcScan}): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const vehicle = useAppSelector(state =>
    selectVehicleById(state, scan.vehicleId),
  );
  return (
    <StatusCard
      leading={<Icon {...getScanIcon(scan)} size={ICON_SIZE} />}
      title={t(`diagnostics.mil.${getMilStatus(scan.ecus)}`)}
      subtitle={joinDetails(
        vehicle?.name,
        formatter.formatDateTime(scan.scannedAt),
      )}
    />
  );
}

/** Replaces a scan's card while there is no current result. */
export function OperationCard({
  status,
}: {
  status: DiagnosticOperation | 'failed';
}): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <StatusCard
      leading={
        status === 'failed' ? (
          <Icon icon={CircleAlert} color="danger" size={ICON_SIZE} />
        ) : (
          <ActivityIndicator aria-hidden color={colors.accent} />
        )
      }
      title={t(`diagnostics.operation.${status}.title`)}
      subtitle={t(`diagnostics.operation.${status}.message`)}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 66,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  leading: {width: ICON_SIZE},
});
