import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useTheme } from 'react-native-paper';

import type { AirType } from '../../utils/scoring/summarizeAir';
import { AIR_TINTS } from '../theme/colors';
import { RADII, SPACING } from '../theme/layout';
import { AirArtwork } from './AirArtwork';

interface Props extends ViewProps {
  airType?: AirType;
}

/** The dark card at the top of a screen. Its text uses the `onHero` colours. */
export function HeroCard({ airType = 'dry', style, children }: Props): ReactNode {
  const backgroundColor = AIR_TINTS[airType][useTheme().dark ? 'dark' : 'light'];
  return (
    <View style={[styles.card, { backgroundColor }, style]}>
      <AirArtwork airType={airType} />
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
