import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { HeroCard } from '../artwork/HeroCard';
import { AppText } from '../base/AppText';
import { Icon } from '../base/Icon';
import { SPACING } from '../theme/layout';
import { useColors } from '../theme/useColors';

export function NoWeatherCard({ isLoading }: { isLoading: boolean }): ReactNode {
  const colors = useColors();
  return (
    <HeroCard style={styles.card}>
      {isLoading ? (
        <ActivityIndicator color={colors.onHeroAccent} />
      ) : (
        <Icon name="weather-cloudy-clock" size={28} color="onHeroAccent" />
      )}
      <AppText variant="headline" color="onHero">
        {isLoading ? 'Checking the air…' : 'No weather yet'}
      </AppText>
      <AppText color="onHeroMuted">Scores appear as soon as the first reading arrives.</AppText>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  // The height of WeatherCard, so that the list does not shift when the weather arrives.
  card: { minHeight: 210, alignItems: 'flex-start', justifyContent: 'center', gap: SPACING.sm },
});
