import type { ReactNode } from 'react';

import { AppText } from '../base/AppText';
import { Icon, type IconName } from '../base/Icon';
import { Column, Row } from '../base/Stack';

interface Props {
  label: string;
  valueText: string;
  icon: IconName;
}

/** The content of a field that opens a picker. */
export function FieldValue({ label, valueText, icon }: Props): ReactNode {
  return (
    <Row>
      <Column isFlexible>
        <AppText variant="caption" color="textMuted">
          {label}
        </AppText>
        <AppText variant="bodyLarge">{valueText}</AppText>
      </Column>
      <Icon name={icon} size={20} color="text" />
    </Row>
  );
}
