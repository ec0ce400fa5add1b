import { waitIndefinitely } from '../fakes/delays';
import { createScenario, type Scenario } from './createScenario';

export const LOCATION_SCENARIOS: Record<string, Scenario> = {
  'permission-denied': ({ locationSource }) => {
    locationSource.access = 'blocked';
  },
  'location-off': ({ locationSource }) => {
    locationSource.access = 'servicesOff';
  },
  'location-pending': ({ locationSource }) => {
    locationSource.requestAccess = waitIndefinitely;
  },
  'location-lost': createScenario(
    { settings: { locationMode: 'device' }, weatherAgeMinutes: 24 * 60 },
    ({ locationSource }) => {
      locationSource.access = 'blocked';
    },
  ),
};
