import { darkColors, lightColors } from './tokens';

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const channel = parseInt(pair, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(first, second) {
  const [darker, lighter] = [luminance(first), luminance(second)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const tones = ['muted', 'accent', 'info', 'warning', 'danger'];
const inkOnGround = [
  ...['text', ...tones].flatMap((ink) => [
    [ink, 'surface'],
    [ink, 'background'],
  ]),
  ...tones.map((tone) => [tone, `${tone}Soft`]),
  ['onAccent', 'accent'],
  ['onHeroMuted', 'hero'],
];

test.each([
  ['light', lightColors],
  ['dark', darkColors],
])('all text in the %s theme meets WCAG AA', (_name, colors) => {
  expect(
    inkOnGround.filter(([ink, ground]) => contrast(colors[ink], colors[ground]) < 4.5),
  ).toEqual([]);
});
