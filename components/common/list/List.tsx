import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import {useEffect, useRef, type ReactElement} from 'react';
import {Keyboard} from 'react-native';

/** By default FlashList follows its first visible row, which hides a row or header that appears above it. */
const NO_SCROLL_ANCHORING = {disabled: true};

export interface ListProps<Item> extends FlashListProps<Item> {
  /** The list scrolls to its top whenever this value changes. */
  scrollResetKey?: unknown;
}

/**
 * A `FlashList` with the app's scroll and keyboard behaviour.
 * Do not derive `data` from `useDeferredValue`: FlashList updates its row indexes during render,
 * so an interrupted render leaves them beyond the end of the current data.
 */
export function List<Item>({
  scrollResetKey,
  ...listProps
}: ListProps<Item>): ReactElement {
  const listRef = useRef<FlashListRef<Item>>(null);

  useEffect(() => {
    if (scrollResetKey !== undefined) {
      listRef.current?.scrollToTop({animated: false});
    }
  }, [scrollResetKey]);

  return (
    <FlashList
      ref={listRef}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={() => Keyboard.dismiss()}
      {...listProps}
    />
  );
}
