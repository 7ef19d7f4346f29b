import type {StaticScreenProps} from '@react-navigation/native';
import Share from 'lucide-react-native/icons/share';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {selectScanById} from '../../store/diagnostics-slice';
import {
  assignScanVehicle,
  deleteScan,
  shareScanReport,
} from '../../store/diagnostics-thunks';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {
  selectDefaultUnits,
  selectVehicleById,
} from '../../store/record-selectors';
import {layoutStyles} from '../../stylesheets/layout';
import {joinDetails} from '../../translation/formatter';
import {useFormatter} from '../../translation/formatter-context';
import {DeleteHeaderButton} from '../common/DeleteHeaderButton';
import {HeaderButton} from '../common/HeaderButton';
import {Screen} from '../common/Screen';
import {useGuardedAction} from '../common/use-guarded-action';
import {VehicleField} from '../vehicles/VehicleField';
import {buildScanReport} from './scan-report';
import {ScanDetails} from './ScanDetails';
import {ScanStatusCard} from './StatusCards';

export function ScanScreen({
  route,
}: StaticScreenProps<{scanId: string}>): ReactElement | null {
  const {scanId} = route.params;
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const runAction = useGuardedAction();
  const formatter = useFormatter();
  const units = useAppSelector(selectDefaultUnits);
  const scan = useAppSelector(state => selectScanById(state, scanId));
  const vehicle = useAppSelector(state =>
    selectVehicleById(state, scan?.vehicleId ?? null),
  );
  if (!scan) {
    return null;
  }

  const shareScan = (): Promise<void> => {
    const title = joinDetails(t('diagnostics.scan.title'), vehicle?.name);
    const report = buildScanReport(scan, {title, formatter, units});
    return dispatch(shareScanReport(title, report));
  };

  return (
    <Screen
      title={t('diagnostics.scan.title')}
      actions={
        <>
          <HeaderButton
            icon={Share}
            label={t('common.actions.share')}
            onPress={() =>
              runAction(shareScan, t('diagnostics.scan.shareFailed'))
            }
          />
          <DeleteHeaderButton
            title={t('diagnostics.scan.deleteTitle')}
            message={t('diagnostics.scan.deleteMessage')}
            failureTitle={t('diagnostics.scan.deleteFailed')}
            onDelete={() => dispatch(deleteScan(scanId))}
          />
        </>
      }
    >
      <ScrollView>
        <View style={[layoutStyles.pageSection, styles.topSection]}>
          <ScanStatusCard scan={scan} />
        </View>
        <ScanDetails scan={scan} />
        <View style={layoutStyles.pageSection}>
          <VehicleField
            vehicleId={scan.vehicleId}
            onChange={vehicleId =>
              runAction(() => dispatch(assignScanVehicle(scanId, vehicleId)))
            }
          />
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  topSection: {paddingBottom: 0},
});
