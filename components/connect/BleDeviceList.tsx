import Bluetooth from 'lucide-react-native/icons/bluetooth';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {BleAddress} from '../../models/adapter';
import {layoutStyles} from '../../stylesheets/layout';
import {Button} from '../common/Button';
import {Icon} from '../common/Icon';
import {ListRow} from '../common/list/ListRow';
import {SectionHeader} from '../common/list/SectionHeader';
import {LoadingState} from '../common/LoadingState';
import {Notice} from '../common/Notice';
import {BluetoothPermissionPrompt} from './BluetoothPermissionPrompt';
import {ObdErrorNotice} from './ObdErrorNotice';
import {useBleScan} from './use-ble-scan';

const MIN_STRONG_RSSI = -70;

interface BleDeviceListProps {
  onSelect: (address: BleAddress) => void;
  /** Remounts the list, which starts a new scan. */
  onRescan: () => void;
}

export function BleDeviceList({
  onSelect,
  onRescan,
}: BleDeviceListProps): ReactElement {
  const {t} = useTranslation();
  const {devices, isScanning, errorKind} = useBleScan();

  function describeSignal(rssi: number): string {
    return rssi >= MIN_STRONG_RSSI
      ? t('connect.ble.strongSignal')
      : t('connect.ble.weakSignal');
  }

  return (
    <>
      <SectionHeader title={t('connect.ble.nearby')} />
      {devices.map(({id, name, rssi}) => (
        <ListRow
          key={id}
          title={name}
          subtitle={rssi === null ? undefined : describeSignal(rssi)}
          leading={<Icon icon={Bluetooth} color="accent" />}
          hasChevron
          onPress={() => onSelect({transport: 'ble', bleId: id, name})}
        />
      ))}
      {isScanning ? (
        <LoadingState message={t('connect.ble.scanning')} />
      ) : (
        <View style={layoutStyles.pageSection}>
          {errorKind === null && (
            <Notice
              title={
                devices.length === 0
                  ? t('connect.ble.noneFound')
                  : t('connect.ble.notListed')
              }
              message={t('connect.ble.classicHint')}
            />
          )}
          {errorKind === 'bluetoothDenied' ? (
            <BluetoothPermissionPrompt />
          ) : (
            errorKind && <ObdErrorNotice errorKind={errorKind} />
          )}
          <Button
            variant="secondary"
            icon={RefreshCw}
            label={t('connect.ble.scanAgain')}
            onPress={onRescan}
          />
        </View>
      )}
    </>
  );
}
