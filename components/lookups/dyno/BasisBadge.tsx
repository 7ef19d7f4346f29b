import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Variant} from '../../../models/catalogue/variant';
import {getCatalogue} from '../../../services/reference/vehicle-catalogue';
import {Badge} from '../../common/Badge';

/** Says whether a variant's curve is measured or modelled. */
export function BasisBadge({variant}: {variant: Variant}): ReactElement {
  const {t} = useTranslation();
  return getCatalogue().findMeasuredCurve(variant) ? (
    <Badge tone="success" label={t('lookups.dyno.measured')} />
  ) : (
    <Badge label={t('lookups.dyno.modelled')} />
  );
}
