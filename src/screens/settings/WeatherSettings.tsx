import type { ReactNode } from 'react';

import { selectSettings } from '../../actions/settings/settingsSlice';
import { updateSettings } from '../../actions/settings/settingsThunks';
import { ListCard } from '../../components/base/ListCard';
import { ListRow } from '../../components/base/ListRow';
import { Section } from '../../components/base/Section';
import { SegmentedControl } from '../../components/inputs/SegmentedControl';
import { useAppNavigation } from '../common/navigation';
import { useAppSelector } from '../common/storeHooks';
import { useRunAction } from '../common/useRunAction';

const UNIT_OPTIONS = [
  { value: 'C', label: '°C' },
  { value: 'F', label: '°F' },
] as const;

export function WeatherSettings(): ReactNode {
  const navigation = useAppNavigation();
  const runAction = useRunAction();
  const { locationMode, manualCity, manualCountry, unit } = useAppSelector(selectSettings);
  const cityName = [manualCity, manualCountry].filter(Boolean).join(', ');
  return (
    <Section title="Weather">
      <ListCard>
        <ListRow
          icon="map-marker-outline"
          title="Location"
          description={locationMode === 'manual' ? `Manual city · ${cityName}` : 'Current location'}
          indicator="chevron"
          onPress={() => navigation.navigate('CitySearch')}
        />
        <ListRow
          icon="thermometer"
          title="Units"
          trailing={
            <SegmentedControl
              label="Units"
              options={UNIT_OPTIONS}
              value={unit}
              onChange={(value) => runAction(updateSettings({ unit: value }))}
            />
          }
        />
      </ListCard>
    </Section>
  );
}
