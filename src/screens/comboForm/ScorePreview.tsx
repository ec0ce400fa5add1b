import { type ReactNode, useMemo } from 'react';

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

export function ScorePreview({ setup, inkColor }: Props): ReactNode {
  const conditions = useAppSelector(selectConditions);
  const flow = conditions && computeFlowScore(setup, conditions).flow;
  const description = useMemo(() => {
    if (!conditions || flow === undefined) return 'Waiting for weather';
    return formatPercentile(computePercentileRank(flow, conditions).percentile);
  }, [conditions, flow]);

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
}
