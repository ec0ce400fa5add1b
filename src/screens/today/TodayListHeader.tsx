import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { selectInkedCombos, selectPutAwayCombos } from '../../actions/combos/comboSelectors';
import { Column } from '../../components/base/Stack';
import { EmptyState } from '../../components/feedback/EmptyState';
import { SPACING } from '../../components/theme/layout';
import { useAppSelector } from '../common/storeHooks';
import { WeatherBanner } from '../common/WeatherBanner';
import { AttentionRow } from './AttentionRow';
import { WeatherSummary } from './WeatherSummary';

export function TodayListHeader(): ReactNode {
  const isEverythingPutAway = useAppSelector(
    (state) => selectInkedCombos(state).length === 0 && selectPutAwayCombos(state).length > 0,
  );
  return (
    <Column gap="sm" style={styles.header}>
      <WeatherBanner />
      <WeatherSummary />
      <AttentionRow />
      {isEverythingPutAway && (
        <EmptyState
          icon="fountain-pen"
          title="All your pens are put away"
          message="Ink one again to see how it will write today."
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: SPACING.md } });
