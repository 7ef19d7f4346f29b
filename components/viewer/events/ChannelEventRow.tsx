import ArrowDown from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUp from 'lucide-react-native/icons/arrow-up-to-line';
import Zap from 'lucide-react-native/icons/zap';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {KnockEvent, ViolationEvent} from '../../../models/viewer/events';
import {joinDetails} from '../../../translation/formatter';
import {useFormatter} from '../../../translation/formatter-context';
import {AppText} from '../../common/AppText';
import {Icon} from '../../common/Icon';
import {ListRow} from '../../common/list/ListRow';
import type {ViewerSheetProps} from '../use-viewer';

const ICONS = {above: ArrowUp, below: ArrowDown, knock: Zap};

interface ChannelEventRowProps extends ViewerSheetProps {
  event: KnockEvent | ViolationEvent;
}

/** A range violation or a run of knock retard, with its peak and duration. */
export function ChannelEventRow({
  viewer,
  event,
  onClose,
}: ChannelEventRowProps): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const {channel, side, startMs, endMs} = event;
  const isKnock = event.kind === 'knock';
  const color = isKnock ? 'warning' : 'danger';
  const time = viewer.formatTime(startMs);
  const duration = formatter.formatSeconds(endMs - startMs, 2);
  const timing =
    endMs > startMs
      ? t('viewer.events.timing', {time, duration})
      : t('viewer.events.oneSample', {time});

  function formatValue(value: number): string {
    return formatter.formatValueWithUnit(value, channel, viewer.units);
  }

  function describeCondition(): string | null {
    if (event.kind === 'violation') {
      const limit = formatValue(side === 'above' ? channel.max : channel.min);
      return t(`viewer.events.${side}`, {limit});
    }
    return event.startRpm === null
      ? null
      : t('viewer.events.fromRpm', {rpm: event.startRpm});
  }

  return (
    <ListRow
      title={channel.name}
      subtitle={joinDetails(describeCondition(), timing)}
      leading={<Icon icon={ICONS[isKnock ? 'knock' : side]} color={color} />}
      trailing={
        <AppText variant="smallNumber" color={color}>
          {formatValue(event.peakValue)}
        </AppText>
      }
      onPress={() => {
        viewer.jumpToSample(channel, event.peakTimeMs);
        onClose();
      }}
    />
  );
}
