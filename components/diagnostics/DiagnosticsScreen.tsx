import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {selectCurrentScan, selectScans} from '../../store/diagnostics-slice';
import {useAppSelector} from '../../store/hooks';
import {PAGE_MARGIN, SPACING} from '../../stylesheets/layout';
import {EmptyState} from '../common/EmptyState';
import {List} from '../common/list/List';
import {SectionHeader} from '../common/list/SectionHeader';
import {ObdErrorNotice} from '../connect/ObdErrorNotice';
import {TabScreen} from '../navigation/TabScreen';
import {ClearNotices} from './ClearNotices';
import {ScanControls} from './ScanControls';
import {ScanDetails} from './ScanDetails';
import {ScanRow} from './ScanRow';
import {OperationCard, ScanStatusCard} from './StatusCards';

export function DiagnosticsScreen(): ReactElement {
  const {t} = useTranslation();
  const {status, errorKind, clearResult} = useAppSelector(
    state => state.diagnostics,
  );
  const scans = useAppSelector(selectScans);
  const currentScan = useAppSelector(selectCurrentScan);
  const hasScans = scans.length > 0;

  const header = (
    <>
      <View style={styles.summary}>
        {status !== 'idle' && <OperationCard status={status} />}
        {currentScan && <ScanStatusCard scan={currentScan} />}
        {errorKind && <ObdErrorNotice errorKind={errorKind} />}
        {clearResult && hasScans && status !== 'clearing' && (
          <ClearNotices result={clearResult} />
        )}
        <ScanControls />
      </View>
      {currentScan && <ScanDetails scan={currentScan} />}
      {hasScans && <SectionHeader title={t('diagnostics.history')} />}
      {!hasScans && status === 'idle' && (
        <EmptyState
          icon={Stethoscope}
          title={t('diagnostics.empty.title')}
          message={t('diagnostics.empty.message')}
        />
      )}
    </>
  );

  return (
    <TabScreen title={t('common.tabs.Diagnostics')}>
      <List
        data={scans}
        keyExtractor={({id}) => id}
        renderItem={({item}) => <ScanRow scan={item} />}
        ListHeaderComponent={header}
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  summary: {gap: 10, paddingHorizontal: PAGE_MARGIN, paddingTop: SPACING.xs},
});
