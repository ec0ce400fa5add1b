import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { selectSettings } from '../../actions/settings/settingsSlice';
import { AppText } from '../../components/base/AppText';
import { ListCard } from '../../components/base/ListCard';
import { ListRow } from '../../components/base/ListRow';
import { Section } from '../../components/base/Section';
import { Column, Row } from '../../components/base/Stack';
import { RangeBar } from '../../components/charts/RangeBar';
import { SPACING } from '../../components/theme/layout';
import { RISK_AXES, type RiskAxis } from '../../utils/domain/score';
import { formatCause } from '../../utils/format/formatCause';
import { RISK_AXIS_LABELS } from '../../utils/format/labels';
import { HIGH_RISK_THRESHOLD } from '../../utils/scoring/constants';
import { useAppNavigation } from '../common/navigation';
import { useAppSelector } from '../common/storeHooks';
import type { ScoredComboProps } from './ScoredComboProps';

export function RisksSection({ combo, score, conditions }: ScoredComboProps): ReactNode {
  const navigation = useAppNavigation();
  const { isPro, unit, environment } = useAppSelector(selectSettings);

  function renderAxis(axis: RiskAxis): ReactNode {
    const risk = score[axis];
    const cause = formatCause(axis, combo, conditions, unit);
    return (
      <Column
        key={axis}
        gap="xs"
        accessible
        aria-label={`${RISK_AXIS_LABELS[axis]} ${risk} out of 100. ${cause}`}
        style={styles.axis}
      >
        <Row style={styles.heading}>
          <AppText variant="bodyStrong">{RISK_AXIS_LABELS[axis]}</AppText>
          <AppText variant="bodyStrong" isNumeric>
            {risk}
          </AppText>
        </Row>
        <RangeBar end={risk / 100} color={risk >= HIGH_RISK_THRESHOLD ? 'caution' : 'primary'} />
        <AppText variant="caption" color="textMuted">
          {cause}
        </AppText>
      </Column>
    );
  }

  if (!isPro) {
    return (
      <ListCard>
        <ListRow
          icon="lock-outline"
          title="Why this score?"
          description="Pro explains drying out, feathering, drying time and bleed-through"
          indicator="chevron"
          onPress={() => navigation.navigate('Upgrade', { feature: 'breakdown' })}
        />
      </ListCard>
    );
  }
  return (
    <Section
      title="Risks · lower is better"
      footnote={environment === 'indoors' ? 'Based on an estimate of the air indoors.' : undefined}
    >
      <ListCard>{RISK_AXES.map(renderAxis)}</ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  axis: { paddingHorizontal: SPACING.lg, paddingVertical: 10 },
  heading: { justifyContent: 'space-between' },
});
