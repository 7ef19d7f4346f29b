import {useState, type ReactElement} from 'react';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectSettings} from '../../store/record-selectors';
import {updateSettings} from '../../store/settings-thunks';
import {layoutStyles} from '../../stylesheets/layout';
import {FormScrollView} from '../common/FormScrollView';
import {Screen} from '../common/Screen';
import {Slider} from '../common/Slider';
import {SwitchRow} from '../common/SwitchRow';
import {VehicleField} from '../vehicles/VehicleField';

export function SettingsScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  const [fraction, setFraction] = useState(0.3);
  return (
    <Screen title="Settings">
      <FormScrollView contentContainerStyle={layoutStyles.pageSection}>
        <SwitchRow
          label="Dark Mode"
          value={settings.darkMode}
          onChange={darkMode => dispatch(updateSettings({darkMode}))}
        />
        <VehicleField
          vehicleId={settings.lastVehicleId}
          onChange={lastVehicleId => dispatch(updateSettings({lastVehicleId}))}
        />
        <Slider
          thumbs={[
            {
              fraction,
              label: 'Rate',
              valueText: String(fraction),
              onMove: setFraction,
              onStep: () => {},
            },
          ]}
        />
      </FormScrollView>
    </Screen>
  );
}
