import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { type Combo, getComboTitle } from '../../utils/domain/combo';
import { formatComboSubtitle, formatSetup } from '../../utils/format/labels';
import { getBadge } from '../../utils/scoring/getBadge';
import { AppText } from '../base/AppText';
import { Card } from '../base/Card';
import { Chip } from '../base/Chip';
import { Icon } from '../base/Icon';
import { RowDivider } from '../base/RowDivider';
import { Column, Row } from '../base/Stack';
import { ScoreBadge } from '../score/ScoreBadge';
import { ScoreRing } from '../score/ScoreRing';
import { SPACING } from '../theme/layout';
import { useColors } from '../theme/useColors';
import { LogUseButton } from './LogUseButton';

/** Every prop is a primitive or a stable reference, so that `memo` skips unchanged cards. */
interface Props {
  combo: Combo;
  flow: number | undefined;
  tip: string;
  isRecommended: boolean;
  isUsedToday: boolean;
  shouldAnimateOnMount: () => boolean;
  onOpen: (combo: Combo) => void;
  onToggleUse: (combo: Combo) => void;
}

function formatAccessibilityLabel({ combo, flow, tip, isRecommended }: Props): string {
  const name = `${getComboTitle(combo)} with ${combo.ink}`;
  const summary = flow === undefined ? name : `${name} scores ${flow}, ${getBadge(flow)}`;
  return `${isRecommended ? 'Use today: ' : ''}${summary}. ${tip}`;
}

export const ComboCard = memo(function ComboCard(props: Props): ReactNode {
  const { combo, flow, tip, isRecommended, isUsedToday, shouldAnimateOnMount } = props;
  const colors = useColors();
  const title = getComboTitle(combo);

  return (
    <View style={isRecommended && styles.recommended}>
      <Card hasPadding={false} style={isRecommended && { borderColor: colors.gold }}>
        <TouchableRipple
          role="button"
          aria-label={formatAccessibilityLabel(props)}
          onPress={() => props.onOpen(combo)}
        >
          <Row gap="md" style={[styles.summary, isRecommended && styles.recommendedSummary]}>
            <ScoreRing
              size="medium"
              flow={flow}
              inkColor={combo.inkColor}
              shouldAnimateOnMount={shouldAnimateOnMount}
            />
            <Column isFlexible>
              <Row gap="sm" style={styles.titleRow}>
                <AppText variant="subtitle" numberOfLines={2} style={styles.flexibleText}>
                  {title}
                </AppText>
                {flow !== undefined && <ScoreBadge flow={flow} />}
              </Row>
              <AppText numberOfLines={1}>{formatComboSubtitle(combo)}</AppText>
              <AppText variant="caption" color="textMuted" numberOfLines={1}>
                {formatSetup(combo)}
              </AppText>
            </Column>
          </Row>
        </TouchableRipple>
        <RowDivider />
        <Row style={styles.footer}>
          <Icon
            name={flow === undefined ? 'timer-sand' : 'lightbulb-outline'}
            size={16}
            color="textMuted"
          />
          <AppText
            accessible={false}
            variant="caption"
            color="textMuted"
            style={[styles.flexibleText, styles.tip]}
          >
            {tip}
          </AppText>
          <LogUseButton
            comboTitle={title}
            isUsedToday={isUsedToday}
            onPress={() => props.onToggleUse(combo)}
          />
        </Row>
      </Card>
      {isRecommended && (
        <View style={styles.recommendation}>
          <Chip label="Use today" tone="accent" icon="star" />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  summary: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  titleRow: { alignItems: 'flex-start' },
  flexibleText: { flex: 1 },
  footer: { paddingLeft: SPACING.lg },
  tip: { paddingLeft: 6, paddingVertical: SPACING.xs },
  recommended: { paddingTop: SPACING.sm },
  recommendedSummary: { paddingTop: SPACING.lg },
  recommendation: {
    position: 'absolute',
    top: -SPACING.xs,
    left: SPACING.lg,
    pointerEvents: 'none',
  },
});
