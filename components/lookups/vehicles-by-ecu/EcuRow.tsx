import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {
  EMPTY_FILTER,
  filterEcuFitments,
  type FitmentFilter,
} from '../../../models/catalogue/fitment-filter';
import type {RefEcu} from '../../../models/catalogue/schemas';
import {getCatalogue} from '../../../services/reference/vehicle-catalogue';
import {joinDetails} from '../../../translation/formatter';
import {CountRow} from '../../common/list/CountRow';
import {formatFuels, formatMakes} from '../shared/catalogue-text';

interface EcuRowProps {
  ecu: RefEcu;
  filter?: FitmentFilter;
  /** Replaces the fuels and makes. */
  subtitle?: string;
}

/** A row that opens those of an ECU's vehicles that pass `filter`. */
export function EcuRow({
  ecu,
  filter = EMPTY_FILTER,
  subtitle,
}: EcuRowProps): ReactElement {
  const navigation = useNavigation();
  const fitments = filterEcuFitments(getCatalogue(), ecu.id, filter);
  return (
    <CountRow
      title={ecu.name}
      subtitle={
        subtitle ?? joinDetails(formatFuels(fitments), formatMakes(fitments))
      }
      count={fitments.length}
      onPress={() =>
        navigation.navigate('EcuVehicles', {ecuId: ecu.id, filter})
      }
    />
  );
}
