import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/base/AppText';
import { Chip } from '../../components/base/Chip';
import { Column, Row } from '../../components/base/Stack';
import { ScoreBadge } from '../../components/score/ScoreBadge';
import { ScoreRing } from '../../components/score/ScoreRing';
import { SPACING } from '../../components/theme/layout';
import { useIsCompact } from '../../components/theme/useIsCompact';
import { type Combo, getComboTitle, isInked } from '../../utils/domain/combo';
import { formatComboSubtitle, formatFullSetup } from '../../utils/format/labels';

interface Props {
  combo: Combo;
  flow: number | undefined;
}

export function ComboSummary({ combo, flow }: Props): ReactNode {
  const isCompact = useIsCompact();
  return (
    <Row gap="lg" style={styles.summary}>
      <ScoreRing size={isCompact ? 'medium' : 'large'} flow={flow} inkColor={combo.inkColor} />
      <Column isFlexible>
        <AppText role="heading" variant="title" maxFontSizeMultiplier={1.5}>
          {getComboTitle(combo)}
        </AppText>
        <AppText>{formatComboSubtitle(combo)}</AppText>
        <AppText variant="caption" color="textMuted">
          {formatFullSetup(combo)}
        </AppText>
        <Row style={styles.badge}>
          {flow === undefined ? (
            <Chip tone="primary" label={isInked(combo) ? 'Waiting for weather' : 'Put away'} />
          ) : (
            <ScoreBadge flow={flow} />
          )}
        </Row>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'flex-start' },
  badge: { marginTop: SPACING.sm },
});
