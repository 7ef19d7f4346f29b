import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Variant} from '../../../models/catalogue/variant';
import {getCatalogue} from '../../../services/reference/vehicle-catalogue';
import {CountRow} from '../../common/list/CountRow';
import {SectionHeader} from '../../common/list/SectionHeader';
import {formatMakes} from '../shared/catalogue-text';

/** Links to the other vehicles that share an ECU or the engine with `variant`. */
export function RelatedVehiclesSection({
  variant,
}: {
  variant: Variant;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const catalogue = getCatalogue();
  const ecuLinks = catalogue.getVariantFitments(variant.id).map(fitment => {
    const {name} = catalogue.getEcu(fitment.ecuId);
    return {
      label: t('lookups.vehicle.sameEcu', {ecu: name}),
      title: name,
      variants: catalogue.getFitmentsWithSameEcu(fitment),
    };
  });
  const engineLink = {
    label: t('lookups.vehicle.sameEngine'),
    title: variant.engineCode ?? variant.engine,
    variants: catalogue.getVariantsWithSameEngine(variant),
  };
  const links = [...ecuLinks, engineLink].filter(
    ({variants}) => variants.length > 0,
  );
  return (
    <>
      {links.length > 0 && (
        <SectionHeader title={t('lookups.vehicle.related')} />
      )}
      {links.map(({label, title, variants}) => (
        <CountRow
          key={label}
          title={label}
          subtitle={formatMakes(variants)}
          count={variants.length}
          onPress={() =>
            navigation.navigate('Variants', {
              title,
              refVehicleIds: variants.map(({id}) => id),
            })
          }
        />
      ))}
    </>
  );
}
