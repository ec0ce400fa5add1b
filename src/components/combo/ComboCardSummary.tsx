import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type Combo, getComboTitle } from '../../utils/domain/combo';
import { formatComboSubtitle, formatSetup } from '../../utils/format/labels';
import { AppText } from '../base/AppText';
import { Column, Row } from '../base/Stack';
import { ScoreBadge } from '../score/ScoreBadge';
import { ScoreRing } from '../score/ScoreRing';
import { SPACING } from '../theme/layout';
import { useIsCompact } from '../theme/useIsCompact';

export interface ComboCardSummaryProps {
  combo: Combo;
  flow: number | undefined;
  shouldAnimateOnMount: () => boolean;
}

export function ComboCardSummary({
  combo,
  flow,
  shouldAnimateOnMount,
}: ComboCardSummaryProps): ReactNode {
  const isCompact = useIsCompact();
  const badge = flow !== undefined && <ScoreBadge flow={flow} />;
  const lineCount = isCompact ? 2 : 1;
  return (
    <Row gap="md" style={styles.summary}>
      <Column gap="xs" style={styles.score}>
        <ScoreRing
          isLabeledByParent
          size={isCompact ? 'small' : 'medium'}
          flow={flow}
          inkColor={combo.inkColor}
          shouldAnimateOnMount={shouldAnimateOnMount}
        />
        {isCompact && badge}
      </Column>
      <Column isFlexible>
        <Row gap="sm" style={styles.titleRow}>
          <AppText variant="subtitle" numberOfLines={2} style={styles.title}>
            {getComboTitle(combo)}
          </AppText>
          {!isCompact && badge}
        </Row>
        <AppText numberOfLines={lineCount}>{formatComboSubtitle(combo)}</AppText>
        <AppText variant="caption" color="textMuted" numberOfLines={lineCount}>
          {formatSetup(combo)}
        </AppText>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  score: { alignItems: 'center' },
  titleRow: { alignItems: 'flex-start' },
  title: { flex: 1 },
});
