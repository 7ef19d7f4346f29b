import {parseNumberCell} from '../../../../services/csv/import/number-cells';

describe('parseNumberCell', () => {
  it.each([
    [' 12.5 ', '.', 12.5],
    ['.65', '.', 0.65],
    ['-0', '.', 0],
    ['1.4E-3', '.', 0.0014],
    ['−3.5', '.', -3.5],
    ['6,500.25', '.', 6500.25],
    ['6 500', '.', 6500],
    ['80.5%', '.', 80.5],
    ['On', '.', 1],
    ['FALSE', '.', 0],
    ['-12,5', ',', -12.5],
    ['6.500', ',', 6500],
    ['6.500,25', ',', 6500.25],
  ])('reads "%s" with the separator "%s"', (cell, separator, expected) => {
    expect(parseNumberCell(cell, separator)).toBe(expected);
  });

  it.each(['', ' ', '-', 'NaN', 'Infinity', '∞', 'D4', '12,5', '1.2.3'])(
    'finds no number in "%s"',
    cell => {
      expect(parseNumberCell(cell, '.')).toBeNaN();
    },
  );
});
