import { memo, type ReactNode } from 'react';

import { selectConditions } from '../../actions/weather/weatherSelectors';
import { ListCard } from '../../components/base/ListCard';
import { ListRow } from '../../components/base/ListRow';
import { ScoreBadge } from '../../components/score/ScoreBadge';
import { ScoreRing } from '../../components/score/ScoreRing';
import type { ComboSetup } from '../../utils/domain/combo';
import { formatPercentile } from '../../utils/format/formatPercentile';
import { computeFlowScore } from '../../utils/scoring/computeFlowScore';
import { computePercentileRank } from '../../utils/scoring/computePercentileRank';
import { useAppSelector } from '../common/storeHooks';

interface Props {
  setup: ComboSetup;
  inkColor: string;
}

export const ScorePreview = memo(function ScorePreview({ setup, inkColor }: Props): ReactNode {
  const conditions = useAppSelector(selectConditions);
  const flow = conditions && computeFlowScore(setup, conditions).flow;
  const description =
    conditions && flow !== undefined
      ? formatPercentile(computePercentileRank(flow, conditions).percentile)
      : 'Waiting for weather';

  return (
    <ListCard>
      <ListRow
        leading={<ScoreRing size="small" flow={flow} inkColor={inkColor} />}
        title="Score today"
        description={description}
        trailing={flow !== undefined && <ScoreBadge flow={flow} />}
      />
    </ListCard>
  );
});
