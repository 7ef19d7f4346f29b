import countBy from 'lodash-es/countBy';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Trigger} from '../../../models/datalog';
import type {DatalogEvent, EventKind} from '../../../models/viewer/events';
import {useFormatter} from '../../../translation/formatter-context';
import {Chip} from '../../common/Chip';
import {ChipRow} from '../../common/ChipRow';
import {SectionHeader} from '../../common/list/SectionHeader';
import {SheetList} from '../../common/list/SheetList';
import type {ViewerSheetProps} from '../use-viewer';
import {ChannelEventRow} from './ChannelEventRow';
import {GapRow} from './GapRow';
import {PullRow} from './PullRow';
import {TriggerRow} from './TriggerRow';

interface EventListProps extends ViewerSheetProps {
  events: DatalogEvent[];
  initialKind?: EventKind;
  onEditTrigger: (trigger: Trigger) => void;
}

/** The events in sections, below chips that narrow them to one kind. */
export function EventList({
  events,
  initialKind,
  onEditTrigger,
  ...rowProps
}: EventListProps): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const [chosenKind, setChosenKind] = useState(initialKind);
  const countsByKind = countBy(events, 'kind');
  const kinds = Object.keys(countsByKind) as EventKind[];
  // Deleting the last trigger removes its kind.
  const selectedKind = kinds.find(kind => kind === chosenKind);
  const listedEvents = events.filter(
    ({kind}) => !selectedKind || kind === selectedKind,
  );

  function renderRow(event: DatalogEvent): ReactElement {
    switch (event.kind) {
      case 'trigger':
        return (
          <TriggerRow
            {...rowProps}
            trigger={event.trigger}
            onEdit={onEditTrigger}
          />
        );
      case 'pull':
        return <PullRow {...rowProps} pull={event} />;
      case 'gap':
        return <GapRow {...rowProps} gap={event} />;
      case 'knock':
      case 'violation':
        return <ChannelEventRow {...rowProps} event={event} />;
    }
  }

  return (
    <>
      {kinds.length > 1 && (
        <ChipRow>
          <Chip
            label={t('viewer.events.all')}
            isSelected={!selectedKind}
            onPress={() => setChosenKind(undefined)}
          />
          {kinds.map(kind => (
            <Chip
              key={kind}
              label={`${t(`viewer.events.kinds.${kind}`)} (${formatter.formatNumber(countsByKind[kind])})`}
              isSelected={kind === selectedKind}
              onPress={() => setChosenKind(kind)}
            />
          ))}
        </ChipRow>
      )}
      <SheetList
        key={selectedKind}
        data={listedEvents}
        getItemType={({kind}) => kind}
        renderItem={({item: event, index}) => (
          <>
            {event.kind !== listedEvents[index - 1]?.kind && (
              <SectionHeader title={t(`viewer.events.kinds.${event.kind}`)} />
            )}
            {renderRow(event)}
          </>
        )}
      />
    </>
  );
}
