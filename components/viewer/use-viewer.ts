import {useMemo, useState} from 'react';
import {convertToInterval} from '../../models/chart/x-interval';
import {
  getTrimmedRange,
  type Channel,
  type Datalog,
  type ViewerPreferences,
} from '../../models/datalog';
import type {SeriesByChannelId} from '../../models/series';
import type {UnitSystem} from '../../models/units';
import {listChannels} from '../../models/viewer/channels';
import {getInitialCursorMs} from '../../models/viewer/initial-cursor';
import {
  focusChannel,
  listDisplayedChannels,
  type DisplayedChannel,
} from '../../models/viewer/preferences';
import {
  createTrimmedSamples,
  type TrimmedSamples,
} from '../../models/viewer/trimmed-samples';
import {updateDatalogAndSummary} from '../../store/datalog-thunks';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectDatalogUnits} from '../../store/record-selectors';
import {useFormatter} from '../../translation/formatter-context';
import {ChartController} from '../chart/chart-controller';
import {createTimeAxis} from '../chart/time-axis';
import {useGuardedAction} from '../common/use-guarded-action';

/** What the Viewer's parts share. It is a prop, because sheets render outside the screen's contexts. */
export interface Viewer {
  datalog: Datalog;
  units: UnitSystem;
  samples: TrimmedSamples;
  channels: Channel[];
  displayedChannels: DisplayedChannel[];
  controller: ChartController;
  /** Formats a timestamp of the datalog as the time axis shows it. */
  formatTime: (timeMs: number) => string;
  /** Throws if the save fails. */
  updateDatalog: (changes: Partial<Datalog>) => void;
  /** Shows an alert instead of calling `onSaved` if the save fails. */
  saveChanges: (changes: Partial<Datalog>, onSaved?: () => void) => void;
  savePreferences: (preferences: ViewerPreferences) => void;
  /** Focuses `channel` and moves the cursor to `timeMs`. */
  jumpToSample: (channel: Channel, timeMs: number) => void;
}

export interface ViewerSheetProps {
  viewer: Viewer;
  onClose: () => void;
}

/** The trim of `datalog` must not change while the calling component is mounted. */
export function useViewer(
  datalog: Datalog,
  storedSeries: SeriesByChannelId,
): Viewer {
  const dispatch = useAppDispatch();
  const runAction = useGuardedAction();
  const formatter = useFormatter();
  const units = useAppSelector(state => selectDatalogUnits(state, datalog));
  const channels = useMemo(() => listChannels(datalog), [datalog]);
  const [samples] = useState(() => createTrimmedSamples(datalog, storedSeries));
  const [controller] = useState(
    () =>
      new ChartController(
        convertToInterval(getTrimmedRange(datalog)),
        getInitialCursorMs(datalog, samples),
      ),
  );
  const offsetMs = datalog.syncOffsetMs ?? 0;

  function updateDatalog(changes: Partial<Datalog>): void {
    dispatch(updateDatalogAndSummary(datalog.id, changes, storedSeries));
  }

  function saveChanges(changes: Partial<Datalog>, onSaved?: () => void): void {
    runAction(() => {
      updateDatalog(changes);
      onSaved?.();
    });
  }

  function savePreferences(preferences: ViewerPreferences): void {
    saveChanges({viewer: preferences});
  }

  function jumpToSample(channel: Channel, timeMs: number): void {
    savePreferences(focusChannel(datalog.viewer, channel.id));
    controller.jumpToX(timeMs);
  }

  return {
    datalog,
    units,
    samples,
    channels,
    displayedChannels: listDisplayedChannels(channels, datalog.viewer),
    controller,
    formatTime: createTimeAxis(formatter, controller.bounds, offsetMs).formatX,
    updateDatalog,
    saveChanges,
    savePreferences,
    jumpToSample,
  };
}
