import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { AppText } from '../../components/base/AppText';
import { Card } from '../../components/base/Card';
import { Icon } from '../../components/base/Icon';
import { Column, Row } from '../../components/base/Stack';
import { RangeBar } from '../../components/charts/RangeBar';
import { RADII, SPACING } from '../../components/theme/layout';
import { useInkColor } from '../../components/theme/useInkColor';
import { formatPercentile } from '../../utils/format/formatPercentile';
import { getRangeFraction } from '../../utils/math';
import { computePercentileRank } from '../../utils/scoring/computePercentileRank';
import { useAppNavigation } from '../common/navigation';
import type { ScoredComboProps } from './ScoredComboProps';

export function PercentileCard({
  combo,
  score: { flow },
  conditions,
}: ScoredComboProps): ReactNode {
  const navigation = useAppNavigation();
  const markerColor = useInkColor(combo.inkColor);
  const { percentile, minFlow, maxFlow } = useMemo(
    () => computePercentileRank(flow, conditions),
    [flow, conditions],
  );
  const title = `${formatPercentile(percentile)} today`;

  return (
    <Card hasPadding={false}>
      <TouchableRipple
        role="button"
        aria-label={`${title}. Setups range from ${minFlow} to ${maxFlow}. About the scores`}
        onPress={() => navigation.navigate('About')}
      >
        <Column gap="sm" style={styles.content}>
          <Row gap="sm">
            <AppText variant="bodyStrong" style={styles.title}>
              {title}
            </AppText>
            <Icon name="information-outline" size={18} color="textMuted" />
          </Row>
          <Row gap="md">
            <AppText variant="caption" color="textMuted">
              {minFlow}
            </AppText>
            <Column isFlexible>
              <RangeBar end={0} />
              <View
                style={[
                  styles.marker,
                  {
                    left: `${100 * getRangeFraction(flow, minFlow, maxFlow)}%`,
                    backgroundColor: markerColor,
                  },
                ]}
              />
            </Column>
            <AppText variant="caption" color="textMuted">
              {maxFlow}
            </AppText>
          </Row>
        </Column>
      </TouchableRipple>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  title: { flex: 1 },
  marker: {
    position: 'absolute',
    top: -5,
    bottom: -5,
    width: 4,
    marginLeft: -2,
    borderRadius: RADII.pill,
  },
});
