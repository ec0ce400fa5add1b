import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../base/AppText';
import { IconButton } from '../base/IconButton';
import { Row } from '../base/Stack';
import { useAnnouncement } from '../feedback/useAnnouncement';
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
  const [hasStepped, setHasStepped] = useState(false);
  useAnnouncement(hasStepped ? valueText : undefined);

  function applyStep(step: -1 | 1): void {
    setHasStepped(true);
    onStep(step);
  }

  return (
    <Row style={styles.stepper}>
      <IconButton
        icon="minus-circle-outline"
        label={`Lower ${label}`}
        isDisabled={isAtMinimum}
        onPress={() => applyStep(-1)}
      />
      <AppText variant="bodyStrong" isNumeric>
        {valueText}
      </AppText>
      <IconButton
        icon="plus-circle-outline"
        label={`Raise ${label}`}
        isDisabled={isAtMaximum}
        onPress={() => applyStep(1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ stepper: { marginRight: -SPACING.md } });
