import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Datalog} from '../../models/datalog';
import {describeEcu} from '../../models/ecu';
import {useAppSelector} from '../../store/hooks';
import {
  selectCurrentEcu,
  selectVehicleById,
} from '../../store/record-selectors';
import {layoutStyles} from '../../stylesheets/layout';
import {joinDetails, MISSING_VALUE_TEXT} from '../../translation/formatter';
import {useFormatter} from '../../translation/formatter-context';
import {AppText} from '../common/AppText';
import {StatusDot} from '../common/StatusDot';
import {UnitSuffix} from '../common/UnitSuffix';

interface RecordingStatusProps {
  datalog: Datalog;
}

export function RecordingStatus({datalog}: RecordingStatusProps): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const elapsedMs = useAppSelector(state => state.recording.elapsedMs);
  const rateHz = useAppSelector(state => state.recording.rateHz);
  const vehicle = useAppSelector(state =>
    selectVehicleById(state, datalog.vehicleId),
  );
  const ecu = useAppSelector(selectCurrentEcu);
  return (
    <View>
      <View style={layoutStyles.row}>
        <StatusDot color="danger" size={12} />
        <AppText
          variant="largeNumber"
          role="timer"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={layoutStyles.fill}
        >
          {formatter.formatStopwatch(elapsedMs)}
        </AppText>
        <AppText variant="number">
          {rateHz === null
            ? MISSING_VALUE_TEXT
            : formatter.formatNumber(rateHz, 1)}
          <UnitSuffix unit="Hz" />
        </AppText>
      </View>
      <View style={layoutStyles.row}>
        <AppText
          variant="caption"
          color="secondaryText"
          numberOfLines={1}
          style={layoutStyles.fill}
        >
          {joinDetails(vehicle?.name, ecu && describeEcu(ecu))}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {t('record.triggerCount', {count: datalog.triggers.length})}
        </AppText>
      </View>
    </View>
  );
}
