import { getOpenMeteoConfig } from '../../../src/utils/adapters/getOpenMeteoConfig';

describe('getOpenMeteoConfig', () => {
  it.each([undefined, ''])('selects the free hosts when apiKey is %p', (apiKey) => {
    expect(getOpenMeteoConfig(apiKey)).toEqual({
      forecastUrl: 'https://api.open-meteo.com/v1/forecast',
      geocodingUrl: 'https://geocoding-api.open-meteo.com/v1/search',
    });
  });

  it('selects the customer hosts when apiKey is set', () => {
    expect(getOpenMeteoConfig('test-key')).toEqual({
      forecastUrl: 'https://customer-api.open-meteo.com/v1/forecast',
      geocodingUrl: 'https://customer-geocoding-api.open-meteo.com/v1/search',
      apiKey: 'test-key',
    });
  });
});
