import {
  type ComboSetup,
  INK_TYPES,
  NIB_SIZES,
  PAPER_GRADES,
  WETNESS_LEVELS,
} from '../domain/combo';
import type { Conditions } from '../domain/weather';
import { computeFlowScore } from './computeFlowScore';

export interface PercentileRank {
  /** Percentage of generic setups with a strictly lower score, rounded down. */
  percentile: number;
  /** The range of the generic setups. A brand paper can score outside it. */
  minFlow: number;
  maxFlow: number;
}

const GENERIC_SETUPS: ComboSetup[] = NIB_SIZES.flatMap((nib) =>
  INK_TYPES.flatMap((inkType) =>
    WETNESS_LEVELS.flatMap((wetness) =>
      PAPER_GRADES.map((paperGrade) => ({ nib, inkType, wetness, paperGrade })),
    ),
  ),
);

/** Ranks `flow` among the scores of all 216 generic setups in the same `conditions`. */
export function computePercentileRank(flow: number, conditions: Conditions): PercentileRank {
  const flows = GENERIC_SETUPS.map((setup) => computeFlowScore(setup, conditions).flow);
  const lowerCount = flows.filter((otherFlow) => otherFlow < flow).length;
  return {
    percentile: Math.floor((100 * lowerCount) / flows.length),
    minFlow: Math.min(...flows),
    maxFlow: Math.max(...flows),
  };
}
