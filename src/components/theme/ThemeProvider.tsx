import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { type PropsWithChildren, type ReactNode, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { ReduceMotionProvider } from './ReduceMotionProvider';
import { createPaperTheme } from './themes';
import { FONT_FILES } from './typography';

/** Renders `children` once the fonts have loaded or failed, so that no text changes typeface. */
export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const isDark = useColorScheme() === 'dark';
  const theme = useMemo(() => createPaperTheme(isDark), [isDark]);
  const [hasFonts, fontError] = useFonts(FONT_FILES);

  return (
    <PaperProvider theme={theme}>
      <StatusBar style="auto" />
      <ReduceMotionProvider>{(hasFonts || fontError !== null) && children}</ReduceMotionProvider>
    </PaperProvider>
  );
}
