import type {ReactElement} from 'react';
import {View} from 'react-native';
import {RADIUS, SPACING, TOUCH_TARGET_SIZE} from '../../../stylesheets/layout';
import {createThemedStyles} from '../../../stylesheets/theme-context';
import {AppText} from '../AppText';
import {Touchable} from '../Touchable';

const SINGLE_LINE_LABEL_PROPS = {
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: 1.1,
};

interface SegmentedControlProps<Value extends string> {
  options: {value: Value; label: string}[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  // With more segments, equal widths would wrap the longer labels.
  const hasEqualWidths = options.length <= 3;
  return (
    <View role="radiogroup" style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, hasEqualWidths && styles.equalWidth]}
          >
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              <AppText
                variant="label"
                color={isSelected ? 'onAccent' : 'secondaryText'}
                style={styles.label}
                {...(hasEqualWidths ? {} : SINGLE_LINE_LABEL_PROPS)}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  track: {
    flexDirection: 'row',
    paddingHorizontal: 3,
    borderRadius: RADIUS.field,
    backgroundColor: colors.surface,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: TOUCH_TARGET_SIZE,
    paddingVertical: 3,
  },
  equalWidth: {flexBasis: 0},
  pill: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 3,
    borderRadius: SPACING.sm,
    backgroundColor: colors.surface,
  },
  selectedPill: {backgroundColor: colors.accent},
  label: {textAlign: 'center'},
}));
