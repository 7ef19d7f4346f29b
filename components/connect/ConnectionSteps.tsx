import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {PROTOCOLS} from '../../services/obd/response/frame-formats';
import {
  selectConnectedVehicle,
  selectSessionInfo,
} from '../../store/connection-slice';
import {useAppSelector} from '../../store/hooks';
import {useTheme} from '../../stylesheets/theme-context';
import {AppText} from '../common/AppText';
import {Icon} from '../common/Icon';
import {ListRow} from '../common/list/ListRow';
import {SectionHeader} from '../common/list/SectionHeader';

const STEP_NAMES = ['adapter', 'protocol', 'vehicle'] as const;

export function ConnectionSteps(): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {adapterVersion, protocolNumber} = useAppSelector(
    state => state.connection.progress,
  );
  const sessionInfo = useAppSelector(selectSessionInfo);
  const vehicle = useAppSelector(selectConnectedVehicle);

  const vehicleText = vehicle
    ? t('connect.steps.matchedVehicle', {name: vehicle.name})
    : sessionInfo?.vin;
  const results = {
    adapter: adapterVersion,
    protocol:
      protocolNumber !== undefined &&
      (PROTOCOLS[protocolNumber]?.name ?? t('connect.steps.unnamedProtocol')),
    vehicle: sessionInfo && (vehicleText ?? t('connect.steps.noVin')),
  };
  const activeStepName = STEP_NAMES.find(name => !results[name]);

  return (
    <>
      <SectionHeader title={t('connect.steps.title')} />
      {STEP_NAMES.map(name => (
        <ListRow
          key={name}
          title={t(`connect.steps.${name}.label`)}
          leading={
            name === activeStepName ? (
              <ActivityIndicator color={colors.accent} style={styles.spinner} />
            ) : (
              <Icon
                icon={results[name] ? CircleCheck : Circle}
                color={results[name] ? 'success' : 'border'}
              />
            )
          }
          trailing={
            <AppText
              color="secondaryText"

              style={styles.result}
            >
              {name === activeStepName
                ? t(`connect.steps.${name}.progress`)
                : results[name]}
            </AppText>
          }
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  spinner: {width: 22},
  result: {maxWidth: '58%', textAlign: 'right'},
});
