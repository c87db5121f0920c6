import { colorsByScheme, toneColors } from './colors';

const MIN_TEXT_CONTRAST = 4.5;
const SURFACES = ['background', 'panel', 'control'];
const TEXT_COLORS = [
  'textPrimary',
  'textSecondary',
  'textTertiary',
  'positive',
  'negative',
  'warning',
  'selection',
];
const COLOR_PAIRS = [
  ...TEXT_COLORS.flatMap((text) => SURFACES.map((surface) => [text, surface])),
  ...Object.values(toneColors).flatMap(({ foreground, background }) => [
    [foreground, background],
    ['selection', background],
  ]),
  ...['textPrimary', 'negative', 'selection'].map((fill) => ['onPrimary', fill]),
];

function getLuminance(hex) {
  const [red, green, blue] = hex
    .match(/\w\w/g)
    .map((channel) => parseInt(channel, 16) / 255)
    .map((level) => (level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(first, second) {
  const luminances = [first, second].map((color) => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

test.each(Object.entries(colorsByScheme))('all %s text has a contrast of 4.5', (_, colors) => {
  const lowContrastPairs = COLOR_PAIRS.filter(
    ([text, surface]) => getContrast(colors[text], colors[surface]) < MIN_TEXT_CONTRAST,
  );

  expect(lowContrastPairs).toEqual([]);
});
