import { type ReactNode, useState } from 'react';

import { chooseCity } from '../../actions/location/locationThunks';
import { selectSettings } from '../../actions/settings/settingsSlice';
import { AppText } from '../../components/base/AppText';
import { ListCard } from '../../components/base/ListCard';
import { ListRow } from '../../components/base/ListRow';
import { SearchField } from '../../components/inputs/SearchField';
import { Screen } from '../../components/layout/Screen';
import type { City } from '../../utils/domain/weather';
import { LocationRefusalBanner } from '../common/LocationRefusalBanner';
import { NavigationHeader } from '../common/NavigationHeader';
import { useAppSelector } from '../common/storeHooks';
import { useCloseScreen } from '../common/useCloseScreen';
import { useDeviceLocationRequest } from '../common/useDeviceLocationRequest';
import { useRunAction } from '../common/useRunAction';
import { CityResults } from './CityResults';
import { useCitySearch } from './useCitySearch';

export function CitySearchScreen(): ReactNode {
  const runAction = useRunAction();
  const closeScreen = useCloseScreen();
  const { onboardingDone } = useAppSelector(selectSettings);
  const [query, setQuery] = useState('');
  const search = useCitySearch(query);

  /** During onboarding, the navigator replaces this screen with Today by itself. */
  function finishSelection(): void {
    if (onboardingDone) closeScreen();
  }

  async function selectCity(city: City): Promise<void> {
    if (await runAction(chooseCity(city))) finishSelection();
  }

  const { isLocating, refusal, requestLocation } = useDeviceLocationRequest(finishSelection);

  return (
    <Screen header={<NavigationHeader title="Location" />}>
      <SearchField label="Search for a city" value={query} onChangeText={setQuery} />
      {search.status === 'idle' ? (
        <>
          <ListCard>
            <ListRow
              icon="crosshairs-gps"
              title="Use my current location"
              description={isLocating ? 'Locating…' : 'The weather follows you when you travel'}
              indicator="chevron"
              onPress={requestLocation}
            />
          </ListCard>
          {refusal && <LocationRefusalBanner refusal={refusal} />}
          <AppText variant="caption" color="textMuted">
            Your search, and a position rounded to about 1 km, go to Open-Meteo for the weather and
            to no one else.
          </AppText>
        </>
      ) : (
        <CityResults search={search} onSelect={selectCity} />
      )}
    </Screen>
  );
}
