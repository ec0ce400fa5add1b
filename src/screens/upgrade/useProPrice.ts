import { useEffect, useState } from 'react';

import { loadProPrice } from '../../actions/pro/proThunks';
import { useAppDispatch } from '../common/storeHooks';

type PriceState =
  { status: 'loading' } | { status: 'unavailable' } | { status: 'loaded'; text: string };

export function useProPrice(): [price: PriceState, reloadPrice: () => void] {
  const dispatch = useAppDispatch();
  const [price, setPrice] = useState<PriceState>({ status: 'loading' });

  useEffect(() => {
    if (price.status !== 'loading') return;
    dispatch(loadProPrice()).then(
      (text) => setPrice({ status: 'loaded', text }),
      () => setPrice({ status: 'unavailable' }),
    );
  }, [dispatch, price.status]);

  return [price, () => setPrice({ status: 'loading' })];
}
