import { darkPalette, lightPalette } from './palette';

/** WCAG's relative luminance of a #rrggbb colour. */
function luminance(colour: string) {
  const [red, green, blue] = colour.match(/\w\w/g)!.map(hex => {
    const part = parseInt(hex, 16) / 255;
    return part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(pair: string[]) {
  const [darker, lighter] = pair.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

test.each([
  ['light', lightPalette],
  ['dark', darkPalette],
])('%s text keeps a contrast of 4.5, and field edges of 3', (_name, palette) => {
  const tones = Object.values(palette.tones);
  const inks = [palette.ink, palette.muted, palette.accent, ...tones.map(tone => tone.ink)];
  const pairs = [
    ...inks.flatMap(ink => [palette.page, palette.card].map(ground => [ink, ground])),
    ...tones.map(tone => [tone.ink, tone.fill]),
    ...tones.map(tone => [palette.onSolid, tone.solid]),
    [palette.onBandMuted, palette.band],
    [palette.tones.neutral.ink, palette.well],
  ];

  expect(pairs.filter(pair => contrast(pair) < 4.5)).toEqual([]);
  expect(contrast([palette.fieldEdge, palette.card])).toBeGreaterThanOrEqual(3);
});
