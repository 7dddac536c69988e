import {palettes, scenery} from '../../src/config/tokens';

// The sky's colour at the very top of the screen, its darkest.
const TOP_OF_SKY = '#A1D0FC';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map(start => parseInt(hex.slice(start, start + 2), 16) / 255)
    .map(part =>
      part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(pair) {
  const levels = pair.map(color => luminance(color) + 0.05);
  return Math.max(...levels) / Math.min(...levels);
}

test.each([
  ['light', [TOP_OF_SKY, ...Object.values(scenery.street)]],
  ['dark', []],
])('%s text has a contrast of 4.5 on every ground', (scheme, backdrop) => {
  const {colors, tones, members} = palettes[scheme];
  const hues = [...Object.values(tones), ...members];
  const inks = [colors.text, colors.muted, ...hues.map(hue => hue.text)];
  const grounds = [
    colors.page,
    colors.card,
    ...backdrop,
    ...hues.flatMap(hue => [hue.tint, hue.wash]),
  ];
  const pairs = [
    ...inks.flatMap(ink => grounds.map(ground => [ink, ground])),
    ...hues.map(hue => [colors.onFill, hue.fill]),
    [colors.placeholder, colors.card],
  ];
  expect(pairs.filter(pair => contrast(pair) < 4.5)).toEqual([]);
});
