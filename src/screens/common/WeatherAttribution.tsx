import type { ReactNode } from 'react';

import { ExternalLink } from './ExternalLink';

/** Open-Meteo's licence requires this link beside every display of its data. */
export function WeatherAttribution({ isOnHero }: { isOnHero?: boolean }): ReactNode {
  return (
    <ExternalLink
      label="Weather data by Open-Meteo.com"
      url="https://open-meteo.com/"
      isOnHero={isOnHero}
    />
  );
}
