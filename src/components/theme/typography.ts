import type { TextStyle } from 'react-native';

export const FONT_FILES = {
  Fraunces_400Regular: require('../../../assets/fonts/Fraunces_400Regular.ttf'),
  Fraunces_600SemiBold: require('../../../assets/fonts/Fraunces_600SemiBold.ttf'),
  Figtree_400Regular: require('../../../assets/fonts/Figtree_400Regular.ttf'),
  Figtree_600SemiBold: require('../../../assets/fonts/Figtree_600SemiBold.ttf'),
};

export const MAX_FONT_SCALE = 2;

function createTextStyle(
  fontFamily: keyof typeof FONT_FILES,
  fontSize: number,
  lineHeight: number,
): TextStyle {
  return { fontFamily, fontSize, lineHeight };
}

export const TEXT_VARIANTS = {
  display: createTextStyle('Fraunces_600SemiBold', 32, 40),
  title: createTextStyle('Fraunces_600SemiBold', 22, 28),
  subtitle: createTextStyle('Fraunces_600SemiBold', 17, 22),
  headline: createTextStyle('Fraunces_400Regular', 22, 27),
  headlineSmall: createTextStyle('Fraunces_400Regular', 17, 22),
  figure: createTextStyle('Fraunces_400Regular', 28, 34),
  figureLarge: createTextStyle('Fraunces_400Regular', 40, 48),
  bodyLarge: createTextStyle('Figtree_400Regular', 16, 22),
  button: createTextStyle('Figtree_600SemiBold', 16, 22),
  body: createTextStyle('Figtree_400Regular', 15, 21),
  bodyStrong: createTextStyle('Figtree_600SemiBold', 15, 21),
  caption: createTextStyle('Figtree_400Regular', 13, 18),
  captionStrong: createTextStyle('Figtree_600SemiBold', 13, 18),
  small: createTextStyle('Figtree_400Regular', 12, 16),
  smallStrong: createTextStyle('Figtree_600SemiBold', 12, 16),
  overline: {
    ...createTextStyle('Figtree_600SemiBold', 12, 16),
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

/**
 * Has no lineHeight, which shifts the text of a single-line input on iOS, and no outline, because
 * the enclosing field shows the focus.
 */
export const INPUT_TEXT_STYLE: TextStyle = {
  fontFamily: TEXT_VARIANTS.bodyLarge.fontFamily,
  fontSize: TEXT_VARIANTS.bodyLarge.fontSize,
  padding: 0,
  outlineStyle: 'solid',
  outlineWidth: 0,
};
