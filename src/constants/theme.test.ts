import { darkTheme, lightTheme } from './theme';

const MIN_TEXT_CONTRAST = 4.5;
const TEXT_COLORS = [
  'text',
  'textMuted',
  'accent',
  'price',
  'success',
  'warning',
  'danger',
] as const;
const BACKGROUNDS = ['background', 'surface', 'surfaceRaised'] as const;

/** WCAG 2 relative luminance of a #RRGGBB colour. */
function getLuminance(color: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(color.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return (
      sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

function getContrast(foreground: string, background: string): number {
  const luminances = [getLuminance(foreground), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('the %s theme', (_name, { colors, tones }) => {
  test.each(TEXT_COLORS)('%s is readable on every background', (color) => {
    const contrasts = BACKGROUNDS.map((background) =>
      getContrast(colors[color], colors[background]),
    );

    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each(Object.entries(tones))(
    'the %s tone is readable',
    (_tone, { foreground, background }) => {
      expect(getContrast(foreground, background)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );

  test.each(['accentFill', 'accentDeep', 'dangerFill'] as const)(
    'onFill is readable on %s',
    (fill) => {
      expect(getContrast(colors.onFill, colors[fill])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );
});
