import {
  findDropIndex,
  getDragOffsets,
  moveItem,
} from '../../../models/groups/list-order';

const ROW_HEIGHTS = [60, 100, 60];

it.each([
  [0, 2, ['b', 'c', 'a']],
  [2, 1, ['a', 'c', 'b']],
  [1, 1, ['a', 'b', 'c']],
])('moves an item from index %d to %d', (fromIndex, toIndex, expected) => {
  expect(moveItem(['a', 'b', 'c'], fromIndex, toIndex)).toEqual(expected);
});

it.each([
  [-500, 0],
  [49, 0],
  [51, 1],
  [500, 2],
])(
  'drops the first row, dragged by %d, at index %d',
  (translationY, expected) => {
    expect(findDropIndex(ROW_HEIGHTS, {fromIndex: 0, translationY})).toBe(
      expected,
    );
  },
);

it("shifts a passed row by the dragged row's height", () => {
  expect(
    getDragOffsets(ROW_HEIGHTS, {fromIndex: 2, translationY: -70}),
  ).toEqual([0, 60, -70]);
});

it('keeps the dragged row within the list', () => {
  expect(
    getDragOffsets(ROW_HEIGHTS, {fromIndex: 0, translationY: 500}),
  ).toEqual([160, -60, -60]);
});
