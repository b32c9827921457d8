import { THEMES, TONE_COLORS } from '../theme';

const MIN_CONTRAST_RATIO = 4.5;

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(hexChannel => {
    const channel = parseInt(hexChannel, 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_PAIRS = [
  ...['page', 'grouped', 'card', 'floating'].flatMap(background =>
    ['text', 'textSecondary', 'accent', 'redText'].map(foreground => [
      foreground,
      background,
    ])
  ),
  ...Object.values(TONE_COLORS).flatMap(({ foreground, background }) => [
    [foreground, background],
    ['text', background],
    ['accent', background],
  ]),
  ['white', 'accentFill'],
  ['white', 'red'],
  ['ink', 'amber'],
];

test.each(['light', 'dark'])(
  'all %s text has a contrast of at least 4.5:1',
  scheme => {
    const { colors } = THEMES[scheme];
    const failingPairs = TEXT_PAIRS.filter(
      ([foreground, background]) =>
        getContrastRatio(colors[foreground], colors[background]) <
        MIN_CONTRAST_RATIO
    );
    expect(failingPairs).toEqual([]);
  }
);
