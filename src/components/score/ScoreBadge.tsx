import type { ReactNode } from 'react';

import { type Badge, getBadge } from '../../utils/scoring/getBadge';
import { Chip, type Tone } from '../base/Chip';

const BADGE_TONES: Record<Badge, Tone> = {
  'Flows well': 'positive',
  Okay: 'info',
  Risky: 'caution',
};

export function ScoreBadge({ flow }: { flow: number }): ReactNode {
  const badge = getBadge(flow);
  return <Chip label={badge} tone={BADGE_TONES[badge]} />;
}
