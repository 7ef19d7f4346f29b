import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Channel, Datalog} from '../../models/datalog';
import {summarizeDatalog} from '../../models/datalog-summary';
import {createDefaultParameter, findPidDef} from '../../models/pid-catalogue';
import {getReportableRange} from '../../models/pid-encoding';
import type {Range} from '../../models/range';
import {UNBOUNDED} from '../../models/range-editing/range-axis';
import {
  createRangeFields,
  type ParsedRange,
} from '../../models/range-editing/range-fields';
import type {Series} from '../../models/series';
import {saveGroupRange} from '../../store/group-thunks';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {showToast} from '../../store/messages-slice';
import {
  selectDatalogUnits,
  selectGroupById,
} from '../../store/record-selectors';
import {selectRecordedExtent} from '../../store/recording-slice';
import {useTheme} from '../../stylesheets/theme-context';
import {useFormatter} from '../../translation/formatter-context';
import {Button} from '../common/Button';
import {useGuardedAction} from '../common/use-guarded-action';
import type {RangeSamples, RangeSubject} from './range-subject';
import {RangeSheet} from './RangeSheet';

interface ChannelRangeSheetProps {
  datalog: Datalog;
  channel: Channel;
  /** The channel's trimmed samples. Absent while recording. */
  series?: Series;
  /** Receives each valid range during editing. */
  onPreview?: (range: Range) => void;
  /** Persists the range in the datalog. */
  onSave: (range: Range) => void;
  /** Also called after `onSave`. */
  onClose: () => void;
}

/** The range sheet for one channel of a datalog. */
export function ChannelRangeSheet({
  datalog,
  channel,
  series,
  onPreview,
  onSave,
  onClose,
}: ChannelRangeSheetProps): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const runAction = useGuardedAction();
  const group = useAppSelector(state =>
    selectGroupById(state, datalog.groupId),
  );
  // A preview changes the range in `channel`.
  const [initialChannel] = useState(channel);
  const subject = useChannelSubject(datalog, initialChannel);
  const samples = useChannelSamples(datalog, initialChannel, series);

  function saveToDatalog(range: Range): void {
    onSave(range);
    onClose();
  }

  function renderSaveToGroupButton({
    isValid,
    range,
  }: ParsedRange): ReactElement | null {
    const parameter = group?.parameters.find(({pid}) => pid === channel.pid);
    if (!group || !parameter) {
      return null;
    }
    return (
      <Button
        variant="secondary"
        label={t('range.saveToGroup')}
        isDisabled={!isValid}
        onPress={() =>
          runAction(() => {
            dispatch(saveGroupRange(group, parameter.pid, range));
            saveToDatalog(range);
            dispatch(showToast(t('range.savedToGroup', {name: group.name})));
          })
        }
      />
    );
  }

  return (
    <RangeSheet
      subject={subject}
      samples={samples}
      initialFields={createRangeFields(initialChannel, subject.format)}
      renderAction={renderSaveToGroupButton}
      onPreview={onPreview}
      onDone={range => runAction(() => saveToDatalog(range))}
      onClose={onClose}
    />
  );
}

function useChannelSubject(datalog: Datalog, channel: Channel): RangeSubject {
  const {colors, seriesColors} = useTheme();
  const {locale} = useFormatter();
  const units = useAppSelector(state => selectDatalogUnits(state, datalog));
  const ecu = useAppSelector(state =>
    datalog.ecuId ? state.records.ecus[datalog.ecuId] : undefined,
  );
  const pidDef = channel.pid === null ? undefined : findPidDef(channel.pid);
  // Other tools read manufacturer-specific data, which the PID's encoding does not limit.
  const isPolled = pidDef !== undefined && datalog.source === 'recorded';
  const colorIndex = datalog.viewer.displayedChannelIds.indexOf(channel.id);
  return {
    name: channel.name,
    pid: isPolled ? pidDef.pid : null,
    color: seriesColors[colorIndex] ?? colors.accent,
    format: {...channel, units, separators: locale},
    defaultLimits: pidDef ? createDefaultParameter(pidDef.pid) : channel,
    reportableRange: isPolled
      ? getReportableRange(pidDef, ecu?.fullScaleValues ?? {})
      : UNBOUNDED,
  };
}

function useChannelSamples(
  datalog: Datalog,
  channel: Channel,
  series: Series | undefined,
): RangeSamples {
  const {t} = useTranslation();
  const recordedExtent = useAppSelector(state =>
    series ? undefined : selectRecordedExtent(state, channel.pid),
  );
  // The stored summary omits calculated channels.
  const [summaries] = useState(() =>
    series
      ? summarizeDatalog(
          {...datalog, channels: [channel]},
          {[channel.id]: series},
        ).channels
      : [],
  );
  return {
    title: t('range.seenInThisLog'),
    fitLabel: t('range.fitToThisLog'),
    emptyMessage: series ? t('range.noSamples') : t('range.stillRecording'),
    summaries,
    values: series?.values,
    recordedExtent,
  };
}
