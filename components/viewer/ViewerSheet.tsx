import type {ReactElement} from 'react';
import type {Channel, Datalog} from '../../models/datalog';
import {changeChannelRange} from '../../models/viewer/channels';
import type {EventKind} from '../../models/viewer/events';
import {DynoSyncSheet} from '../dyno-sync/DynoSyncSheet';
import {ChannelRangeSheet} from '../range/ChannelRangeSheet';
import {ChannelsSheet} from './ChannelsSheet';
import {DetailsSheet} from './DetailsSheet';
import {EditSheet} from './EditSheet';
import {EventsSheet} from './events/EventsSheet';
import {StatisticsSheet} from './StatisticsSheet';
import type {ViewerSheetProps} from './use-viewer';

export type SheetRequest =
  | {name: 'channels' | 'details' | 'dynoSync' | 'edit' | 'statistics'}
  | {name: 'events'; kind?: EventKind}
  | {name: 'range'; channel: Channel};

interface RequestedSheetProps extends ViewerSheetProps {
  request: SheetRequest;
  /** Receives unsaved changes for the chart to show. */
  onPreview: (changes: Partial<Datalog> | undefined) => void;
}

export function ViewerSheet({
  request,
  viewer,
  onPreview,
  onClose,
}: RequestedSheetProps): ReactElement {
  const {datalog} = viewer;
  switch (request.name) {
    case 'channels':
      return (
        <ChannelsSheet
          channels={viewer.channels}
          units={viewer.units}
          preferences={datalog.viewer}
          onChange={viewer.savePreferences}
          onClose={onClose}
        />
      );
    case 'details':
      return <DetailsSheet viewer={viewer} onClose={onClose} />;
    case 'dynoSync':
      return (
        <DynoSyncSheet
          viewer={viewer}
          onPreview={onPreview}
          onClose={onClose}
        />
      );
    case 'edit':
      return <EditSheet viewer={viewer} onClose={onClose} />;
    case 'events':
      return (
        <EventsSheet
          viewer={viewer}
          initialKind={request.kind}
          onClose={onClose}
        />
      );
    case 'range': {
      const {channel} = request;
      return (
        <ChannelRangeSheet
          datalog={datalog}
          channel={channel}
          series={viewer.samples.getSeries(channel)}
          onPreview={range =>
            onPreview(changeChannelRange(datalog, channel, range))
          }
          onSave={range =>
            viewer.updateDatalog(changeChannelRange(datalog, channel, range))
          }
          onClose={onClose}
        />
      );
    }
    case 'statistics':
      return <StatisticsSheet viewer={viewer} onClose={onClose} />;
  }
}
