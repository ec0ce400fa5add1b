import type { ReactNode } from 'react';

import { Banner } from '../../components/feedback/Banner';
import type { LocationRefusal } from './useDeviceLocationRequest';
import { useOpenSettingsAction } from './useOpenSettingsAction';

export function LocationRefusalBanner({ refusal }: { refusal: LocationRefusal }): ReactNode {
  const openSettingsAction = useOpenSettingsAction();
  const message =
    refusal === 'servicesOff'
      ? 'Location is turned off on this phone. Turn it on, or enter your city instead.'
      : 'Inkvane isn’t allowed to use your location. Enter your city instead.';
  return (
    <Banner
      icon="map-marker-off-outline"
      message={message}
      action={refusal === 'blocked' ? openSettingsAction : undefined}
    />
  );
}
