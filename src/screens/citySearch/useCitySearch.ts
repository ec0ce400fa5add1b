import { useEffect, useState } from 'react';

import { searchCities } from '../../actions/location/locationThunks';
import type { City } from '../../utils/domain/weather';
import { useAppDispatch } from '../common/storeHooks';

export interface CitySearch {
  status: 'idle' | 'searching' | 'succeeded' | 'failed';
  cities: City[];
  retrySearch: () => void;
}

type SearchResult = Pick<CitySearch, 'status' | 'cities'> & { name: string };

/** The provider finds nothing for a single character. */
const NAME_MIN_LENGTH = 2;
const DEBOUNCE_MS = 350;

export function useCitySearch(query: string): CitySearch {
  const dispatch = useAppDispatch();
  const [result, setResult] = useState<SearchResult>();
  const name = query.trim();
  const isSearching = name.length >= NAME_MIN_LENGTH && result?.name !== name;

  useEffect(() => {
    if (!isSearching) return undefined;
    let isSuperseded = false;
    const timeout = setTimeout(async () => {
      const cities = await dispatch(searchCities(name)).catch(() => undefined);
      if (!isSuperseded) {
        setResult({ name, status: cities ? 'succeeded' : 'failed', cities: cities ?? [] });
      }
    }, DEBOUNCE_MS);
    return () => {
      isSuperseded = true;
      clearTimeout(timeout);
    };
  }, [dispatch, isSearching, name]);

  function retrySearch(): void {
    setResult(undefined);
  }

  if (result?.name === name) return { ...result, retrySearch };
  return { status: isSearching ? 'searching' : 'idle', cities: [], retrySearch };
}
