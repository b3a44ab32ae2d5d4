import { getContrast } from 'color2k';

import { DARK_THEME, LIGHT_THEME } from './theme';

const TEXT_COLORS = ['text', 'secondaryText', 'primary', 'success', 'warning', 'error'];

describe.each([
  ['light', LIGHT_THEME],
  ['dark', DARK_THEME],
])('the %s theme', (_name, { colors, getTint }) => {
  test.each(TEXT_COLORS)('%s has 4.5:1 contrast on every background and its own tint', (name) => {
    const color = colors[name];
    const backgrounds = [colors.background, colors.surface, colors.surfaceVariant, getTint(color)];

    const ratios = backgrounds.map((background) => getContrast(color, background));

    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
  });
});
