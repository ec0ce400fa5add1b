import { type FlowScore, RISK_AXES, type RiskAxis } from '../domain/score';
import { HIGH_RISK_THRESHOLD, MILD_RISK_THRESHOLD } from './constants';
import { getLeadingAxis } from './getLeadingAxis';

export interface CareTip {
  /** Absent when no axis needs care. */
  axis?: RiskAxis;
  title: string;
  detail: string;
}

const TIP_MAX_COUNT = 3;

const HIGH_RISK_TIPS: Record<RiskAxis, CareTip> = {
  dryRisk: {
    title: 'Cap the pen between sentences',
    detail: 'Left open, this nib will dry out quickly.',
  },
  feather: {
    title: 'Choose less absorbent paper',
    detail: 'Ink is likely to creep along the fibres.',
  },
  dryTime: {
    title: 'Allow extra drying time before closing the notebook',
    detail: 'A sheet of blotting paper saves the wait.',
  },
  bleed: {
    title: 'Use heavier or coated paper',
    detail: 'Or write on one side of the page only.',
  },
};

const MILD_RISK_TIPS: Record<RiskAxis, CareTip> = {
  dryRisk: {
    title: 'Cap the pen when you pause',
    detail: 'A few minutes open could mean a hard start.',
  },
  feather: {
    title: 'Test a corner of the paper first',
    detail: 'Lines may spread a little. A light hand helps.',
  },
  dryTime: {
    title: 'Let the last line dry before turning',
    detail: 'Heavier strokes may stay wet for a moment.',
  },
  bleed: {
    title: 'Check the back of the page',
    detail: 'Ink may come through where the nib lingers.',
  },
};

const EASY_CONDITIONS_TIP: CareTip = {
  title: 'Conditions are easy for this combo',
  detail: 'Nothing to watch for. Enjoy writing.',
};

/** Returns 1 to 3 tips, for the highest axis first. */
export function getCareTips(score: FlowScore): CareTip[] {
  const highRiskAxes = RISK_AXES.filter((axis) => score[axis] >= HIGH_RISK_THRESHOLD);
  if (highRiskAxes.length > 0) {
    return highRiskAxes
      .sort((first, second) => score[second] - score[first])
      .slice(0, TIP_MAX_COUNT)
      .map((axis) => ({ axis, ...HIGH_RISK_TIPS[axis] }));
  }

  const axis = getLeadingAxis(score);
  return score[axis] >= MILD_RISK_THRESHOLD
    ? [{ axis, ...MILD_RISK_TIPS[axis] }]
    : [EASY_CONDITIONS_TIP];
}
