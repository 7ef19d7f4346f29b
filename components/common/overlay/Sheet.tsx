import BottomSheet from '@gorhom/bottom-sheet';
import {Portal} from '@gorhom/portal';
import X from 'lucide-react-native/icons/x';
import {
  useId,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';
import {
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
import {
  DOCKED_SHEET_WIDTH,
  HEADER_HEIGHT,
  layoutStyles,
} from '../../../stylesheets/layout';
import {createThemedStyles} from '../../../stylesheets/theme-context';
import {IconButton} from '../IconButton';
import {useWindowLayout} from '../use-window-layout';
import {DiscardDialog} from './DiscardDialog';
import {SheetBackground, SheetHandle} from './SheetChrome';
import {SheetHeader, type SheetHeaderProps} from './SheetHeader';
import {SheetScrollView} from './SheetScrollView';
import {useModalOverlay} from './use-modal-overlay';

const MAX_SHEET_WIDTH = 600;
const FULL_HEIGHT_SNAP_POINTS = ['100%'];

interface SheetProps extends SheetHeaderProps {
  /** Called once the user has dismissed the sheet. The owner then unmounts it. */
  onClose: () => void;
  /** Asks before a dismissal. */
  hasChanges?: boolean;
  /** For content that has its own sheet list. Otherwise the sheet fits its content and scrolls it. */
  isFullHeight?: boolean;
  /**
   * For a live preview: limits the sheet to this share of the window and leaves the rest undimmed.
   * In landscape the sheet docks at the right edge instead.
   */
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
  accessory,
  children,
  ...headerProps
}: SheetProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {width, height} = useWindowDimensions();
  const {isLandscape} = useWindowLayout();
  const sheetRef = useRef<BottomSheet>(null);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  // The portal host renders its children as an array without keys of its own.
  const portalKey = useId();

  // The index runs from -1 (closed) to 0 (open).
  const animatedIndex = useSharedValue(-1);
  const backdropStyle = useAnimatedStyle(() => ({
    opacity: animatedIndex.get() + 1,
  }));

  function requestClose(): void {
    Keyboard.dismiss();
    if (hasChanges) {
      setIsConfirmingDiscard(true);
    } else {
      sheetRef.current?.close();
    }
  }

  useModalOverlay(requestClose);

  const isPreview = maxHeightFraction !== undefined;
  const margins =
    isPreview && isLandscape
      ? {
          marginLeft: width - DOCKED_SHEET_WIDTH - insets.right,
          marginRight: insets.right,
        }
      : {marginHorizontal: Math.max(0, (width - MAX_SHEET_WIDTH) / 2)};

  const content = (
    <View
      style={[
        isFullHeight && layoutStyles.fill,
        {paddingBottom: insets.bottom},
      ]}
    >
      <SheetHeader
        {...headerProps}
        accessory={
          <>
            {accessory}
            {isPreview && (
              <IconButton
                icon={X}
                label={t('common.actions.close')}
                color="secondaryText"
                onPress={requestClose}
              />
            )}
          </>
        }
      />
      {children}
    </View>
  );

  return (
    <Portal>
      <View
        key={portalKey}
        accessibilityViewIsModal
        onAccessibilityEscape={requestClose}
        style={StyleSheet.absoluteFill}
      >
        {!isPreview && (
          <Pressable
            role="button"
            aria-label={t('common.actions.close')}
            onPress={requestClose}
            style={StyleSheet.absoluteFill}
          >
            <Animated.View style={[styles.backdrop, backdropStyle]} />
          </Pressable>
        )}
        <BottomSheet
          ref={sheetRef}
          accessible={false}
          accessibilityRole="none"
          animatedIndex={animatedIndex}
          enableDynamicSizing={!isFullHeight}
          snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
          maxDynamicContentSize={
            isPreview && !isLandscape ? maxHeightFraction * height : undefined
          }
          topInset={insets.top + HEADER_HEIGHT}
          enablePanDownToClose={!hasChanges}
          // Leaves horizontal drags to sliders and chip rows.
          activeOffsetY={[-10, 10]}
          keyboardBehavior={isFullHeight ? 'extend' : 'interactive'}
          keyboardBlurBehavior="restore"
          onClose={onClose}
          style={margins}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
        >
          {isFullHeight ? (
            content
          ) : (
            <SheetScrollView>{content}</SheetScrollView>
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
  backdrop: {flex: 1, backgroundColor: colors.backdrop},
}));
