import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {RADIUS, TOUCH_TARGET_SIZE} from '../../stylesheets/layout';
import {createThemedStyles} from '../../stylesheets/theme-context';
import type {ColorName} from '../../stylesheets/themes';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  isFilled?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  isFilled = false,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isFilled && styles.filled]}
    >
      <Icon icon={icon} color={color} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  filled: {borderRadius: RADIUS.field, backgroundColor: colors.surface},
}));
