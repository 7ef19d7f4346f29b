import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {getCatalogueSearch} from '../../services/reference/vehicle-catalogue';
import {layoutStyles} from '../../stylesheets/layout';
import {SegmentedControl} from '../common/form/SegmentedControl';
import {useIndexPreload} from '../common/search/use-index-preload';
import {EngineCodesSegment} from '../engine-codes/EngineCodesSegment';
import {TabScreen} from '../navigation/TabScreen';
import {DynoSegment} from './dyno/DynoSegment';
import {EcuInfoSegment} from './ecu-info/EcuInfoSegment';
import {VehiclesByEcuSegment} from './vehicles-by-ecu/VehiclesByEcuSegment';

const SEGMENTS = ['dyno', 'ecuInfo', 'vehicles', 'engineCodes'] as const;
type Segment = (typeof SEGMENTS)[number];

function buildCatalogueIndexes(): void {
  getCatalogueSearch().buildIndexes();
}

export function LookupsScreen(): ReactElement {
  const {t} = useTranslation();
  const [segment, setSegment] = useState<Segment>('vehicles');

  useIndexPreload(buildCatalogueIndexes);

  return (
    <TabScreen title={t('common.tabs.Lookups')}>
      <View style={layoutStyles.pageMargin}>
        <SegmentedControl
          options={SEGMENTS.map(value => ({
            value,
            label: t(`lookups.segments.${value}`),
          }))}
          value={segment}
          onChange={setSegment}
        />
      </View>
      {segment === 'dyno' && <DynoSegment />}
      {segment === 'ecuInfo' && <EcuInfoSegment />}
      {segment === 'vehicles' && <VehiclesByEcuSegment />}
      {segment === 'engineCodes' && <EngineCodesSegment />}
    </TabScreen>
  );
}
