import { type ReactElement, type ReactNode, useCallback, useRef } from 'react';
import type { FlatListProps, ListRenderItemInfo } from 'react-native';

import { selectRecommendedComboId, type TodayCombo } from '../../actions/combos/comboSelectors';
import { selectToday } from '../../actions/device/deviceSlice';
import { Section } from '../../components/base/Section';
import { ComboCard } from '../../components/combo/ComboCard';
import { ScreenList } from '../../components/layout/ScreenList';
import { BUTTON_HEIGHT, SPACING } from '../../components/theme/layout';
import { type Combo, isInked } from '../../utils/domain/combo';
import { getCareTips } from '../../utils/scoring/getCareTips';
import { useAppNavigation } from '../common/navigation';
import { useAppSelector } from '../common/storeHooks';
import { useCareActions } from '../common/useCareActions';
import { PutAwayRow } from './PutAwayRow';
import { useTodayItems } from './useTodayItems';

interface Props extends Omit<FlatListProps<TodayCombo>, 'data' | 'renderItem'> {
  query?: string;
}

function getItemKey(item: TodayCombo): string {
  return item.combo.id;
}

export function ComboList({ query, ...listProps }: Props): ReactNode {
  const navigation = useAppNavigation();
  const items = useTodayItems(query);
  const today = useAppSelector(selectToday);
  const recommendedComboId = useAppSelector(selectRecommendedComboId);
  const { toggleUse, refillPen } = useCareActions();

  const isFirstDisplay = useRef(query === undefined);
  const shouldAnimateOnMount = useCallback(() => isFirstDisplay.current, []);
  const openCombo = useCallback(
    (combo: Combo) => navigation.navigate('ComboDetail', { comboId: combo.id }),
    [navigation],
  );

  function renderItem({
    item: { combo, score },
    index,
  }: ListRenderItemInfo<TodayCombo>): ReactElement {
    if (!isInked(combo)) {
      const previousItem = items[index - 1];
      const isFirstPutAway = !previousItem || isInked(previousItem.combo);
      const row = <PutAwayRow combo={combo} onOpen={openCombo} onRefill={refillPen} />;
      return isFirstPutAway ? <Section title="Put away">{row}</Section> : row;
    }
    const [topTip] = score ? getCareTips(score) : [];
    return (
      <ComboCard
        combo={combo}
        flow={score?.flow}
        tip={topTip?.title ?? 'Waiting for weather'}
        isRecommended={combo.id === recommendedComboId}
        isUsedToday={combo.lastUsedOn === today}
        shouldAnimateOnMount={shouldAnimateOnMount}
        onOpen={openCombo}
        onToggleUse={toggleUse}
      />
    );
  }

  return (
    <ScreenList
      {...listProps}
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      overlayHeight={BUTTON_HEIGHT + SPACING.md}
      onScroll={() => {
        isFirstDisplay.current = false;
      }}
    />
  );
}
