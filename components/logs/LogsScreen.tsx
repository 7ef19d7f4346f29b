import {useNavigation} from '@react-navigation/native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import FileInput from 'lucide-react-native/icons/file-input';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {LOG_CATEGORY_KINDS} from '../../models/logs/log-categories';
import {useAppSelector} from '../../store/hooks';
import {selectLogEntries} from '../../store/log-selectors';
import {Button} from '../common/Button';
import {Chip} from '../common/Chip';
import {ChipRow} from '../common/ChipRow';
import {EmptyState} from '../common/EmptyState';
import {FloatingButton} from '../common/FloatingButton';
import {IconButton} from '../common/IconButton';
import {useStartImport} from '../import/use-start-import';
import {TabScreen} from '../navigation/TabScreen';
import {LogCategoryList} from './LogCategoryList';
import {LogList} from './LogList';
import {LogToolbar} from './LogToolbar';
import {useLogSearch} from './use-log-search';

const BROWSE_MODES = ['all', ...LOG_CATEGORY_KINDS] as const;
type BrowseMode = (typeof BROWSE_MODES)[number];

export function LogsScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const startImport = useStartImport();
  const entries = useAppSelector(selectLogEntries);
  const search = useLogSearch(entries);
  const [browseMode, setBrowseMode] = useState<BrowseMode>('all');

  const recordButtonProps = {
    icon: CircleDot,
    label: t('logs.record'),
    onPress: () => navigation.navigate('Record', {}),
  };

  if (entries.length === 0) {
    return (
      <TabScreen title={t('common.tabs.Logs')}>
        <EmptyState
          icon={ChartLine}
          title={t('logs.empty.title')}
          message={t('logs.empty.message')}
        >
          <Button {...recordButtonProps} />
          <Button
            variant="secondary"
            icon={FileInput}
            label={t('logs.import')}
            onPress={startImport}
          />
        </EmptyState>
      </TabScreen>
    );
  }
  return (
    <TabScreen title={t('common.tabs.Logs')}>
      <LogToolbar search={search}>
        <IconButton
          icon={FileInput}
          label={t('logs.import')}
          isFilled
          onPress={startImport}
        />
      </LogToolbar>
      <ChipRow>
        {BROWSE_MODES.map(mode => (
          <Chip
            key={mode}
            label={t(`logs.browse.${mode}`)}
            isSelected={mode === browseMode}
            onPress={() => setBrowseMode(mode)}
          />
        ))}
      </ChipRow>
      {browseMode === 'all' ? (
        <LogList search={search} />
      ) : (
        <LogCategoryList key={browseMode} kind={browseMode} search={search} />
      )}
      <FloatingButton {...recordButtonProps} />
    </TabScreen>
  );
}
