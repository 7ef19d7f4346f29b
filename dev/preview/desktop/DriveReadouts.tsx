import type {ReactElement} from 'react';
import {View} from 'react-native';
import {AppText} from '../../../components/common/AppText';
import {layoutStyles} from '../../../stylesheets/layout';
import type {DriveState} from '../../simulator/vehicle/drive-model';

export function DriveReadouts({state}: {state: DriveState}): ReactElement {
  const readouts = [
    {label: 'rpm', value: state.rpm},
    {label: 'km/h', value: state.speedKmh},
    {label: 'kPa', value: state.manifoldKpa},
    {label: 'gear', value: state.gear},
  ];
  return (
    <View style={layoutStyles.row}>
      {readouts.map(({label, value}) => (
        <View key={label} style={layoutStyles.fill}>
          <AppText variant="number">{Math.round(value)}</AppText>
          <AppText variant="caption" color="secondaryText">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}
