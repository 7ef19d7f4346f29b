import {useBottomSheetScrollableCreator} from '@gorhom/bottom-sheet';
import {FlashList, type FlashListProps} from '@shopify/flash-list';
import type {ReactElement} from 'react';

/** A `FlashList` that scrolls inside a full-height sheet. */
export function SheetList<Item>(props: FlashListProps<Item>): ReactElement {
  const renderScrollComponent = useBottomSheetScrollableCreator();
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{disabled: true}}
      renderScrollComponent={renderScrollComponent}
      {...props}
    />
  );
}
