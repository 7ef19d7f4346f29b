import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {getCatalogueSearch} from '../../services/reference/vehicle-catalogue';
import {layoutStyles} from '../../stylesheets/layout';
import {SegmentedControl} from '../common/SegmentedControl';
import {EngineCodesSegment} from '../engine-codes/EngineCodesSegment';
import {TabScreen} from '../navigation/TabScreen';
import {DynoSegment} from './dyno/DynoSegment';
import {EcuInfoSegment} from './ecu-info/EcuInfoSegment';
import {VehiclesByEcuSegment} from './vehicles-by-ecu/VehiclesByEcuSegment';

const SEGMENTS = ['dyno', 'ecuInfo', 'vehicles', 'engineCodes'] as const;
type Segment = (typeof SEGMENTS)[number];

/** Lets the first frame appear before the search indexes are built. */
const INDEX_DELAY_MS = 300;

export function LookupsScreen(): ReactElement {
  const {t} = useTranslation();
  const [segment, setSegment] = useState<Segment>('vehicles');

  useEffect(() => {
    const timer = setTimeout(
      () => getCatalogueSearch().buildIndexes(),
      INDEX_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, []);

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
