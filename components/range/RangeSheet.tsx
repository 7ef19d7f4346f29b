import isEqual from 'lodash-es/isEqual';
import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {formatHex} from '../../models/hex';
import type {Range} from '../../models/range';
import {
  parseRangeFields,
  type ParsedRange,
  type RangeFields,
} from '../../models/range-editing/range-fields';
import {
  layoutStyles,
  PAGE_MARGIN,
  SPACING,
  TOUCH_TARGET_SIZE,
} from '../../stylesheets/layout';
import {useFormatter} from '../../translation/formatter-context';
import {Button} from '../common/Button';
import {Sheet} from '../common/overlay/Sheet';
import {useWindowLayout} from '../common/use-window-layout';
import type {RangeSamples, RangeSubject} from './range-subject';
import {RangeEditor} from './RangeEditor';

const HISTOGRAM_HEIGHT = 64;
/** With a preview, the sheet is lower so that the screen behind it stays visible. */
const PREVIEW_HISTOGRAM_HEIGHT = 32;
const PREVIEW_HEIGHT_FRACTION = 0.55;

interface RangeSheetProps {
  subject: RangeSubject;
  samples: RangeSamples;
  initialFields: RangeFields;
  /** A badge beside the title. */
  accessory?: ReactNode;
  /** Renders the button beside Done. */
  renderAction: (parsedRange: ParsedRange) => ReactNode;
  /** Receives each valid range during editing. */
  onPreview?: (range: Range) => void;
  onDone: (range: Range) => void;
  onClose: () => void;
}

export function RangeSheet({
  subject,
  samples,
  initialFields,
  accessory,
  renderAction,
  onPreview,
  onDone,
  onClose,
}: RangeSheetProps): ReactElement {
  const {t} = useTranslation();
  const {name, pid, format, reportableRange} = subject;
  const formatter = useFormatter();
  const [initialParsedRange] = useState(() =>
    parseRangeFields(initialFields, format),
  );
  const [parsedRange, setParsedRange] = useState(initialParsedRange);
  const hasPreview = onPreview !== undefined;
  // A low sheet scrolls, which would hide Done at its end.
  const isDoneInHeader = useWindowLayout().isShort || hasPreview;

  function handleChange(nextParsedRange: ParsedRange): void {
    setParsedRange(nextParsedRange);
    if (nextParsedRange.isValid) {
      onPreview?.(nextParsedRange.range);
    }
  }

  const doneButton = (
    <Button
      label={t('common.actions.done')}
      isDisabled={!parsedRange.isValid}
      onPress={() => onDone(parsedRange.range)}
      style={isDoneInHeader ? styles.headerButton : layoutStyles.fill}
    />
  );

  return (
    <Sheet
      title={name}
      subtitle={
        pid === null
          ? undefined
          : t('range.subtitle', {
              pid: formatHex(pid),
              interval: formatter.formatInterval(
                reportableRange,
                format,
                format.units,
              ),
            })
      }
      accessory={isDoneInHeader ? doneButton : accessory}
      hasChanges={!isEqual(parsedRange, initialParsedRange)}
      maxHeightFraction={hasPreview ? PREVIEW_HEIGHT_FRACTION : undefined}
      onClose={onClose}
    >
      <View style={styles.content}>
        <RangeEditor
          subject={subject}
          samples={samples}
          initialFields={initialFields}
          histogramHeight={
            hasPreview ? PREVIEW_HISTOGRAM_HEIGHT : HISTOGRAM_HEIGHT
          }
          onChange={handleChange}
        />
        {isDoneInHeader ? (
          renderAction(parsedRange)
        ) : (
          <View style={layoutStyles.row}>
            {renderAction(parsedRange)}
            {doneButton}
          </View>
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  headerButton: {minHeight: TOUCH_TARGET_SIZE, paddingHorizontal: SPACING.lg},
  content: {
    gap: SPACING.md,
    paddingHorizontal: PAGE_MARGIN,
    paddingVertical: SPACING.md,
  },
});
