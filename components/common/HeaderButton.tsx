import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {SPACING, TOUCH_TARGET_SIZE} from '../../stylesheets/layout';
import {AppText} from './AppText';
import {IconButton} from './IconButton';
import {Touchable} from './Touchable';

interface HeaderButtonProps {
  /** Shown as text unless there is an `icon`. */
  label: string;
  icon?: LucideIcon;
  onPress: () => void;
}

export function HeaderButton({
  label,
  icon,
  onPress,
}: HeaderButtonProps): ReactElement {
  if (icon) {
    return (
      <IconButton icon={icon} label={label} color="onBrand" onPress={onPress} />
    );
  }
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={styles.textButton}
    >
      <AppText variant="action" color="onBrand" numberOfLines={1}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  textButton: {
    minHeight: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
  },
});
