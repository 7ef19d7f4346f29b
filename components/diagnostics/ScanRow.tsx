import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {DtcScan} from '../../models/dtc-scan';
import {useAppSelector} from '../../store/hooks';
import {selectVehicleById} from '../../store/record-selectors';
import {joinDetails} from '../../translation/formatter';
import {useFormatter} from '../../translation/formatter-context';
import {ListRow} from '../common/list/ListRow';
import {summarizeCodes} from './scan-text';

export function ScanRow({scan}: {scan: DtcScan}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const vehicle = useAppSelector(state =>
    selectVehicleById(state, scan.vehicleId),
  );
  return (
    <ListRow
      hasChevron
      title={joinDetails(
        formatter.formatDateTime(scan.scannedAt),
        scan.reason !== 'read' && t(`diagnostics.scanReasons.${scan.reason}`),
      )}
      subtitle={joinDetails(vehicle?.name, summarizeCodes(scan.ecus))}
      onPress={() => navigation.navigate('Scan', {scanId: scan.id})}
    />
  );
}
