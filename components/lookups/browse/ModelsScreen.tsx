import {useNavigation, type StaticScreenProps} from '@react-navigation/native';
import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getCatalogue} from '../../../services/reference/vehicle-catalogue';
import {Screen} from '../../common/Screen';
import {CategoryList} from './CategoryList';

export function ModelsScreen({
  route,
}: StaticScreenProps<{make: string}>): ReactElement {
  const {make} = route.params;
  const {t} = useTranslation();
  const navigation = useNavigation();
  const variants = useMemo(
    () => getCatalogue().variants.filter(variant => variant.make === make),
    [make],
  );
  return (
    <Screen title={make}>
      <CategoryList
        variants={variants}
        categoryKey="model"
        placeholder={t('lookups.search.models')}
        onSelect={(model, modelVariants) =>
          navigation.navigate('Variants', {
            title: model,
            refVehicleIds: modelVariants.map(({id}) => id),
          })
        }
      />
    </Screen>
  );
}
