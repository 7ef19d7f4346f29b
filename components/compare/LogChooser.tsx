import sortBy from 'lodash-es/sortBy';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Datalog} from '../../models/datalog';
import type {LogEntry} from '../../models/logs/log-entry';
import {useAppSelector} from '../../store/hooks';
import {selectLogEntries} from '../../store/log-selectors';
import {layoutStyles} from '../../stylesheets/layout';
import {joinDetails} from '../../translation/formatter';
import {useFormatter} from '../../translation/formatter-context';
import {AppText} from '../common/AppText';
import {List} from '../common/list/List';
import {ListRow} from '../common/list/ListRow';
import {SearchField} from '../common/search/SearchField';
import {LogThumbnail} from '../logs/LogThumbnail';
import {NoMatchingLogs} from '../logs/NoMatchingLogs';
import {useLogSearch} from '../logs/use-log-search';

interface LogChooserProps {
  firstDatalog: Datalog;
  onChoose: (datalogId: string) => void;
}

/** Lists the first datalog itself, then the others of its vehicle, then the rest. */
export function LogChooser({
  firstDatalog,
  onChoose,
}: LogChooserProps): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const entries = useAppSelector(selectLogEntries);
  const {query, setQuery, results} = useLogSearch(entries);
  const sortedEntries = sortBy(results, [
    ({datalog}) => datalog.id !== firstDatalog.id,
    ({datalog}) => datalog.vehicleId !== firstDatalog.vehicleId,
  ]);

  function renderEntry({
    item: {datalog, vehicle},
  }: {
    item: LogEntry;
  }): ReactElement {
    const isFirst = datalog.id === firstDatalog.id;
    const details = joinDetails(
      vehicle?.name,
      formatter.formatDateTime(datalog.startedAt),
      datalog.calibrationIds[0],
    );
    return (
      <ListRow
        title={isFirst ? t('compare.chooser.thisLog') : datalog.name}
        subtitle={isFirst ? t('compare.chooser.thisLogHint') : details}
        leading={<LogThumbnail heights={datalog.summary?.thumbnail ?? []} />}
        hasChevron
        onPress={() => onChoose(datalog.id)}
      />
    );
  }

  return (
    <>
      <View style={layoutStyles.pageSection}>
        <AppText color="secondaryText">
          {entries.length > 1
            ? t('compare.chooser.prompt', {name: firstDatalog.name})
            : t('compare.chooser.onlyLog')}
        </AppText>
        <SearchField
          placeholder={t('logs.search')}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      {sortedEntries.length === 0 ? (
        <NoMatchingLogs onClearSearch={() => setQuery('')} />
      ) : (
        <List
          data={sortedEntries}
          scrollResetKey={query}
          keyExtractor={({datalog}) => datalog.id}
          renderItem={renderEntry}
        />
      )}
    </>
  );
}
