import flatMap from 'lodash-es/flatMap';
import {useMemo, type ReactElement} from 'react';
import {List} from './List';
import {SectionHeader} from './SectionHeader';
import type {Section} from './sections';

interface SectionedListProps<Item> {
  /** Must be memoized: the list scrolls to its top whenever this changes. Empty sections are omitted. */
  sections: Section<Item>[];
  renderItem: (item: Item) => ReactElement;
  header?: ReactElement | null;
  emptyState: ReactElement;
}

export function SectionedList<Item extends object>({
  sections,
  renderItem,
  header,
  emptyState,
}: SectionedListProps<Item>): ReactElement {
  const rows = useMemo(
    () =>
      flatMap(sections, ({title, items}): (Item | string)[] =>
        title && items.length > 0 ? [title, ...items] : items,
      ),
    [sections],
  );

  return (
    <List
      scrollResetKey={sections}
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
    />
  );
}
