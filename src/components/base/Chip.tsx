import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADII, SPACING } from '../theme/layout';
import { useColors } from '../theme/useColors';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';

/** A colour that has a matching container colour. */
export type Tone = 'primary' | 'accent' | 'positive' | 'info' | 'caution';

interface Props {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export function Chip({ label, tone, icon }: Props): ReactNode {
  const colors = useColors();
  return (
    <Row gap="xs" style={[styles.chip, { backgroundColor: colors[`${tone}Container`] }]}>
      {icon && <Icon name={icon} size={13} color={tone} />}
      <AppText variant="smallStrong" color={tone} maxFontSizeMultiplier={1.5}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: { borderRadius: RADII.pill, paddingHorizontal: 10, paddingVertical: SPACING.xs },
});
