import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {
  layoutStyles,
  RADIUS,
  SPACING,
  TOUCH_TARGET_SIZE,
} from '../../stylesheets/layout';
import {createThemedStyles} from '../../stylesheets/theme-context';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  isDisabled?: boolean;
  leading?: ReactNode;
  trailingIcon?: LucideIcon;
}

export function Chip({
  label,
  onPress,
  isSelected,
  isDisabled = false,
  leading,
  trailingIcon,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'onAccent' : 'text';
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.touchTarget}
    >
      <View style={[styles.pill, isSelected && styles.selectedPill]}>
        {leading}
        <AppText
          variant="label"
          color={color}
          numberOfLines={1}
          style={layoutStyles.shrink}
        >
          {label}
        </AppText>
        {trailingIcon && <Icon icon={trailingIcon} color={color} size={14} />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  touchTarget: {
    flexShrink: 1,
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
  },
  pill: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
  selectedPill: {backgroundColor: colors.accent},
}));
