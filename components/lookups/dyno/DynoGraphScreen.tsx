import {useNavigation, type StaticScreenProps} from '@react-navigation/native';
import compact from 'lodash-es/compact';
import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getVariantName} from '../../../models/catalogue/variant';
import {buildDynoCurve} from '../../../models/dyno-graph/dyno-curve';
import {getCatalogue} from '../../../services/reference/vehicle-catalogue';
import {joinDetails} from '../../../translation/formatter';
import {HeaderButton} from '../../common/HeaderButton';
import {Screen} from '../../common/Screen';
import {useWindowLayout} from '../../common/use-window-layout';
import {formatEcuNames} from '../shared/catalogue-text';
import {PageTitle} from '../shared/PageTitle';
import {BasisBadge} from './BasisBadge';
import {ComparisonLegend} from './ComparisonLegend';
import {DynoChart} from '../dyno-chart/DynoChart';
import {DynoDetails} from './DynoDetails';
import {DynoLayout} from './DynoLayout';
import {DynoReadout} from './DynoReadout';
import {useRpmCursor} from '../dyno-chart/use-rpm-cursor';

type DynoGraphScreenProps = StaticScreenProps<{
  refVehicleId: string;
  /** The `RefVehicle` whose curve is overlaid. */
  comparedId?: string;
}>;

export function DynoGraphScreen({route}: DynoGraphScreenProps): ReactElement {
  const {refVehicleId, comparedId} = route.params;
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {isLandscape} = useWindowLayout();
  const catalogue = getCatalogue();
  const variant = catalogue.getVariant(refVehicleId);
  const curves = useMemo(
    () =>
      compact([refVehicleId, comparedId]).map(id =>
        buildDynoCurve(catalogue, catalogue.getVariant(id)),
      ),
    [catalogue, refVehicleId, comparedId],
  );
  const cursor = useRpmCursor(curves);

  const header = (
    <>
      <PageTitle
        overline={joinDetails(
          variant.make,
          variant.engine,
          variant.engineCode,
          formatEcuNames(variant),
        )}
        title={getVariantName(variant)}
        trailing={<BasisBadge variant={variant} />}
      />
      {comparedId !== undefined && (
        <ComparisonLegend
          variant={catalogue.getVariant(comparedId)}
          onRemove={() => navigation.setParams({comparedId: undefined})}
        />
      )}
      <DynoReadout curves={curves} rpm={cursor.rpm} />
    </>
  );
  return (
    <Screen
      title={t('lookups.dyno.title')}
      isFullWidth={isLandscape}
      actions={
        <HeaderButton
          label={t('lookups.dyno.compare')}
          onPress={() => navigation.navigate('DynoPicker', {refVehicleId})}
        />
      }
    >
      <DynoLayout
        header={header}
        chart={<DynoChart curves={curves} cursor={cursor} />}
        details={<DynoDetails curves={curves} />}
      />
    </Screen>
  );
}
