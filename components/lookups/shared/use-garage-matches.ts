import {useMemo} from 'react';
import {
  matchGarageVehicle,
  type GarageMatch,
} from '../../../models/catalogue/garage';
import {
  getCatalogue,
  getCatalogueSearch,
} from '../../../services/reference/vehicle-catalogue';
import {useAppSelector} from '../../../store/hooks';
import {selectVehicles} from '../../../store/record-selectors';

export function useGarageMatches(): GarageMatch[] {
  const vehicles = useAppSelector(selectVehicles);
  return useMemo(
    () =>
      vehicles.map(vehicle =>
        matchGarageVehicle(getCatalogue(), getCatalogueSearch(), vehicle),
      ),
    [vehicles],
  );
}
