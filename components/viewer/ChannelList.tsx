import sortBy from 'lodash-es/sortBy';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import X from 'lucide-react-native/icons/x';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  MAX_DISPLAYED_CHANNEL_COUNT,
  type Channel,
  type ViewerPreferences,
} from '../../models/datalog';
import {getDisplayUnit, type UnitSystem} from '../../models/units';
import {isCalculatedChannel} from '../../models/viewer/calculated-channels';
import {searchChannels} from '../../models/viewer/channel-search';
import {toggleChannelReadout} from '../../models/viewer/preferences';
import {useAppDispatch} from '../../store/hooks';
import {showToast} from '../../store/messages-slice';
import {layoutStyles} from '../../stylesheets/layout';
import {useTheme} from '../../stylesheets/theme-context';
import {AppText} from '../common/AppText';
import {Badge} from '../common/Badge';
import {Chip} from '../common/Chip';
import {ChipRow} from '../common/ChipRow';
import {ListRow} from '../common/list/ListRow';
import {SheetList} from '../common/list/SheetList';
import {SearchField} from '../common/search/SearchField';

export interface ChannelListProps {
  channels: Channel[];
  units: UnitSystem;
  preferences: ViewerPreferences;
  onChange: (preferences: ViewerPreferences) => void;
}

export function ChannelList({
  channels,
  units,
  preferences,
  onChange,
}: ChannelListProps): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {colors, seriesColors} = useTheme();
  const {displayedChannelIds} = preferences;
  const [query, setQuery] = useState('');
  // Sorted once, so that a row does not move when it is toggled.
  const [sortedChannels] = useState(() =>
    sortBy(channels, [
      ({id}) => !displayedChannelIds.includes(id),
      ({id}) => displayedChannelIds.indexOf(id),
      channel => !isCalculatedChannel(channel),
    ]),
  );

  function toggleChannel(channelId: string): void {
    const nextPreferences = toggleChannelReadout(preferences, channelId);
    const nextCount = nextPreferences.displayedChannelIds.length;
    const limit = MAX_DISPLAYED_CHANNEL_COUNT;
    if (nextCount > limit) {
      dispatch(showToast(t('viewer.channels.tooMany', {limit})));
    } else if (nextCount === 0) {
      dispatch(showToast(t('viewer.channels.tooFew')));
    } else {
      onChange(nextPreferences);
    }
  }

  function renderChannel({item: channel}: {item: Channel}): ReactElement {
    const colorIndex = displayedChannelIds.indexOf(channel.id);
    return (
      <ListRow
        role="checkbox"
        aria-label={channel.name}
        aria-checked={colorIndex >= 0}
        title={channel.name}
        leading={
          colorIndex >= 0 ? (
            <SquareCheck color={seriesColors[colorIndex]} size={22} />
          ) : (
            <Square color={colors.secondaryText} size={22} />
          )
        }
        trailing={
          <>
            {isCalculatedChannel(channel) && (
              <Badge tone="accent" label={t('viewer.channels.calculated')} />
            )}
            <AppText variant="caption" color="secondaryText">
              {getDisplayUnit(channel, units)}
            </AppText>
          </>
        }
        onPress={() => toggleChannel(channel.id)}
      />
    );
  }

  return (
    <>
      <View style={layoutStyles.pageMargin}>
        <SearchField
          placeholder={t('viewer.channels.search')}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      {/* A search hides the displayed channels, one of which may have to make room. */}
      {query !== '' && (
        <ChipRow>
          {sortedChannels
            .filter(({id}) => displayedChannelIds.includes(id))
            .map(({id, name}) => (
              <Chip
                key={id}
                label={name}
                trailingIcon={X}
                onPress={() => toggleChannel(id)}
              />
            ))}
        </ChipRow>
      )}
      <SheetList
        data={searchChannels(sortedChannels, query)}
        scrollResetKey={query}
        keyExtractor={({id}) => id}
        renderItem={renderChannel}
        ListEmptyComponent={
          <AppText color="secondaryText" style={layoutStyles.pageSection}>
            {t('viewer.channels.noMatch')}
          </AppText>
        }
      />
    </>
  );
}
