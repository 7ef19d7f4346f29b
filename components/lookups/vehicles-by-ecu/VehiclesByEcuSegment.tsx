import Funnel from 'lucide-react-native/icons/funnel';
import FunnelX from 'lucide-react-native/icons/funnel-x';
import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  EMPTY_FILTER,
  isFilterEmpty,
} from '../../../models/catalogue/fitment-filter';
import {IconButton} from '../../common/IconButton';
import {SectionedList} from '../../common/list/SectionedList';
import {SearchBar} from '../../common/search/SearchBar';
import {useSearchQuery} from '../../common/search/use-search-query';
import {NoCatalogueMatches} from '../shared/NoCatalogueMatches';
import {VariantRow} from '../shared/VariantRow';
import {buildSections} from './build-sections';
import {EcuRow} from './EcuRow';
import {ManufacturerChips} from './ManufacturerChips';
import {VehicleFilterChips} from './VehicleFilterChips';
import {VehicleShortcuts} from './VehicleShortcuts';

export function VehiclesByEcuSegment(): ReactElement {
  const {t} = useTranslation();
  const {query, fieldProps, clearQuery} = useSearchQuery();
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const [showsVehicleFilters, setShowsVehicleFilters] = useState(false);
  const sections = useMemo(() => buildSections(query, filter), [query, filter]);
  const isFiltered = !isFilterEmpty(filter);

  function removeFilters(): void {
    setFilter(EMPTY_FILTER);
    setShowsVehicleFilters(false);
  }

  return (
    <>
      <SearchBar placeholder={t('lookups.search.catalogue')} {...fieldProps}>
        {showsVehicleFilters ? (
          <IconButton
            isFilled
            icon={FunnelX}
            color="accent"
            label={t('lookups.filters.clear')}
            onPress={removeFilters}
          />
        ) : (
          <IconButton
            isFilled
            icon={Funnel}
            label={t('lookups.filters.show')}
            onPress={() => setShowsVehicleFilters(true)}
          />
        )}
      </SearchBar>
      {showsVehicleFilters && (
        <VehicleFilterChips filter={filter} onChange={setFilter} />
      )}
      <SectionedList
        sections={sections}
        renderItem={item =>
          'manufacturer' in item ? (
            <EcuRow ecu={item} filter={filter} />
          ) : (
            <VariantRow variant={item} showsMake showsEcus />
          )
        }
        header={
          <>
            <ManufacturerChips
              value={filter.manufacturer}
              onChange={manufacturer => setFilter({...filter, manufacturer})}
            />
            {!query && !isFiltered && <VehicleShortcuts />}
          </>
        }
        emptyState={
          <NoCatalogueMatches
            isFiltered={isFiltered}
            onReset={isFiltered ? removeFilters : clearQuery}
          />
        }
      />
    </>
  );
}
