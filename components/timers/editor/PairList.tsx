import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {useController, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {MAX_PAIR_COUNT, type TimerFields} from '../../../models/timer';
import {getPresetPairs} from '../../../models/timers/pair-presets';
import {
  BLANK_PAIR_DRAFT,
  createPairDraft,
  hasSameTexts,
  togglePairDraft,
  type PairDraft,
  type SpeedFormat,
  type TimerFormValues,
} from '../../../models/timers/timer-form';
import {useAppDispatch} from '../../../store/hooks';
import {showToast} from '../../../store/messages-slice';
import {layoutStyles, SPACING} from '../../../stylesheets/layout';
import {Button} from '../../common/Button';
import {Chip} from '../../common/Chip';
import {ChipRow} from '../../common/ChipRow';
import {SectionHeader} from '../../common/list/SectionHeader';
import {useTimerText} from '../use-timer-text';
import {PairFields} from './PairFields';

interface PairListProps {
  control: Control<TimerFormValues, unknown, TimerFields>;
  format: SpeedFormat;
}

export function PairList({control, format}: PairListProps): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {formatPair} = useTimerText(format.units);
  const {field, formState} = useController({control, name: 'pairs'});
  const drafts = field.value;

  function changeDrafts(newDrafts: PairDraft[]): void {
    if (newDrafts.length > MAX_PAIR_COUNT) {
      dispatch(showToast(t('timers.editor.limit', {limit: MAX_PAIR_COUNT})));
    } else {
      field.onChange(newDrafts.length > 0 ? newDrafts : [BLANK_PAIR_DRAFT]);
    }
  }

  function replaceDraft(index: number, ...replacements: PairDraft[]): void {
    changeDrafts([
      ...drafts.slice(0, index),
      ...replacements,
      ...drafts.slice(index + 1),
    ]);
  }

  return (
    <>
      <SectionHeader
        title={t('timers.editor.pairs', {
          pairCount: drafts.length,
          limit: MAX_PAIR_COUNT,
        })}
        description={t('timers.editor.pairsHint')}
      />
      <ChipRow>
        {getPresetPairs(format.units).map(pair => {
          const preset = createPairDraft(pair, format);
          return (
            <Chip
              key={formatPair(pair)}
              label={formatPair(pair)}
              isSelected={drafts.some(draft => hasSameTexts(draft, preset))}
              onPress={() => changeDrafts(togglePairDraft(drafts, preset))}
            />
          );
        })}
      </ChipRow>
      <View style={[layoutStyles.pageSection, styles.pairs]}>
        {drafts.map((draft, index) => (
          <PairFields
            key={index}
            pairNumber={index + 1}
            draft={draft}
            format={format}
            errors={formState.errors.pairs?.[index]}
            onChange={newDraft => replaceDraft(index, newDraft)}
            onRemove={() => replaceDraft(index)}
          />
        ))}
        <Button
          variant="secondary"
          icon={Plus}
          label={t('timers.editor.addPair')}
          onPress={() => changeDrafts([...drafts, BLANK_PAIR_DRAFT])}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  pairs: {paddingTop: SPACING.sm, gap: SPACING.lg},
});
