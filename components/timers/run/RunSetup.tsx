import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useAppSelector} from '../../../store/hooks';
import {selectIsSpeedUnsupported} from '../../../store/timer-selectors';
import {SPACING} from '../../../stylesheets/layout';
import {Notice} from '../../common/Notice';
import {VehicleField} from '../../vehicles/VehicleField';

interface RunSetupProps {
  vehicleId: string | null;
  onVehicleChange: (vehicleId: string | null) => void;
}

export function RunSetup({
  vehicleId,
  onVehicleChange,
}: RunSetupProps): ReactElement {
  const {t} = useTranslation();
  const isSpeedUnsupported = useAppSelector(selectIsSpeedUnsupported);
  return (
    <View style={styles.setup}>
      <VehicleField vehicleId={vehicleId} onChange={onVehicleChange} />
      {isSpeedUnsupported ? (
        <Notice
          tone="danger"
          title={t('timers.run.noSpeed.title')}
          message={t('timers.run.noSpeed.message')}
        />
      ) : (
        <Notice tone="accent" message={t('timers.run.instructions')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  setup: {flexGrow: 1, gap: SPACING.md, paddingTop: SPACING.sm},
});
