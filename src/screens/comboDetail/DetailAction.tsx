import type { ReactNode } from 'react';

import { selectIsPro } from '../../actions/settings/settingsSlice';
import { Button } from '../../components/base/Button';
import { type Combo, isInked } from '../../utils/domain/combo';
import { useAppNavigation } from '../common/navigation';
import { useAppSelector } from '../common/storeHooks';
import { useCareActions } from '../common/useCareActions';

export function DetailAction({ combo }: { combo: Combo }): ReactNode {
  const navigation = useAppNavigation();
  const isPro = useAppSelector(selectIsPro);
  const { refillPen } = useCareActions();

  if (!isInked(combo)) {
    return <Button icon="water-plus-outline" label="Ink again" onPress={() => refillPen(combo)} />;
  }
  if (isPro) {
    return (
      <Button
        icon="calendar-week-outline"
        label="7-day forecast"
        onPress={() => navigation.navigate('Forecast', { comboId: combo.id })}
      />
    );
  }
  return (
    <Button
      icon="lock-outline"
      label="7-day forecast"
      accessibilityLabel="7-day forecast, Needs Pro"
      onPress={() => navigation.navigate('Upgrade', { feature: 'forecast' })}
    />
  );
}
