import {useNavigation} from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useAppSelector} from '../../store/hooks';
import {selectGroups} from '../../store/record-selectors';
import {EmptyState} from '../common/EmptyState';
import {
  FLOATING_BUTTON_CLEARANCE,
  FloatingButton,
} from '../common/FloatingButton';
import {List} from '../common/list/List';
import {TabScreen} from '../navigation/TabScreen';
import {GroupRow} from './GroupRow';
import {TemplateList} from './TemplateList';

export function GroupsScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const groups = useAppSelector(selectGroups);
  return (
    <TabScreen title={t('common.tabs.Groups')}>
      <List
        data={groups}
        keyExtractor={({id}) => id}
        // The key stops a recycled row from inheriting another group's swipe state.
        renderItem={({item}) => <GroupRow key={item.id} group={item} />}
        contentContainerStyle={styles.listContent}
        ListEmptyComponent={
          <>
            <EmptyState
              icon={SlidersHorizontal}
              title={t('groups.emptyTitle')}
              message={t('groups.emptyMessage')}
            />
            <TemplateList
              onSelect={template =>
                navigation.navigate('GroupEditor', {template})
              }
            />
          </>
        }
      />
      <FloatingButton
        icon={Plus}
        label={t('groups.new')}
        onPress={() => navigation.navigate('GroupEditor')}
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  listContent: {paddingBottom: FLOATING_BUTTON_CLEARANCE},
});
