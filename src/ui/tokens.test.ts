import { DARK_PALETTE, HIGH_CONTRAST_DARK_PALETTE, HIGH_CONTRAST_LIGHT_PALETTE, LIGHT_PALETTE } from './tokens';

/** WCAG 2 relative luminance of `#RRGGBB`. */
function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listColorPairs(palette) {
  const toneEntries = Object.entries(palette.tones);
  const texts = [
    ...['text', 'secondaryText', 'primary'].map((name) => [name, palette[name]]),
    ...toneEntries.map(([name, tone]) => [name, tone.text]),
  ];
  return [
    ...['page', 'card', 'raised'].flatMap((surface) =>
      texts.map(([name, color]) => [`${name} on ${surface}`, color, palette[surface]]),
    ),
    ...toneEntries.map(([name, tone]) => [`${name} on its fill`, tone.text, tone.fill]),
    ['onPrimary on primary', palette.onPrimary, palette.primary],
    ['onPrimaryContainer on primaryContainer', palette.onPrimaryContainer, palette.primaryContainer],
    ['focusRing on page', palette.focusRing, palette.page],
    ['the snackbar action', palette.primaryContainer, palette.text],
  ];
}

describe.each([
  ['light', LIGHT_PALETTE, 4.5],
  ['dark', DARK_PALETTE, 4.5],
  ['light high contrast', HIGH_CONTRAST_LIGHT_PALETTE, 7],
  ['dark high contrast', HIGH_CONTRAST_DARK_PALETTE, 7],
])('the %s palette', (_name, palette, minContrast) => {
  test(`has a contrast of at least ${minContrast}:1 in every colour pair`, () => {
    const failingPairs = listColorPairs(palette).filter(([, text, fill]) => getContrast(text, fill) < minContrast);

    expect(failingPairs).toEqual([]);
  });
});
