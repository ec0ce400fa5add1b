import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { configureFonts, type MD3Theme } from 'react-native-paper';

import { type Colors, DARK_COLORS, LIGHT_COLORS } from './colors';
import { TEXT_VARIANTS } from './typography';

export function getColors(isDark: boolean): Colors {
  return isDark ? DARK_COLORS : LIGHT_COLORS;
}

/**
 * Sets every Material colour, so that none of react-native-paper's defaults can show. PaperProvider
 * fills in the other fields. Importing MD3LightTheme would add the whole library to the bundle.
 */
export function createPaperTheme(isDark: boolean): Pick<MD3Theme, 'dark' | 'fonts' | 'colors'> {
  const colors = getColors(isDark);
  const inverseColors = getColors(!isDark);
  const { surface } = colors;
  return {
    dark: isDark,
    fonts: configureFonts({
      config: { fontFamily: TEXT_VARIANTS.body.fontFamily, fontWeight: '400', letterSpacing: 0 },
    }),
    colors: {
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: colors.primaryContainer,
      onPrimaryContainer: colors.primary,
      secondary: colors.primary,
      onSecondary: colors.onPrimary,
      secondaryContainer: colors.primaryContainer,
      onSecondaryContainer: colors.primary,
      tertiary: colors.accent,
      onTertiary: colors.onPrimary,
      tertiaryContainer: colors.accentContainer,
      onTertiaryContainer: colors.accent,
      error: colors.error,
      onError: colors.onPrimary,
      errorContainer: colors.cautionContainer,
      onErrorContainer: colors.error,
      background: colors.background,
      onBackground: colors.text,
      surface,
      onSurface: colors.text,
      surfaceVariant: colors.divider,
      onSurfaceVariant: colors.textMuted,
      surfaceDisabled: colors.divider,
      onSurfaceDisabled: colors.inputBorder,
      outline: colors.inputBorder,
      outlineVariant: colors.divider,
      inverseSurface: inverseColors.surface,
      inverseOnSurface: inverseColors.text,
      inversePrimary: inverseColors.accent,
      shadow: DARK_COLORS.background,
      scrim: DARK_COLORS.background,
      backdrop: colors.backdrop,
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}

export function createNavigationTheme(isDark: boolean): NavigationTheme {
  const colors = getColors(isDark);
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.divider,
      notification: colors.accent,
    },
  };
}
