import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../base/AppText';
import { Card } from '../base/Card';
import { Column, Row } from '../base/Stack';
import { useFontScale } from '../theme/useFontScale';
import { RangeBar } from './RangeBar';

interface Props {
  title: string;
  counts: readonly { label: string; count: number }[];
}

const LABEL_WIDTH = 54;
const DIGIT_WIDTH = 9;

export function CountChart({ title, counts }: Props): ReactNode {
  const fontScale = useFontScale();
  const maxCount = Math.max(1, ...counts.map(({ count }) => count));
  const countWidth = String(maxCount).length * DIGIT_WIDTH;
  return (
    <Card style={[styles.card, { flexBasis: 150 * fontScale }]}>
      <AppText role="heading" variant="subtitle">
        {title}
      </AppText>
      {counts.map(({ label, count }) => (
        <Row key={label} gap="sm" accessible aria-label={`${label}: ${count}`}>
          <AppText variant="caption" style={{ minWidth: LABEL_WIDTH * fontScale }}>
            {label}
          </AppText>
          <Column isFlexible>
            <RangeBar end={count / maxCount} />
          </Column>
          <AppText
            variant="captionStrong"
            isNumeric
            style={[styles.count, { minWidth: countWidth * fontScale }]}
          >
            {count}
          </AppText>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexShrink: 1, gap: 6 },
  count: { textAlign: 'right' },
});
