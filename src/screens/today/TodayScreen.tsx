import type { ReactNode } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';

import { selectComboCount } from '../../actions/combos/combosSlice';
import { refreshWeather } from '../../actions/weather/weatherThunks';
import { Button } from '../../components/base/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { useBottomPadding } from '../../components/layout/useBottomPadding';
import { FLOATING_SHADOW, RADII, SCREEN_MARGIN } from '../../components/theme/layout';
import { useColors } from '../../components/theme/useColors';
import { useAppDispatch, useAppSelector } from '../common/storeHooks';
import { useExclusiveTask } from '../common/useExclusiveTask';
import { useOpenNewComboForm } from '../common/useOpenNewComboForm';
import { ComboList } from './ComboList';
import { EmptyCollection } from './EmptyCollection';
import { RankingLock } from './RankingLock';
import { SearchHeader } from './SearchHeader';
import { TodayHeader } from './TodayHeader';
import { TodayListHeader } from './TodayListHeader';
import { useSearchQuery } from './useSearchQuery';

export function TodayScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const colors = useColors();
  const bottomPadding = useBottomPadding();
  const openNewComboForm = useOpenNewComboForm();
  const hasCombos = useAppSelector((state) => selectComboCount(state) > 0);
  const [isRefreshing, runExclusively] = useExclusiveTask();
  const [query, setQuery] = useSearchQuery();

  if (query !== undefined) {
    return (
      <ScreenFrame header={<SearchHeader query={query} onQueryChange={setQuery} />}>
        <ComboList
          key="search"
          query={query}
          ListEmptyComponent={
            <EmptyState
              icon="magnify"
              title="No combo matches"
              message="Try part of a pen, ink, paper or nickname."
            />
          }
        />
      </ScreenFrame>
    );
  }

  return (
    <ScreenFrame header={<TodayHeader onSearch={() => setQuery('')} />}>
      <ComboList
        ListHeaderComponent={TodayListHeader}
        ListEmptyComponent={EmptyCollection}
        ListFooterComponent={RankingLock}
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={() => runExclusively(() => dispatch(refreshWeather('user')))}
            tintColor={colors.primary}
            colors={[colors.primary]}
            progressBackgroundColor={colors.surface}
          />
        }
      />
      {hasCombos && (
        <View style={[styles.addButton, { bottom: bottomPadding }]}>
          <Button icon="plus" label="Add combo" onPress={openNewComboForm} />
        </View>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  addButton: {
    position: 'absolute',
    right: SCREEN_MARGIN,
    borderRadius: RADII.pill,
    boxShadow: FLOATING_SHADOW,
  },
});
