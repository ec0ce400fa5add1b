import type { ReactNode } from 'react';

import { selectSnapshot, selectWeatherFailure } from '../../actions/weather/weatherSlice';
import { refreshWeather } from '../../actions/weather/weatherThunks';
import { Banner } from '../../components/feedback/Banner';
import { useAppNavigation } from './navigation';
import { useAppDispatch, useAppSelector } from './storeHooks';

export function WeatherBanner(): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const failure = useAppSelector(selectWeatherFailure);
  const hasCache = useAppSelector((state) => selectSnapshot(state) !== undefined);
  if (!failure) return null;

  if (failure === 'locationUnavailable') {
    return (
      <Banner
        icon="map-marker-off-outline"
        message="Can’t get your location."
        action={{ label: 'Enter city', onPress: () => navigation.navigate('CitySearch') }}
      />
    );
  }

  const cause = failure === 'offline' ? 'You’re offline.' : 'Couldn’t get the weather.';
  return (
    <Banner
      icon="cloud-off-outline"
      message={hasCache ? `${cause} Showing saved weather.` : cause}
      action={{ label: 'Retry', onPress: () => dispatch(refreshWeather('user')) }}
    />
  );
}
