import {useNavigation, type StaticScreenProps} from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import X from 'lucide-react-native/icons/x';
import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  EMPTY_FILTER,
  filterEcuFitments,
  type FitmentFilter,
} from '../../../models/catalogue/fitment-filter';
import {getCatalogue} from '../../../services/reference/vehicle-catalogue';
import {joinDetails} from '../../../translation/formatter';
import {Chip} from '../../common/Chip';
import {ChipRow} from '../../common/ChipRow';
import {HeaderButton} from '../../common/HeaderButton';
import {Screen} from '../../common/Screen';
import {PageTitle} from '../shared/PageTitle';
import {VariantList} from '../shared/VariantList';
import {EcuFactTiles} from './EcuFactTiles';

export function EcuVehiclesScreen({
  route,
}: StaticScreenProps<{ecuId: string; filter?: FitmentFilter}>): ReactElement {
  const {ecuId} = route.params;
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [filter, setFilter] = useState(route.params.filter ?? EMPTY_FILTER);
  const ecu = getCatalogue().getEcu(ecuId);
  const fitments = useMemo(
    () => filterEcuFitments(getCatalogue(), ecuId, filter),
    [ecuId, filter],
  );
  const filterLabel = joinDetails(
    filter.make,
    filter.fuel && t(`lookups.fuels.${filter.fuel}`),
    filter.year?.toString(),
  );

  return (
    <Screen
      title={t('lookups.segments.vehicles')}
      actions={
        <HeaderButton
          icon={Info}
          label={t('lookups.segments.ecuInfo')}
          onPress={() => navigation.navigate('EcuInfo', {ecuId})}
        />
      }
    >
      <VariantList variants={fitments}>
        <PageTitle overline={ecu.manufacturer} title={ecu.name} />
        <EcuFactTiles ecu={ecu} />
        {filterLabel !== '' && (
          <ChipRow>
            <Chip
              isSelected
              label={filterLabel}
              trailingIcon={X}
              onPress={() => setFilter(EMPTY_FILTER)}
            />
          </ChipRow>
        )}
      </VariantList>
    </Screen>
  );
}
