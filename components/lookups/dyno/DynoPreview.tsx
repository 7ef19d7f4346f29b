import {useNavigation} from '@react-navigation/native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {Variant} from '../../../models/catalogue/variant';
import {buildDynoCurve} from '../../../models/dyno-graph/dyno-curve';
import {getCatalogue} from '../../../services/reference/vehicle-catalogue';
import {Icon} from '../../common/Icon';
import {ListRow} from '../../common/list/ListRow';
import {Touchable} from '../../common/Touchable';
import {useLayoutSize} from '../../common/use-layout-size';
import {DynoPlot} from '../dyno-chart/DynoPlot';

/** A small, static graph that opens the full one. */
export function DynoPreview({variant}: {variant: Variant}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [size, handleLayout] = useLayoutSize();
  const curves = useMemo(
    () => [buildDynoCurve(getCatalogue(), variant)],
    [variant],
  );

  function openGraph(): void {
    navigation.navigate('DynoGraph', {refVehicleId: variant.id});
  }

  return (
    <>
      <ListRow
        leading={<Icon icon={ChartLine} color="accent" />}
        title={t('lookups.dyno.title')}
        subtitle={t(`lookups.dyno.${curves[0].basis}Basis`)}
        hasChevron
        onPress={openGraph}
      />
      <Touchable
        aria-label={t('lookups.dyno.chart')}
        onPress={openGraph}
        onLayout={handleLayout}
        style={styles.plot}
      >
        {size.width > 0 && <DynoPlot curves={curves} size={size} />}
      </Touchable>
    </>
  );
}

const styles = StyleSheet.create({
  plot: {height: 230},
});
