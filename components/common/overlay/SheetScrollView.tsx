import {
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import {useRef, type PropsWithChildren, type ReactElement} from 'react';
import {Keyboard, TextInput, View, type LayoutChangeEvent} from 'react-native';

/** The keyboard shrinks a tall sheet without scrolling it, so this centres the focused field. */
export function SheetScrollView({children}: PropsWithChildren): ReactElement {
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);

  function revealFocusedInput({
    nativeEvent: {layout},
  }: LayoutChangeEvent): void {
    if (Keyboard.isVisible() && contentRef.current) {
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        contentRef.current,
        (_left, top, _width, height) =>
          scrollViewRef.current?.scrollTo({
            y: Math.max(0, top - (layout.height - height) / 2),
          }),
      );
    }
  }

  return (
    <BottomSheetScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      onLayout={revealFocusedInput}
    >
      <View ref={contentRef} collapsable={false}>
        {children}
      </View>
    </BottomSheetScrollView>
  );
}
