import {TONE_COLORS} from '../../components/common/tones';
import {parseHexBytes} from '../../models/hex';
import {DARK_THEME, LIGHT_THEME} from '../../stylesheets/themes';

const TEXT_COLOR_NAMES = [
  'text',
  'secondaryText',
  'accent',
  'danger',
  'warning',
  'success',
];
const PAGE_COLOR_NAMES = ['background', 'sheet', 'surface', 'raisedSurface'];

const TEXT_PAIRS = [
  ...TEXT_COLOR_NAMES.flatMap(textName =>
    PAGE_COLOR_NAMES.map(fillName => [textName, fillName]),
  ),
  ...Object.values(TONE_COLORS).map(({content, fill}) => [content, fill]),
  ['onAccent', 'accent'],
  ['onBrand', 'brand'],
  ['onBrandInactive', 'brand'],
  ['onDangerFill', 'dangerFill'],
];

/** Relative luminance and contrast ratio as WCAG 2 defines them. */
function calculateLuminance(color) {
  const [red, green, blue] = parseHexBytes(color.slice(1))
    .map(byte => byte / 255)
    .map(level =>
      level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...colors) {
  const luminances = colors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([DARK_THEME, LIGHT_THEME])(
  'the $name theme',
  ({colors, seriesColors}) => {
    it.each(TEXT_PAIRS)(
      'gives %s on %s a contrast of 4.5',
      (textName, fillName) => {
        expect(
          calculateContrast(colors[textName], colors[fillName]),
        ).toBeGreaterThanOrEqual(4.5);
      },
    );

    it.each(seriesColors)(
      'gives the series colour %s, which labels its axis, a contrast of 4.5',
      color => {
        expect(
          calculateContrast(color, colors.background),
        ).toBeGreaterThanOrEqual(4.5);
      },
    );
  },
);
