import {COLORS} from './theme';

// WCAG 2.2's relative luminance and contrast ratio.
const luminance = (hex: string) =>
  [0.2126, 0.7152, 0.0722].reduce((sum, weight, i) => {
    const code = parseInt(hex.slice(1 + 2 * i, 3 + 2 * i), 16) / 255;
    return (
      sum +
      weight *
        (code <= 0.04045 ? code / 12.92 : ((code + 0.055) / 1.055) ** 2.4)
    );
  }, 0);

const contrast = (...pair: string[]) => {
  const [darker, lighter] = pair.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
};

describe.each(Object.entries(COLORS))('the %s theme', (_, colors) => {
  test.each(['ink', 'muted', 'accent', 'pass', 'caution', 'fail'])(
    '%s text meets AA on each ground',
    token => {
      for (const ground of [colors.ground, colors.stripe, colors.pressed]) {
        expect(contrast(colors[token], ground)).toBeGreaterThanOrEqual(4.5);
      }
    },
  );

  test('buttons and the edges of fields meet AA', () => {
    expect(contrast(colors.onAccent, colors.accent)).toBeGreaterThanOrEqual(
      4.5,
    );
    expect(contrast(colors.outline, colors.stripe)).toBeGreaterThanOrEqual(3);
  });
});
