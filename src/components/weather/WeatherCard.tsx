import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, TouchableOpacity } from 'react-native';

import type { Environment, TemperatureUnit } from '../../utils/domain/settings';
import type { Conditions } from '../../utils/domain/weather';
import { summarizeConditions } from '../../utils/scoring/summarizeConditions';
import { HeroCard } from '../artwork/HeroCard';
import { AppText } from '../base/AppText';
import { Icon } from '../base/Icon';
import { Column, Row } from '../base/Stack';
import { SegmentedControl } from '../inputs/SegmentedControl';
import { MIN_TOUCH_SIZE, SPACING } from '../theme/layout';
import { useColors } from '../theme/useColors';
import { useFontScale } from '../theme/useFontScale';
import { useIsCompact } from '../theme/useIsCompact';
import { WeatherReadings } from './WeatherReadings';

interface Props {
  locationName: string;
  lastUpdatedText: string;
  conditions: Conditions;
  unit: TemperatureUnit;
  environment: Environment;
  isRefreshing: boolean;
  attribution: ReactNode;
  onRefresh: () => void;
  onEnvironmentChange: (environment: Environment) => void;
}

const ENVIRONMENT_OPTIONS = [
  { value: 'outside', label: 'Outside' },
  { value: 'indoors', label: 'Indoors' },
] as const;

export function WeatherCard(props: Props): ReactNode {
  const colors = useColors();
  const isCompact = useIsCompact();
  const fontScale = useFontScale();
  const { weatherType, headline } = summarizeConditions(props.conditions);
  return (
    <HeroCard weatherType={weatherType} style={styles.card}>
      <Row gap="xs">
        <Icon name="map-marker-outline" size={15} color="onHeroMuted" />
        <AppText
          variant="caption"
          color="onHeroMuted"
          numberOfLines={2}
          style={styles.locationName}
        >
          {props.locationName}
        </AppText>
        <TouchableOpacity
          accessibilityRole="button"
          aria-label={`${props.lastUpdatedText}. Refresh weather`}
          aria-busy={props.isRefreshing}
          onPress={props.onRefresh}
          style={styles.refreshButton}
        >
          <AppText variant="small" color="onHeroMuted" style={styles.lastUpdated}>
            {props.lastUpdatedText}
          </AppText>
          <Column style={styles.refreshIcon}>
            {props.isRefreshing ? (
              <ActivityIndicator color={colors.onHeroMuted} style={styles.spinner} />
            ) : (
              <Icon name="refresh" size={16} color="onHeroMuted" />
            )}
          </Column>
        </TouchableOpacity>
      </Row>
      <AppText
        variant={isCompact ? 'headlineSmall' : 'headline'}
        color="onHero"

        style={styles.headline}
      >
        {headline}
      </AppText>
      <WeatherReadings
        conditions={props.conditions}
        unit={props.unit}
        isEstimate={props.environment === 'indoors'}
      />
      <Row style={styles.footer}>
        <Column style={{ flexGrow: 1, flexBasis: 100 * fontScale }}>{props.attribution}</Column>
        <SegmentedControl
          isOnHero
          label="Where you write"
          options={ENVIRONMENT_OPTIONS}
          value={props.environment}
          onChange={props.onEnvironmentChange}
        />
      </Row>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  // The touch targets in the first and last rows supply most of the vertical padding.
  card: { paddingVertical: SPACING.xs, paddingHorizontal: SPACING.lg },
  footer: { flexWrap: 'wrap' },
  locationName: { maxWidth: '42%', marginRight: 'auto' },
  refreshButton: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: MIN_TOUCH_SIZE,
  },
  lastUpdated: { flexShrink: 1, textAlign: 'right' },
  refreshIcon: { width: 16, alignItems: 'center' },
  spinner: { transform: [{ scale: 0.7 }] },
  headline: { marginBottom: SPACING.sm },
});
