import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { TemperatureUnit } from '../../utils/domain/settings';
import type { Conditions } from '../../utils/domain/weather';
import { formatHumidity, formatTemperature } from '../../utils/format/measurements';
import { AppText } from '../base/AppText';
import { Column, Row } from '../base/Stack';
import { useIsCompact } from '../theme/useIsCompact';

interface Props {
  conditions: Conditions;
  unit: TemperatureUnit;
  isEstimate: boolean;
}

export function WeatherReadings({ conditions, unit, isEstimate }: Props): ReactNode {
  const isCompact = useIsCompact();
  const readings = [
    {
      label: isEstimate ? 'Est. room' : 'Temperature',
      value: formatTemperature(conditions.tempC, unit),
    },
    { label: isEstimate ? 'Est. humidity' : 'Humidity', value: formatHumidity(conditions.rhPct) },
    {
      label: isEstimate ? 'Est. dew point' : 'Dew point',
      value: formatTemperature(conditions.dewPointC, unit),
    },
  ];
  return (
    <Row gap="sm" style={styles.readings}>
      {readings.map(({ label, value }) => (
        <Column key={label} accessible aria-label={`${label} ${value}`} style={styles.reading}>
          <AppText variant={isCompact ? 'headline' : 'figure'} color="onHero">
            {value}
          </AppText>
          <AppText variant="caption" color="onHeroMuted">
            {label}
          </AppText>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  readings: { flexWrap: 'wrap' },
  reading: { flexGrow: 1, minWidth: '26%' },
});
