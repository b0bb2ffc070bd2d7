import {
  type ColorName,
  type Colors,
  DARK_COLORS,
  type FlatColorName,
  LIGHT_COLORS,
  resolveColor,
  type Tone,
} from './colors';

const TONES: Tone[] = ['good', 'caution', 'danger', 'unknown', 'info'];
const TEXT_ON_SURFACES: ColorName[] = [
  'text',
  'textSecondary',
  'action',
  'prediction',
  ...TONES,
];
const SURFACES: FlatColorName[] = [
  'card',
  'tile',
  'background',
  'mapBackground',
];
const FILLED_PAIRS: [FlatColorName, FlatColorName][] = [
  ['onHeader', 'header'],
  ['onHeaderSecondary', 'header'],
  ['accent', 'header'],
  ['compassNorth', 'header'],
  ['onAction', 'action'],
  ['onAvatar', 'avatar'],
  ['onSelected', 'selected'],
  ['onDangerFill', 'dangerFill'],
];

/** WCAG 2 relative luminance of `#RRGGBB`. */
const getLuminance = (color: string): number =>
  [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel =
      parseInt(color.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    const linear =
      channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return sum + weight * linear;
  }, 0);

const getContrastRatio = (first: string, second: string): number => {
  const luminances = [first, second].map(color => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
};

const findLowContrastPairs = (pairs: string[][], minRatio = 4.5) =>
  pairs.filter(
    ([first, second]) => !(getContrastRatio(first, second) >= minRatio),
  );

test('the contrast of black on white is 21', () => {
  expect(getContrastRatio('#000000', '#FFFFFF')).toBeCloseTo(21);
});

describe.each<[string, Colors]>([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('%s theme', (_name, colors) => {
  test('text is readable on every surface', () => {
    const pairs = TEXT_ON_SURFACES.flatMap(text =>
      SURFACES.map(surface => [resolveColor(colors, text), colors[surface]]),
    );
    expect(findLowContrastPairs(pairs)).toEqual([]);
  });

  test('text is readable on filled controls and the header', () => {
    const pairs = FILLED_PAIRS.map(pair => pair.map(name => colors[name]));
    expect(findLowContrastPairs(pairs)).toEqual([]);
  });

  test('status and body text are readable on each status tint', () => {
    const pairs = Object.values(colors.status).flatMap(
      ({foreground, background}) =>
        [foreground, colors.text, colors.textSecondary].map(text => [
          text,
          background,
        ]),
    );
    expect(findLowContrastPairs(pairs)).toEqual([]);
  });

  test('text is readable on the upper part of the gradient', () => {
    const pairs = [colors.onGradient, colors.onGradientSecondary].flatMap(
      text => colors.gradient.slice(0, 2).map(stop => [text, stop]),
    );
    expect(findLowContrastPairs(pairs)).toEqual([]);
  });

  test('chart lines and control outlines reach 3:1 on a card', () => {
    const pairs = [...colors.series, colors.outline].map(color => [
      color,
      colors.card,
    ]);
    expect(findLowContrastPairs(pairs, 3)).toEqual([]);
  });
});
