import type { ReactNode } from 'react';

import { selectLocale, selectToday } from '../../actions/device/deviceSlice';
import { selectEnvironment, selectUnit } from '../../actions/settings/settingsSlice';
import { updateSettings } from '../../actions/settings/settingsThunks';
import { selectConditions } from '../../actions/weather/weatherSelectors';
import { selectIsWeatherLoading, selectSnapshot } from '../../actions/weather/weatherSlice';
import { refreshWeather } from '../../actions/weather/weatherThunks';
import { NoWeatherCard } from '../../components/weather/NoWeatherCard';
import { WeatherCard } from '../../components/weather/WeatherCard';
import { formatLastUpdated } from '../../utils/format/dates';
import { useAppDispatch, useAppSelector } from '../common/storeHooks';
import { useRunAction } from '../common/useRunAction';
import { WeatherAttribution } from '../common/WeatherAttribution';

export function WeatherSummary(): ReactNode {
  const dispatch = useAppDispatch();
  const runAction = useRunAction();
  const snapshot = useAppSelector(selectSnapshot);
  const conditions = useAppSelector(selectConditions);
  const isLoading = useAppSelector(selectIsWeatherLoading);
  const unit = useAppSelector(selectUnit);
  const environment = useAppSelector(selectEnvironment);
  const today = useAppSelector(selectToday);
  const locale = useAppSelector(selectLocale);
  if (!snapshot || !conditions) return <NoWeatherCard isLoading={isLoading} />;

  return (
    <WeatherCard
      locationName={snapshot.cityName ?? 'Current location'}
      lastUpdatedText={formatLastUpdated(snapshot.fetchedAt, today, locale)}
      conditions={conditions}
      unit={unit}
      environment={environment}
      isRefreshing={isLoading}
      attribution={<WeatherAttribution isOnHero />}
      onRefresh={() => dispatch(refreshWeather('user'))}
      onEnvironmentChange={(value) => runAction(updateSettings({ environment: value }))}
    />
  );
}
