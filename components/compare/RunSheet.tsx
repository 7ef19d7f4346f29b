import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Run} from '../../models/compare/runs';
import {getTrimmedDurationMs} from '../../models/datalog';
import {listKnockEvents, type PullEvent} from '../../models/viewer/events';
import {joinDetails} from '../../translation/formatter';
import {useFormatter} from '../../translation/formatter-context';
import {Icon} from '../common/Icon';
import {DetailRow} from '../common/list/DetailRow';
import {ListRow} from '../common/list/ListRow';
import {OptionSheet, type SheetOption} from '../common/overlay/OptionSheet';

export interface RunChoiceProps {
  run: Run;
  onChange: (run: Run) => void;
  /** Offered for the run whose datalog can be replaced. */
  onChooseLog?: () => void;
}

/** Chooses between a datalog's pulls and all of it. */
export function RunSheet({
  run,
  onChange,
  onChooseLog,
  onClose,
}: RunChoiceProps & {onClose: () => void}): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const {datalog, samples, pulls} = run;
  const knockEvents = listKnockEvents(datalog, samples);

  function createOption(pull: PullEvent): SheetOption<number> {
    const {number, startMs, endMs, startRpm, endRpm} = pull;
    const knockOnsets = knockEvents
      .filter(event => event.startMs >= startMs && event.startMs <= endMs)
      .map(event =>
        t('compare.run.knockOnset', {
          name: event.channel.name,
          rpm: event.startRpm,
        }),
      );
    return {
      value: number,
      label: joinDetails(
        t('viewer.events.pullName', {number}),
        t('viewer.events.rpmRange', {startRpm, endRpm}),
      ),
      description: joinDetails(
        formatter.formatSeconds(endMs - startMs, 1),
        ...knockOnsets,
      ),
    };
  }

  const wholeLogOption = {
    value: null,
    label: t('compare.run.wholeLog'),
    description: formatter.formatDuration(getTrimmedDurationMs(datalog)),
  };

  return (
    <OptionSheet
      title={datalog.name}
      options={[...pulls.map(createOption), wholeLogOption]}
      value={run.pull?.number ?? null}
      onChange={value =>
        onChange({
          ...run,
          pull: pulls.find(({number}) => number === value) ?? null,
        })
      }
      onClose={onClose}
    >
      <DetailRow
        label={t('viewer.details.calibrationId')}
        value={datalog.calibrationIds.join('\n')}
      />
      {onChooseLog && (
        <ListRow
          title={t('compare.chooseLog')}
          titleColor="accent"
          leading={<Icon icon={ArrowLeftRight} color="accent" />}
          onPress={onChooseLog}
        />
      )}
    </OptionSheet>
  );
}
