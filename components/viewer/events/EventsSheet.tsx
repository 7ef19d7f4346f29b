import FlagIcon from 'lucide-react-native/icons/flag';
import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Trigger} from '../../../models/datalog';
import {listEvents, type EventKind} from '../../../models/viewer/events';
import {addManualTrigger} from '../../../models/viewer/triggers';
import {layoutStyles} from '../../../stylesheets/layout';
import {Button} from '../../common/Button';
import {Chip} from '../../common/Chip';
import {EmptyState} from '../../common/EmptyState';
import {Sheet} from '../../common/overlay/Sheet';
import {useWindowLayout} from '../../common/use-window-layout';
import type {ViewerSheetProps} from '../use-viewer';
import {EventList} from './EventList';
import {TriggerSheet} from './TriggerSheet';

interface EventsSheetProps extends ViewerSheetProps {
  /** Lists only this kind at first. */
  initialKind?: EventKind;
}

export function EventsSheet({
  viewer,
  initialKind,
  onClose,
}: EventsSheetProps): ReactElement {
  const {t} = useTranslation();
  const {isShort} = useWindowLayout();
  const {datalog, samples} = viewer;
  const [editedTrigger, setEditedTrigger] = useState<Trigger | null>(null);
  const events = useMemo(
    () => listEvents(datalog, samples),
    [datalog, samples],
  );
  const cursorMs = viewer.controller.getCursorX();
  const addLabel = t('viewer.events.addTrigger', {
    time: viewer.formatTime(cursorMs),
  });

  function addTrigger(): void {
    const number = datalog.triggers.length + 1;
    const label = t('record.triggerLabel', {number});
    viewer.saveChanges(addManualTrigger(datalog, cursorMs, label));
  }

  if (editedTrigger) {
    return (
      <TriggerSheet
        viewer={viewer}
        trigger={editedTrigger}
        onClose={() => setEditedTrigger(null)}
      />
    );
  }
  return (
    <Sheet
      title={t('viewer.events.title')}
      accessory={
        <>
          {isShort && <Chip label={addLabel} onPress={addTrigger} />}
          <Chip label={t('common.actions.done')} onPress={onClose} />
        </>
      }
      isFullHeight
      onClose={onClose}
    >
      {events.length === 0 ? (
        <EmptyState
          icon={FlagIcon}
          title={t('viewer.events.emptyTitle')}
          message={t('viewer.events.emptyMessage')}
        />
      ) : (
        <EventList
          viewer={viewer}
          events={events}
          initialKind={initialKind}
          onEditTrigger={setEditedTrigger}
          onClose={onClose}
        />
      )}
      {!isShort && (
        <View style={layoutStyles.pageSection}>
          <Button icon={FlagIcon} label={addLabel} onPress={addTrigger} />
        </View>
      )}
    </Sheet>
  );
}
