import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useTheme } from 'react-native-paper';

import type { WeatherType } from '../../utils/scoring/summarizeConditions';
import { WEATHER_TINTS } from '../theme/colors';
import { RADII, SPACING } from '../theme/layout';
import { WeatherArtwork } from './WeatherArtwork';

interface Props extends ViewProps {
  weatherType?: WeatherType;
}

/** The dark card at the top of a screen. Its text uses the `onHero` colours. */
export function HeroCard({ weatherType = 'dry', style, children }: Props): ReactNode {
  const backgroundColor = WEATHER_TINTS[weatherType][useTheme().dark ? 'dark' : 'light'];
  return (
    <View style={[styles.card, { backgroundColor }, style]}>
      <WeatherArtwork weatherType={weatherType} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: RADII.card,
    overflow: 'hidden',
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.lg,
  },
});
