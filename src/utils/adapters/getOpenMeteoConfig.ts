import type { OpenMeteoConfig } from './createOpenMeteoSource';

/** Selects the customer hosts when `apiKey` is set. The free hosts are for non-commercial use. */
export function getOpenMeteoConfig(apiKey: string | undefined): OpenMeteoConfig {
  if (!apiKey) {
    return {
      forecastUrl: 'https://api.open-meteo.com/v1/forecast',
      geocodingUrl: 'https://geocoding-api.open-meteo.com/v1/search',
    };
  }
  return {
    forecastUrl: 'https://customer-api.open-meteo.com/v1/forecast',
    geocodingUrl: 'https://customer-geocoding-api.open-meteo.com/v1/search',
    apiKey,
  };
}
