import {
  type ColorName,
  DARK_COLORS,
  LIGHT_COLORS,
  WEATHER_TINTS,
} from '../../../src/components/theme/colors';
import { computeContrastRatio } from './computeContrastRatio';

const BODY_TEXT_NAMES: ColorName[] = [
  'text',
  'textMuted',
  'primary',
  'accent',
  'positive',
  'info',
  'caution',
  'error',
];
const HERO_TEXT_NAMES: ColorName[] = ['onHero', 'onHeroMuted', 'onHeroAccent'];

const TEXT_NAMES_BY_BACKGROUND: Partial<Record<ColorName, ColorName[]>> = {
  background: BODY_TEXT_NAMES,
  surface: BODY_TEXT_NAMES,
  primary: ['onPrimary'],
  primaryContainer: ['primary', 'text', 'textMuted'],
  accentContainer: ['accent', 'text'],
  positiveContainer: ['positive'],
  infoContainer: ['info'],
  cautionContainer: ['caution', 'error', 'text'],
  hero: HERO_TEXT_NAMES,
};

const TEXT_PAIRS = Object.entries(TEXT_NAMES_BY_BACKGROUND).flatMap(([backgroundName, textNames]) =>
  textNames.map((textName) => [textName, backgroundName]),
);

const TINT_PAIRS = Object.keys(WEATHER_TINTS).flatMap((weatherType) =>
  HERO_TEXT_NAMES.map((textName) => [textName, weatherType]),
);

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
] as const)('%s colors', (scheme, colors) => {
  it.each(TEXT_PAIRS)('%s reaches 4.5:1 on %s', (textName, backgroundName) => {
    const ratio = computeContrastRatio(colors[textName], colors[backgroundName]);

    expect(ratio).toBeGreaterThanOrEqual(4.5);
  });

  it.each(TINT_PAIRS)('%s reaches 4.5:1 on the %s air tint', (textName, weatherType) => {
    const ratio = computeContrastRatio(colors[textName], WEATHER_TINTS[weatherType][scheme]);

    expect(ratio).toBeGreaterThanOrEqual(4.5);
  });
});
