import type {StaticScreenProps} from '@react-navigation/native';
import upperFirst from 'lodash-es/upperFirst';
import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import {getVariantName} from '../../../models/catalogue/variant';
import {hasDynoCurve} from '../../../models/dyno-graph/dyno-curve';
import {getCatalogue} from '../../../services/reference/vehicle-catalogue';
import {DetailRow} from '../../common/list/DetailRow';
import {Screen} from '../../common/Screen';
import {DynoPreview} from '../dyno/DynoPreview';
import {formatYears} from '../shared/catalogue-text';
import {PageTitle} from '../shared/PageTitle';
import {PeakRow} from '../shared/PeakRow';
import {AddVehicleButton} from './AddVehicleButton';
import {FitmentSection} from './FitmentSection';
import {RelatedVehiclesSection} from './RelatedVehiclesSection';

export function RefVehicleScreen({
  route,
}: StaticScreenProps<{refVehicleId: string}>): ReactElement {
  const {refVehicleId} = route.params;
  const {t} = useTranslation();
  const variant = useMemo(
    () => getCatalogue().getVariant(refVehicleId),
    [refVehicleId],
  );
  const {powerKw, powerRpm, torqueNm, torqueRpm} = variant;
  return (
    <Screen
      title={t('lookups.vehicle.title')}
      footer={<AddVehicleButton variant={variant} />}
    >
      <ScrollView>
        <PageTitle overline={variant.make} title={getVariantName(variant)} />
        <DetailRow label={t('lookups.facts.engine')} value={variant.engine} />
        <DetailRow
          label={t('lookups.facts.engineCode')}
          value={variant.engineCode}
        />
        <DetailRow
          label={t('lookups.facts.years')}
          value={upperFirst(formatYears(variant))}
        />
        <DetailRow
          label={t('lookups.facts.fuel')}
          value={t(`lookups.fuels.${variant.fuel}`)}
        />
        <DetailRow
          label={t('lookups.facts.aspiration')}
          value={t(`lookups.aspirations.${variant.aspiration}`)}
        />
        <PeakRow outputKey="powerKw" value={powerKw} rpmRange={powerRpm} />
        {torqueNm !== undefined && (
          <PeakRow outputKey="torqueNm" value={torqueNm} rpmRange={torqueRpm} />
        )}
        <FitmentSection variant={variant} />
        {hasDynoCurve(getCatalogue(), variant) && (
          <DynoPreview variant={variant} />
        )}
        <RelatedVehiclesSection variant={variant} />
      </ScrollView>
    </Screen>
  );
}
