import type { WeatherType } from '../../utils/scoring/summarizeConditions';

export const LIGHT_COLORS = {
  background: '#F7F3EA',
  surface: '#FFFDF8',
  text: '#1B2233',
  textMuted: '#5C6272',
  divider: '#E4DDCE',
  inputBorder: '#8D8A80',
  primary: '#1F3A68',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E6EBF3',
  accent: '#7D5A14',
  accentContainer: '#F4E7C5',
  gold: '#B8892F',
  positive: '#235C3A',
  positiveContainer: '#DDEFE1',
  info: '#1F5673',
  infoContainer: '#DCECF3',
  caution: '#8C4420',
  cautionContainer: '#F7E6D9',
  error: '#A62B22',
  onHero: '#F7F3EA',
  onHeroMuted: '#BCC8E0',
  onHeroAccent: '#E6C476',
  heroOutline: '#7F8FB0',
  hero: '#1B2F55',
  illustrationSun: '#EBCF8C',
  illustrationCloud: '#DCE4F0',
  backdrop: 'rgba(16, 20, 29, 0.4)',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  background: '#10141D',
  surface: '#1A202D',
  text: '#F0ECE2',
  textMuted: '#A3A9B8',
  divider: '#2C3446',
  inputBorder: '#737C92',
  primary: '#A9C4F5',
  onPrimary: '#10141D',
  primaryContainer: '#25324B',
  accent: '#E6C476',
  accentContainer: '#3A3118',
  gold: '#C9A552',
  positive: '#A5DDB7',
  positiveContainer: '#1C3826',
  info: '#A3D3EC',
  infoContainer: '#1B3442',
  caution: '#F2B794',
  cautionContainer: '#40291D',
  error: '#F4A9A2',
  hero: '#1E3257',
  illustrationSun: '#C9A552',
  illustrationCloud: '#3A4763',
  backdrop: 'rgba(0, 0, 0, 0.6)',
};

/** The weather card's background. Each keeps `onHeroMuted` text above 4.5:1 in both themes. */
export const WEATHER_TINTS: Record<WeatherType, { light: string; dark: string }> = {
  dry: { light: LIGHT_COLORS.hero, dark: DARK_COLORS.hero },
  mild: { light: '#2A2F5C', dark: '#2B305C' },
  damp: { light: '#143C47', dark: '#163E49' },
  cold: { light: '#2C4058', dark: '#2A3C53' },
};
