import BottomSheet, {BottomSheetScrollView} from '@gorhom/bottom-sheet';
import {Portal} from '@gorhom/portal';
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';
import {
  BackHandler,
  Keyboard,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {HEADER_HEIGHT, layoutStyles, RADIUS} from '../../../stylesheets/layout';
import {createThemedStyles} from '../../../stylesheets/theme-context';
import {DiscardDialog} from './DiscardDialog';
import {SheetHeader, type SheetHeaderProps} from './SheetHeader';

const MAX_SHEET_WIDTH = 600;
const FULL_HEIGHT_SNAP_POINTS = ['100%'];

interface SheetProps extends SheetHeaderProps {
  /** Called once the user has dismissed the sheet. The owner then unmounts it. */
  onClose: () => void;
  /** Asks before a dismissal. */
  hasChanges?: boolean;
  /** For content that has its own sheet list. Otherwise the sheet fits its content and scrolls it. */
  isFullHeight?: boolean;
  /** Limits a fitted sheet to this share of the window and leaves the rest undimmed, for a live preview. */
  maxHeightFraction?: number;
  children: ReactNode;
}

/**
 * A bottom sheet that is open for as long as it is mounted.
 * `children` render in a portal, one render late and without the screen's own contexts,
 * so a text input's state must live in a component among them.
 */
export function Sheet({
  onClose,
  hasChanges = false,
  isFullHeight = false,
  maxHeightFraction,
  children,
  ...headerProps
}: SheetProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {width, height} = useWindowDimensions();
  const sheetRef = useRef<BottomSheet>(null);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  // The index runs from -1 (closed) to 0 (open).
  const animatedIndex = useSharedValue(-1);
  const openOpacity = maxHeightFraction ? 0 : 0.6;
  const backdropStyle = useAnimatedStyle(() => ({
    opacity: openOpacity * (animatedIndex.get() + 1),
  }));

  function requestClose(): void {
    Keyboard.dismiss();
    if (hasChanges) {
      setIsConfirmingDiscard(true);
    } else {
      sheetRef.current?.close();
    }
  }

  const handleBackPress = useEffectEvent(() => {
    requestClose();
    return true;
  });

  useEffect(() => {
    Keyboard.dismiss();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () =>
      handleBackPress(),
    );
    return () => subscription.remove();
  }, []);

  const topInset = insets.top + HEADER_HEIGHT;
  const header = <SheetHeader {...headerProps} />;
  return (
    <Portal>
      <View
        aria-modal
        onAccessibilityEscape={requestClose}
        style={StyleSheet.absoluteFill}
      >
        <Animated.View
          style={[StyleSheet.absoluteFill, styles.backdrop, backdropStyle]}
        />
        <Pressable
          role="button"
          aria-label={t('common.actions.close')}
          onPress={requestClose}
          style={StyleSheet.absoluteFill}
        />
        <BottomSheet
          ref={sheetRef}
          accessible={false}
          accessibilityRole="none"
          animatedIndex={animatedIndex}
          enableDynamicSizing={!isFullHeight}
          snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
          maxDynamicContentSize={
            maxHeightFraction && maxHeightFraction * height
          }
          topInset={topInset}
          enablePanDownToClose={!hasChanges}
          // Leaves horizontal drags to sliders and chip rows.
          activeOffsetY={[-10, 10]}
          keyboardBehavior={isFullHeight ? 'extend' : 'interactive'}
          keyboardBlurBehavior="restore"
          onClose={onClose}
          style={{marginHorizontal: Math.max(0, (width - MAX_SHEET_WIDTH) / 2)}}
          backgroundStyle={styles.background}
          handleIndicatorStyle={styles.handle}
        >
          {isFullHeight ? (
            <View style={[layoutStyles.fill, {paddingBottom: insets.bottom}]}>
              {header}
              {children}
            </View>
          ) : (
            <BottomSheetScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={{paddingBottom: insets.bottom}}
            >
              {header}
              {children}
            </BottomSheetScrollView>
          )}
        </BottomSheet>
        {isConfirmingDiscard && (
          <DiscardDialog
            onDiscard={onClose}
            onCancel={() => setIsConfirmingDiscard(false)}
          />
        )}
      </View>
    </Portal>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  backdrop: {backgroundColor: colors.backdrop},
  background: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.sheet,
  },
  handle: {width: 38, backgroundColor: colors.secondaryText},
}));
