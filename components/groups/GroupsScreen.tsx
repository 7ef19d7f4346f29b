import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {TabScreen} from '../navigation/TabScreen';

export function GroupsScreen(): ReactElement {
  const {t} = useTranslation();
  return <TabScreen title={t('common.tabs.Groups')}>{null}</TabScreen>;
}
