import { type ReactNode, useEffect } from 'react';

import { selectComboById } from '../../actions/combos/combosSlice';
import { loadUsage } from '../../actions/usage/usageThunks';
import { selectConditions } from '../../actions/weather/weatherSelectors';
import { Column } from '../../components/base/Stack';
import { Screen } from '../../components/layout/Screen';
import { Disclaimer } from '../../components/score/Disclaimer';
import { isInked } from '../../utils/domain/combo';
import { computeFlowScore } from '../../utils/scoring/computeFlowScore';
import type { ScreenProps } from '../common/navigation';
import { useAppDispatch, useAppSelector } from '../common/storeHooks';
import { WeatherAttribution } from '../common/WeatherAttribution';
import { WeatherBanner } from '../common/WeatherBanner';
import { ComboSummary } from './ComboSummary';
import { DetailAction } from './DetailAction';
import { DetailHeader } from './DetailHeader';
import { FillSection } from './FillSection';
import { NotesSection } from './NotesSection';
import { PapersSection } from './PapersSection';
import { PercentileCard } from './PercentileCard';
import { RisksSection } from './RisksSection';
import { TipsSection } from './TipsSection';
import { TodaysUseSection } from './TodaysUseSection';

export function ComboDetailScreen({ navigation, route }: ScreenProps<'ComboDetail'>): ReactNode {
  const { comboId } = route.params;
  const dispatch = useAppDispatch();
  const combo = useAppSelector((state) => selectComboById(state, comboId));
  const conditions = useAppSelector(selectConditions);
  const isDeleted = combo === undefined;

  useEffect(() => {
    void dispatch(loadUsage(comboId));
  }, [comboId, dispatch]);

  useEffect(() => {
    if (isDeleted) navigation.goBack();
  }, [isDeleted, navigation]);

  if (isDeleted) return null;

  const scoredProps =
    conditions && isInked(combo)
      ? { combo, conditions, score: computeFlowScore(combo, conditions) }
      : undefined;
  return (
    <Screen header={<DetailHeader combo={combo} />} footer={<DetailAction combo={combo} />}>
      <ComboSummary combo={combo} flow={scoredProps?.score.flow} />
      {isInked(combo) && <WeatherBanner />}
      {scoredProps && (
        <>
          <PercentileCard {...scoredProps} />
          <TipsSection {...scoredProps} />
          <RisksSection {...scoredProps} />
        </>
      )}
      {isInked(combo) && <TodaysUseSection combo={combo} />}
      <NotesSection comboId={comboId} />
      <FillSection combo={combo} />
      {scoredProps && <PapersSection {...scoredProps} />}
      <Column>
        <Disclaimer />
        <WeatherAttribution />
      </Column>
    </Screen>
  );
}
