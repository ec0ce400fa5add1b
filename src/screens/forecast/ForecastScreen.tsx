import type { ReactNode } from 'react';

import { selectComboById } from '../../actions/combos/combosSlice';
import { AppText } from '../../components/base/AppText';
import { Screen } from '../../components/layout/Screen';
import { getComboTitle } from '../../utils/domain/combo';
import type { ScreenProps } from '../common/navigation';
import { NavigationHeader } from '../common/NavigationHeader';
import { useAppSelector } from '../common/storeHooks';
import { ForecastWeek } from './ForecastWeek';

export function ForecastScreen({ route }: ScreenProps<'Forecast'>): ReactNode {
  const combo = useAppSelector((state) => selectComboById(state, route.params.comboId));
  if (!combo) return null;
  return (
    <Screen header={<NavigationHeader title="7-day forecast" />}>
      <AppText color="textMuted">{`${getComboTitle(combo)} · ${combo.ink}`}</AppText>
      <ForecastWeek combo={combo} />
    </Screen>
  );
}
