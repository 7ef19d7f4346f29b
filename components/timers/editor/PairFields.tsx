import type {ParseKeys} from 'i18next';
import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {MAX_REPORTED_SPEED_KMH} from '../../../models/timer';
import {
  isExitUnreachable,
  type PairDraft,
  type SpeedFormat,
} from '../../../models/timers/timer-form';
import {layoutStyles, SPACING} from '../../../stylesheets/layout';
import {TextField} from '../../common/form/TextField';
import {IconButton} from '../../common/IconButton';
import {Notice} from '../../common/Notice';
import {useTimerText} from '../use-timer-text';

const FIELD_NAMES = ['entry', 'exit'] as const;

interface PairFieldsProps {
  pairNumber: number;
  draft: PairDraft;
  format: SpeedFormat;
  /** The messages are translation keys. */
  errors?: Partial<Record<keyof PairDraft, {message?: string}>>;
  onChange: (draft: PairDraft) => void;
  onRemove: () => void;
}

export function PairFields({
  pairNumber,
  draft,
  format,
  errors,
  onChange,
  onRemove,
}: PairFieldsProps): ReactElement {
  const {t} = useTranslation();
  const {speedUnit, formatSpeed} = useTimerText(format.units);
  return (
    <>
      <View style={layoutStyles.fieldRow}>
        {FIELD_NAMES.map(name => {
          const errorKey = errors?.[name]?.message as ParseKeys | undefined;
          const label = t(`timers.editor.${name}`);
          return (
            <TextField
              key={name}
              label={label}
              aria-label={t('timers.editor.fieldLabel', {label, pairNumber})}
              keyboardType="decimal-pad"
              selectTextOnFocus
              suffix={speedUnit}
              value={draft[name].text}
              error={errorKey && t(errorKey)}
              onChangeText={text =>
                onChange({...draft, [name]: {...draft[name], text}})
              }
              style={layoutStyles.fill}
            />
          );
        })}
        <View style={styles.removeButton}>
          <IconButton
            icon={X}
            color="secondaryText"
            label={t('timers.editor.removePair', {pairNumber})}
            onPress={onRemove}
          />
        </View>
      </View>
      {isExitUnreachable(draft, format) && (
        <Notice
          tone="warning"
          message={t('timers.editor.unreachable', {
            speed: `${formatSpeed(MAX_REPORTED_SPEED_KMH)} ${speedUnit}`,
          })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Level with the inputs, below their labels.
  removeButton: {marginTop: SPACING.xl, marginHorizontal: -SPACING.sm},
});
