import {useState} from 'react';
import {selectSuggestedVehicleId} from '../../store/connection-slice';
import {useAppSelector} from '../../store/hooks';

/** A vehicle ID and its setter. Until it is set, it follows the suggestion, which changes when connecting reveals the VIN. */
export function useVehicleChoice(): [
  string | null,
  (vehicleId: string | null) => void,
] {
  const suggestedVehicleId = useAppSelector(selectSuggestedVehicleId);
  const [chosenVehicleId, setChosenVehicleId] = useState<string | null>();
  return [
    chosenVehicleId === undefined ? suggestedVehicleId : chosenVehicleId,
    setChosenVehicleId,
  ];
}
