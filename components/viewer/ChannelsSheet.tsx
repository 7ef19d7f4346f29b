import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {MAX_DISPLAYED_CHANNEL_COUNT} from '../../models/datalog';
import {layoutStyles} from '../../stylesheets/layout';
import {Chip} from '../common/Chip';
import {SegmentedControl} from '../common/form/SegmentedControl';
import {Sheet} from '../common/overlay/Sheet';
import {ChannelList, type ChannelListProps} from './ChannelList';

interface ChannelsSheetProps extends ChannelListProps {
  onClose: () => void;
}

/** Chooses the chart's layout and the channels that have a readout. Each change applies at once. */
export function ChannelsSheet({
  onClose,
  ...listProps
}: ChannelsSheetProps): ReactElement {
  const {t} = useTranslation();
  const {channels, preferences, onChange} = listProps;
  return (
    <Sheet
      title={t('viewer.channels.title')}
      subtitle={t('viewer.channels.subtitle', {
        displayedCount: preferences.displayedChannelIds.length,
        channelCount: channels.length,
        limit: MAX_DISPLAYED_CHANNEL_COUNT,
      })}
      accessory={<Chip label={t('common.actions.done')} onPress={onClose} />}
      isFullHeight
      onClose={onClose}
    >
      <View style={layoutStyles.pageSection}>
        <SegmentedControl
          options={[
            {value: 'overlay', label: t('viewer.channels.overlay')},
            {value: 'stacked', label: t('viewer.channels.stacked')},
          ]}
          value={preferences.layout}
          onChange={layout => onChange({...preferences, layout})}
        />
      </View>
      <ChannelList {...listProps} />
    </Sheet>
  );
}
