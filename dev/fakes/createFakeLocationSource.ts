import type { Coordinates } from '../../src/utils/domain/weather';
import type { LocationAccess, LocationSource } from '../../src/utils/services';

export interface FakeLocationSource extends LocationSource {
  access: LocationAccess;
  position?: Coordinates;
}

export function createFakeLocationSource(): FakeLocationSource {
  const source: FakeLocationSource = {
    access: 'granted',
    position: { lat: 51.507351, lon: -0.127758 },
    getAccess: async () => source.access,
    requestAccess: async () => source.access,
    getPosition: async () => source.position,
  };
  return source;
}
