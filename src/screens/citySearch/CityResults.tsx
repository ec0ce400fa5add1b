import type { ReactNode } from 'react';

import { Button } from '../../components/base/Button';
import { ListCard } from '../../components/base/ListCard';
import { ListRow } from '../../components/base/ListRow';
import { Column } from '../../components/base/Stack';
import { EmptyState } from '../../components/feedback/EmptyState';
import { LoadingState } from '../../components/feedback/LoadingState';
import type { City } from '../../utils/domain/weather';
import { ExternalLink } from '../common/ExternalLink';
import type { CitySearch } from './useCitySearch';

interface Props {
  search: CitySearch;
  onSelect: (city: City) => void;
}

export function CityResults({ search, onSelect }: Props): ReactNode {
  if (search.status === 'searching') return <LoadingState message="Searching…" />;
  if (search.status === 'failed') {
    return (
      <Column>
        <EmptyState
          icon="cloud-off-outline"
          title="Can’t search right now"
          message="Finding a city needs an internet connection."
        >
          <Button label="Retry" onPress={search.retrySearch} />
        </EmptyState>
      </Column>
    );
  }
  if (search.cities.length === 0) {
    return (
      <Column>
        <EmptyState
          icon="map-search-outline"
          title="City not found"
          message="Check the spelling, or try the name alone, without its region or country."
        />
      </Column>
    );
  }
  return (
    <Column>
      <ListCard>
        {search.cities.map((city, index) => (
          <ListRow
            key={index}
            icon="map-marker-outline"
            title={city.name}
            description={city.region}
            onPress={() => onSelect(city)}
          />
        ))}
      </ListCard>
      <ExternalLink
        label="Places by GeoNames, through Open-Meteo.com"
        url="https://open-meteo.com/"
      />
    </Column>
  );
}
