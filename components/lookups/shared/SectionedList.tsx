import {FlashList, type FlashListRef} from '@shopify/flash-list';
import flatMap from 'lodash-es/flatMap';
import {useEffect, useMemo, useRef, type ReactElement} from 'react';
import {Keyboard} from 'react-native';
import {SectionHeader} from '../../common/SectionHeader';
import type {Section} from './sections';

interface SectionedListProps<Item> {
  /** Must be memoized: the list scrolls to its top whenever this changes. Empty sections are omitted. */
  sections: Section<Item>[];
  renderItem: (item: Item) => ReactElement;
  header?: ReactElement | null;
  emptyState: ReactElement;
}

/** Anchoring a visible row would scroll the best match of a new search out of view. */
const NO_SCROLL_ANCHORING = {disabled: true};

export function SectionedList<Item extends object>({
  sections,
  renderItem,
  header,
  emptyState,
}: SectionedListProps<Item>): ReactElement {
  const listRef = useRef<FlashListRef<Item | string>>(null);
  const rows = useMemo(
    () =>
      flatMap(sections, ({title, items}): (Item | string)[] =>
        title && items.length > 0 ? [title, ...items] : items,
      ),
    [sections],
  );

  useEffect(() => {
    listRef.current?.scrollToTop({animated: false});
  }, [sections]);

  return (
    <FlashList
      ref={listRef}
      data={rows}
      getItemType={row => typeof row}
      renderItem={({item: row}) =>
        typeof row === 'string' ? (
          <SectionHeader title={row} />
        ) : (
          renderItem(row)
        )
      }
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      onScrollBeginDrag={() => Keyboard.dismiss()}
      keyboardShouldPersistTaps="handled"
    />
  );
}
