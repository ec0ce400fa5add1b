import type { ReactNode } from 'react';

import { selectComboCount } from '../../actions/combos/combosSlice';
import { AppText } from '../../components/base/AppText';
import { Button } from '../../components/base/Button';
import { Banner } from '../../components/feedback/Banner';
import { EmptyState } from '../../components/feedback/EmptyState';
import { LoadingState } from '../../components/feedback/LoadingState';
import { Screen } from '../../components/layout/Screen';
import { STATISTICS_DAY_COUNT } from '../../utils/domain/computeStatistics';
import { formatCount } from '../../utils/format/formatCount';
import { NavigationHeader } from '../common/NavigationHeader';
import { useAppSelector } from '../common/storeHooks';
import { useOpenNewComboForm } from '../common/useOpenNewComboForm';
import { StatisticsSections } from './StatisticsSections';
import { useStatistics } from './useStatistics';

export function StatisticsScreen(): ReactNode {
  const comboCount = useAppSelector(selectComboCount);
  const openNewComboForm = useOpenNewComboForm();
  const [state, reloadStatistics] = useStatistics();
  const header = <NavigationHeader title="Statistics" />;

  if (comboCount === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          title="Nothing to count yet"
          message="Add a combo, and its scores will build up here day by day."
        >
          <Button label="Add a combo" onPress={openNewComboForm} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      <AppText color="textMuted">{`${formatCount(comboCount, 'combo')} · last ${STATISTICS_DAY_COUNT} days`}</AppText>
      {state.status === 'loading' && <LoadingState message="Reading your history…" />}
      {state.status === 'failed' && (
        <Banner
          message="Couldn’t read your history."
          action={{ label: 'Retry', onPress: reloadStatistics }}
        />
      )}
      {state.status === 'loaded' && (
        <>
          {state.isCorrupt && <Banner message="Some records were damaged and are left out." />}
          <StatisticsSections statistics={state.statistics} />
        </>
      )}
    </Screen>
  );
}
