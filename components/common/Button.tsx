import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {
  LARGE_TOUCH_TARGET_SIZE,
  RADIUS,
  SPACING,
} from '../../stylesheets/layout';
import {useTheme} from '../../stylesheets/theme-context';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

const VARIANT_COLORS = {
  primary: {fill: 'accent', content: 'onAccent'},
  secondary: {fill: 'raisedSurface', content: 'text'},
  danger: {fill: 'raisedSurface', content: 'danger'},
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  variant?: keyof typeof VARIANT_COLORS;
  /** For buttons that are used in a car. */
  isLarge?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  isLarge = false,
  isBusy = false,
  isDisabled = false,
  style,
}: ButtonProps): ReactElement {
  const {colors} = useTheme();
  const {fill, content} = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        isLarge && styles.large,
        {backgroundColor: colors[fill]},
        style,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[content]} />
      ) : (
        icon && <Icon icon={icon} color={content} size={20} />
      )}
      <AppText variant="action" color={content} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.tile,
  },
  large: {minHeight: LARGE_TOUCH_TARGET_SIZE},
  label: {flexShrink: 1, textAlign: 'center'},
});
