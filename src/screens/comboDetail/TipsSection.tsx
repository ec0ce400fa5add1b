import type { ReactNode } from 'react';

import type { IconName } from '../../components/base/Icon';
import { ListCard } from '../../components/base/ListCard';
import { ListRow } from '../../components/base/ListRow';
import { Section } from '../../components/base/Section';
import type { RiskAxis } from '../../utils/domain/score';
import { getCareTips } from '../../utils/scoring/getCareTips';
import type { ScoredComboProps } from './ScoredComboProps';

const AXIS_ICONS: Record<RiskAxis, IconName> = {
  dryRisk: 'fountain-pen-tip',
  feather: 'feather',
  dryTime: 'timer-sand',
  bleed: 'layers-outline',
};

export function TipsSection({ score }: ScoredComboProps): ReactNode {
  return (
    <Section title="Today’s care">
      <ListCard>
        {getCareTips(score).map((tip) => (
          <ListRow
            key={tip.title}
            icon={tip.axis ? AXIS_ICONS[tip.axis] : 'check'}
            title={tip.title}
            description={tip.detail}
          />
        ))}
      </ListCard>
    </Section>
  );
}
