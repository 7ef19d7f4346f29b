import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getCatalogue} from '../../../services/reference/vehicle-catalogue';
import {Screen} from '../../common/Screen';
import {CategoryList} from './CategoryList';

export function MakesScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title={t('lookups.browse.title')}>
      <CategoryList
        variants={getCatalogue().variants}
        categoryKey="make"
        placeholder={t('lookups.search.makes')}
        onSelect={make => navigation.navigate('Models', {make})}
      />
    </Screen>
  );
}
