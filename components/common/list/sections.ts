import {groups} from 'd3-array';

export interface Section<Item> {
  title?: string;
  items: Item[];
}

/** Groups `items` by title, in the order in which the titles first occur. */
export function groupIntoSections<Item>(
  items: Item[],
  getTitle: (item: Item) => string,
): Required<Section<Item>>[] {
  return groups(items, getTitle).map(([title, sectionItems]) => ({
    title,
    items: sectionItems,
  }));
}
