import { colord } from 'colord';
import * as fc from 'fast-check';

import { adjustInkContrast } from '../../../src/components/theme/adjustInkContrast';
import { DARK_COLORS, LIGHT_COLORS } from '../../../src/components/theme/colors';
import { computeContrastRatio } from './computeContrastRatio';

const OPTIONS = { seed: 20270615, numRuns: 3000, examples: [['#000000'], ['#FFFFFF']] };

const hexColorArbitrary = fc
  .noBias(fc.nat(0xffffff))
  .map((value) => `#${value.toString(16).padStart(6, '0').toUpperCase()}`);

describe('adjustInkContrast', () => {
  it.each([
    ['light', 'background', LIGHT_COLORS],
    ['light', 'surface', LIGHT_COLORS],
    ['dark', 'background', DARK_COLORS],
    ['dark', 'surface', DARK_COLORS],
  ] as const)('raises any color to 3:1 on the %s %s', (_, colorName, colors) => {
    const property = fc.property(hexColorArbitrary, (inkColor) => {
      const adjustedColor = adjustInkContrast(inkColor, colors.background);

      expect(computeContrastRatio(adjustedColor, colors[colorName])).toBeGreaterThanOrEqual(3);
    });

    fc.assert(property, OPTIONS);
  });

  it('keeps a color that already has enough contrast', () => {
    expect(adjustInkContrast('#2C4A94', LIGHT_COLORS.background).toUpperCase()).toBe('#2C4A94');
  });

  it.each([
    ['#FFFF00', LIGHT_COLORS.background, 60],
    ['#000080', DARK_COLORS.background, 240],
  ])('keeps the hue of %s on %s', (inkColor, backgroundColor, expected) => {
    expect(colord(adjustInkContrast(inkColor, backgroundColor)).hue()).toBe(expected);
  });
});
