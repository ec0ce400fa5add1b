import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { type Combo, getComboTitle } from '../../utils/domain/combo';
import { getBadge } from '../../utils/scoring/getBadge';
import { AppText } from '../base/AppText';
import { Card } from '../base/Card';
import { Chip } from '../base/Chip';
import { Icon } from '../base/Icon';
import { RowDivider } from '../base/RowDivider';
import { Row } from '../base/Stack';
import { MIN_TOUCH_SIZE, SPACING } from '../theme/layout';
import { useColors } from '../theme/useColors';
import { useFontScale } from '../theme/useFontScale';
import { ComboCardSummary, type ComboCardSummaryProps } from './ComboCardSummary';
import { LogUseButton } from './LogUseButton';

/** Every prop is a primitive or a stable reference, so that `memo` skips unchanged cards. */
interface Props extends ComboCardSummaryProps {
  tip: string;
  isRecommended: boolean;
  isUsedToday: boolean;
  onOpen: (combo: Combo) => void;
  onToggleUse: (combo: Combo) => void;
}

/** Below this width, the tip takes a line of its own. */
const TIP_MIN_WIDTH = 150;

function formatAccessibilityLabel({ combo, flow, tip, isRecommended }: Props): string {
  const name = `${getComboTitle(combo)} with ${combo.ink}`;
  const summary = flow === undefined ? name : `${name} scores ${flow}, ${getBadge(flow)}`;
  return `${isRecommended ? 'Use today: ' : ''}${summary}. ${tip}`;
}

export const ComboCard = memo(function ComboCard(props: Props): ReactNode {
  const { combo, flow, tip, isRecommended, isUsedToday, shouldAnimateOnMount } = props;
  const colors = useColors();
  const fontScale = useFontScale();

  function openCombo(): void {
    props.onOpen(combo);
  }

  return (
    <View style={isRecommended && styles.recommended}>
      <Card hasPadding={false} style={isRecommended && { borderColor: colors.gold }}>
        <TouchableRipple
          role="button"
          aria-label={formatAccessibilityLabel(props)}
          onPress={openCombo}
          style={isRecommended && styles.recommendedSummary}
        >
          <ComboCardSummary combo={combo} flow={flow} shouldAnimateOnMount={shouldAnimateOnMount} />
        </TouchableRipple>
        <RowDivider />
        <Row style={styles.footer}>
          {/* Screen readers skip the tip, because the label above includes it. */}
          <TouchableRipple
            accessible={false}
            focusable={false}
            onPress={openCombo}
            style={{ flexGrow: 1, flexBasis: TIP_MIN_WIDTH * fontScale }}
          >
            <Row style={styles.tip}>
              <Icon
                name={flow === undefined ? 'timer-sand' : 'lightbulb-outline'}
                size={16}
                color="textMuted"
              />
              <AppText
                accessible={false}
                importantForAccessibility="no"
                variant="caption"
                color="textMuted"
                style={styles.tipText}
              >
                {tip}
              </AppText>
            </Row>
          </TouchableRipple>
          <LogUseButton
            comboTitle={getComboTitle(combo)}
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
  footer: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  tip: { minHeight: MIN_TOUCH_SIZE, gap: 6, paddingLeft: SPACING.lg, paddingVertical: SPACING.sm },
  tipText: { flex: 1 },
  recommended: { paddingTop: SPACING.sm },
  recommendedSummary: { paddingTop: SPACING.xs },
  recommendation: {
    position: 'absolute',
    top: -SPACING.xs,
    left: SPACING.lg,
    pointerEvents: 'none',
  },
});
