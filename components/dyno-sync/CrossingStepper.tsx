import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {layoutStyles} from '../../stylesheets/layout';
import {useFormatter} from '../../translation/formatter-context';
import {AppText} from '../common/AppText';
import {Stepper} from './Stepper';
import type {SyncDraft} from './use-sync-draft';

interface CrossingStepperProps {
  draft: SyncDraft;
  onSelect: (timeMs: number) => void;
}

export function CrossingStepper({
  draft: {crossingTimesMs, triggerTimeMs},
  onSelect,
}: CrossingStepperProps): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const timesMs = crossingTimesMs ?? [];
  const index = timesMs.findIndex(timeMs => timeMs === triggerTimeMs);

  function renderPosition(): ReactElement {
    if (crossingTimesMs === null) {
      return (
        <AppText
          variant="caption"
          color="secondaryText"
          style={layoutStyles.centeredText}
        >
          {t('viewer.sync.thresholdHint')}
        </AppText>
      );
    }
    if (triggerTimeMs === undefined) {
      return (
        <AppText
          variant="strong"
          color="danger"
          role="alert"
          style={layoutStyles.centeredText}
        >
          {t('viewer.sync.neverReached')}
        </AppText>
      );
    }
    return (
      <>
        <AppText variant="strong">
          {t('viewer.sync.crossing', {
            number: index + 1,
            total: timesMs.length,
          })}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {t('viewer.sync.position', {
            time: formatter.formatSeconds(triggerTimeMs, 2),
          })}
        </AppText>
      </>
    );
  }

  return (
    <Stepper
      previous={{
        label: t('viewer.sync.previousCrossing'),
        timeMs: timesMs[index - 1],
      }}
      next={{label: t('viewer.sync.nextCrossing'), timeMs: timesMs[index + 1]}}
      onSelect={onSelect}
    >
      {renderPosition()}
    </Stepper>
  );
}
