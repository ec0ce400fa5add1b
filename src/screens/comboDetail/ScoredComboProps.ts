import type { Conditions } from '../../utils/domain/weather';
import type { ScoredCombo } from '../../utils/scoring/rankCombos';

/** The props of the sections that need a score, which are hidden when there is none. */
export interface ScoredComboProps extends ScoredCombo {
  conditions: Conditions;
}
