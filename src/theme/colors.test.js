import { processColor } from 'react-native';

import { SPORT_COLORS } from '@courtfolk/functions/domain';

import { AVATAR_COLORS, DARK_COLORS, LIGHT_COLORS, TONES } from './colors';

const MIN_CONTRAST_RATIO = 4.5;

/** Returns `[alpha, red, green, blue]`, each from 0 to 1. */
function parseColor(color) {
  const [argb] = Uint32Array.of(processColor(color));
  return [3, 2, 1, 0].map(byteIndex => (Math.floor(argb / 256 ** byteIndex) % 256) / 255);
}

/** Returns the WCAG relative luminance of `layers`, which are colours from bottom to top. */
function getLuminance(layers) {
  const [red, green, blue] = layers
    .map(parseColor)
    .reduce(
      (backdropChannels, [alpha, ...channels]) =>
        channels.map((channel, index) => alpha * channel + (1 - alpha) * backdropChannels[index]),
      [0, 0, 0],
    )
    .map(channel => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(textColor, ...backgroundLayers) {
  const luminances = [getLuminance(backgroundLayers), getLuminance([...backgroundLayers, textColor])];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each([
  ['#000000', 21],
  ['#777777', 4.48],
])('getContrastRatio of %s on white is %d', (textColor, expectedRatio) => {
  expect(getContrastRatio(textColor, '#FFFFFF')).toBeCloseTo(expectedRatio);
});

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s theme', (themeName, colors) => {
  function isContrastTooLow({ foreground, background }) {
    return getContrastRatio(colors[foreground], colors[background]) < MIN_CONTRAST_RATIO;
  }

  test('has a contrast ratio of at least 4.5 for each text colour on each surface', () => {
    const pairs = ['text', 'textMuted', 'primaryText', 'success', 'warning', 'error', 'info'].flatMap(
      foreground => ['background', 'surface', 'surfaceMuted'].map(background => ({ foreground, background })),
    );

    expect(pairs.filter(isContrastTooLow)).toEqual([]);
  });

  test('has a contrast ratio of at least 4.5 for each tone', () => {
    expect(Object.values(TONES).filter(isContrastTooLow)).toEqual([]);
  });
});

describe.each(Object.entries(SPORT_COLORS))('the %s background', (sport, { background }) => {
  test('has a contrast ratio of at least 4.5 with muted text', () => {
    const ratio = getContrastRatio(LIGHT_COLORS.onSportMuted, background);

    expect(ratio).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });

  test('has a contrast ratio of at least 4.5 with the label of a button', () => {
    const ratio = getContrastRatio(LIGHT_COLORS.onSport, background, LIGHT_COLORS.sportControl);

    expect(ratio).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });
});

test('initials have a contrast ratio of at least 4.5 on each avatar colour', () => {
  const ratios = AVATAR_COLORS.map(color => getContrastRatio(LIGHT_COLORS.onPrimary, color));

  expect(Math.min(...ratios)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
});
