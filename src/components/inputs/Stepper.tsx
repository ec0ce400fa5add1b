import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../base/AppText';
import { IconButton } from '../base/IconButton';
import { Row } from '../base/Stack';
import { SPACING } from '../theme/layout';

interface Props {
  /** Names the quantity in the buttons' accessibility labels. */
  label: string;
  valueText: string;
  isAtMinimum: boolean;
  isAtMaximum: boolean;
  onStep: (step: -1 | 1) => void;
}

export function Stepper({ label, valueText, isAtMinimum, isAtMaximum, onStep }: Props): ReactNode {
  return (
    <Row style={styles.stepper}>
      <IconButton
        icon="minus-circle-outline"
        label={`Lower ${label}`}
        isDisabled={isAtMinimum}
        onPress={() => onStep(-1)}
      />
      <AppText variant="bodyStrong" isNumeric aria-live="polite">
        {valueText}
      </AppText>
      <IconButton
        icon="plus-circle-outline"
        label={`Raise ${label}`}
        isDisabled={isAtMaximum}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ stepper: { marginRight: -SPACING.md } });
