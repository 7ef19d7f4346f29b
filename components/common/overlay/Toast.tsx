import {useEffect, type ReactElement} from 'react';
import {View} from 'react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {
  PAGE_MARGIN,
  RADIUS,
  SPACING,
  TOUCH_TARGET_SIZE,
} from '../../../stylesheets/layout';
import {createThemedStyles} from '../../../stylesheets/theme-context';
import {AppText} from '../AppText';
import {Touchable} from '../Touchable';
import {useAnnouncement} from '../use-announcement';

const DURATION_MS = 5000;
/** Clears the tab bar and a floating button above it. */
const BOTTOM_OFFSET = 144;

interface ToastProps {
  message: string;
  action?: {label: string; onPress: () => void};
  /** Must keep its identity between renders, or the timeout restarts. */
  onTimeout: () => void;
}

export function Toast({message, action, onTimeout}: ToastProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState(({height}) => height);
  const bottom = Math.max(
    insets.bottom + BOTTOM_OFFSET,
    keyboardHeight + PAGE_MARGIN,
  );
  useAnnouncement(message);

  useEffect(() => {
    const timeout = setTimeout(onTimeout, DURATION_MS);
    return () => clearTimeout(timeout);
  }, [message, onTimeout]);

  return (
    <View style={[styles.container, action && styles.interactive, {bottom}]}>
      <View style={styles.toast}>
        <AppText color="background" style={styles.message}>
          {message}
        </AppText>
        {action && (
          <Touchable
            aria-label={action.label}
            onPress={action.onPress}
            style={styles.action}
          >
            <AppText variant="strong" color="background">
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  container: {
    position: 'absolute',
    left: PAGE_MARGIN,
    right: PAGE_MARGIN,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  interactive: {pointerEvents: 'box-none'},
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.text,
  },
  message: {flexShrink: 1, paddingVertical: SPACING.md},
  action: {
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
  },
}));
