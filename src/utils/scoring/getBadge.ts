import { FLOWS_WELL_MIN_SCORE, OKAY_MIN_SCORE } from './constants';

export type Badge = 'Flows well' | 'Okay' | 'Risky';

export function getBadge(flow: number): Badge {
  if (flow >= FLOWS_WELL_MIN_SCORE) return 'Flows well';
  if (flow >= OKAY_MIN_SCORE) return 'Okay';
  return 'Risky';
}
