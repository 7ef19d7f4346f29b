import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Wifi from 'lucide-react-native/icons/wifi';
import {useRef, useState, type ComponentRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';
import {
  describeAddress,
  type AdapterAddress,
  type TransportKind,
} from '../../models/adapter';
import {DEFAULT_WIFI_ADDRESS} from '../../models/wifi-address-form';
import {selectLastAdapter} from '../../store/connection-slice';
import {connectAdapter, disconnectAdapter} from '../../store/connection-thunks';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {layoutStyles} from '../../stylesheets/layout';
import {Button} from '../common/Button';
import {FormScrollView} from '../common/form/FormScrollView';
import {SegmentedControl} from '../common/form/SegmentedControl';
import {Icon} from '../common/Icon';
import {ListRow} from '../common/list/ListRow';
import {Screen} from '../common/Screen';
import {BleDeviceList} from './BleDeviceList';
import {ChoiceCard} from './ChoiceCard';
import {ConnectionSteps} from './ConnectionSteps';
import {EcuList} from './EcuList';
import {ObdErrorNotice} from './ObdErrorNotice';
import {WifiForm} from './WifiForm';

const TRANSPORT_KINDS: TransportKind[] = ['ble', 'wifi'];
const TRANSPORT_ICONS = {ble: Bluetooth, wifi: Wifi};

export function ConnectScreen(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {status, address, sessionInfo, errorKind} = useAppSelector(
    state => state.connection,
  );
  const lastAdapter = useAppSelector(selectLastAdapter);
  const recentAddress = address ?? lastAdapter;
  const [transport, setTransport] = useState(recentAddress?.transport ?? 'ble');
  const [scanCount, setScanCount] = useState(0);
  const scrollViewRef = useRef<ComponentRef<typeof FormScrollView>>(null);
  const isTransportInUse =
    status !== 'disconnected' && address?.transport === transport;

  function startConnection(newAddress: AdapterAddress): void {
    Keyboard.dismiss();
    setTransport(newAddress.transport);
    dispatch(connectAdapter(newAddress));
  }

  function revealEcuList(): void {
    if (isTransportInUse && sessionInfo) {
      scrollViewRef.current?.scrollToEnd();
    }
  }

  return (
    <Screen
      title={t('connect.title')}
      footer={
        status !== 'disconnected' && (
          <Button
            variant="secondary"
            label={
              status === 'connecting'
                ? t('common.actions.cancel')
                : t('connect.disconnect')
            }
            onPress={() => dispatch(disconnectAdapter())}
          />
        )
      }
    >
      <FormScrollView ref={scrollViewRef} onContentSizeChange={revealEcuList}>
        <View style={[layoutStyles.pageSection, styles.topSection]}>
          {status === 'disconnected' && lastAdapter && (
            <ChoiceCard
              icon={TRANSPORT_ICONS[lastAdapter.transport]}
              title={t('connect.reconnect')}
              subtitle={describeAddress(lastAdapter)}
              onPress={() => startConnection(lastAdapter)}
            />
          )}
          <SegmentedControl
            options={TRANSPORT_KINDS.map(value => ({
              value,
              label: t(`connect.transports.${value}`),
            }))}
            value={transport}
            onChange={setTransport}
          />
          {errorKind && address?.transport === transport && (
            <ObdErrorNotice errorKind={errorKind} />
          )}
        </View>
        {transport === 'wifi' && (
          <WifiForm
            initialAddress={
              recentAddress?.transport === 'wifi'
                ? recentAddress
                : DEFAULT_WIFI_ADDRESS
            }
            isEditable={!isTransportInUse}
            onSubmit={startConnection}
          />
        )}
        {transport === 'ble' &&
          (isTransportInUse ? (
            <ListRow
              title={describeAddress(address)}
              leading={<Icon icon={Bluetooth} color="accent" />}
            />
          ) : (
            <BleDeviceList
              key={scanCount}
              onSelect={startConnection}
              onRescan={() => setScanCount(scanCount + 1)}
            />
          ))}
        {isTransportInUse && <ConnectionSteps />}
        {isTransportInUse && sessionInfo && <EcuList ecus={sessionInfo.ecus} />}
      </FormScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  topSection: {paddingBottom: 0},
});
