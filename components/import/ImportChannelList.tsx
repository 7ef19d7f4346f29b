import sortBy from 'lodash-es/sortBy';
import xor from 'lodash-es/xor';
import {useMemo, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {MAX_DISPLAYED_CHANNEL_COUNT} from '../../models/datalog';
import type {ImportedChannel} from '../../models/import/imported-channels';
import type {UnitSystem} from '../../models/units';
import type {ParsedLog} from '../../services/csv/import/parse-log';
import {useAppDispatch} from '../../store/hooks';
import {showToast} from '../../store/messages-slice';
import {layoutStyles} from '../../stylesheets/layout';
import {AppText} from '../common/AppText';
import {CountPill} from '../common/CountPill';
import {FormScrollView} from '../common/form/FormScrollView';
import {List} from '../common/list/List';
import {ImportChannelRow} from './ImportChannelRow';

interface ImportChannelListProps {
  log: ParsedLog;
  units: UnitSystem;
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
  /** Content that scrolls above the channels. */
  children: ReactNode;
}

export function ImportChannelList({
  log,
  units,
  selectedIds,
  onChange,
  children,
}: ImportChannelListProps): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const channels = useMemo(() => sortPreselectedFirst(log), [log]);
  const {emptyColumnNames} = log;

  function toggleChannel(channelId: string): void {
    const channelIds = xor(selectedIds, [channelId]);
    if (channelIds.length > MAX_DISPLAYED_CHANNEL_COUNT) {
      dispatch(
        showToast(
          t('importLog.tooManyDisplayed', {limit: MAX_DISPLAYED_CHANNEL_COUNT}),
        ),
      );
    } else if (channelIds.length === 0) {
      dispatch(showToast(t('importLog.noneDisplayed')));
    } else {
      onChange(channelIds);
    }
  }

  return (
    <List
      data={channels}
      keyExtractor={({channel}) => channel.id}
      renderScrollComponent={FormScrollView}
      renderItem={({item}) => (
        <ImportChannelRow
          importedChannel={item}
          units={units}
          displayIndex={selectedIds.indexOf(item.channel.id)}
          onToggle={() => toggleChannel(item.channel.id)}
        />
      )}
      ListHeaderComponent={
        <View style={layoutStyles.pageSection}>
          {children}
          <View style={layoutStyles.row}>
            <View style={layoutStyles.fill}>
              <AppText variant="label" color="accent" role="heading">
                {t('importLog.displayedChannels')}
              </AppText>
              <AppText variant="caption" color="secondaryText">
                {t('importLog.displayedChannelsHint')}
              </AppText>
            </View>
            <CountPill
              count={selectedIds.length}
              limit={MAX_DISPLAYED_CHANNEL_COUNT}
            />
          </View>
        </View>
      }
      ListFooterComponent={
        emptyColumnNames.length > 0 ? (
          <AppText
            variant="caption"
            color="secondaryText"
            numberOfLines={4}
            style={layoutStyles.pageSection}
          >
            {t('importLog.emptyColumns', {
              count: emptyColumnNames.length,
              names: emptyColumnNames.join(', '),
            })}
          </AppText>
        ) : null
      }
    />
  );
}

function sortPreselectedFirst({
  channels,
  preselectedChannelIds,
}: ParsedLog): ImportedChannel[] {
  return sortBy(channels, ({channel}) => {
    const index = preselectedChannelIds.indexOf(channel.id);
    return index < 0 ? Infinity : index;
  });
}
