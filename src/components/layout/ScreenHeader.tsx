import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../base/AppText';
import { IconButton } from '../base/IconButton';
import { Column, Row } from '../base/Stack';
import { SPACING } from '../theme/layout';

interface Props extends PropsWithChildren {
  title?: string;
  /** Shows a close button instead of a back arrow. */
  isModal?: boolean;
  onBack: () => void;
}

export function ScreenHeader({ title, isModal = false, onBack, children }: Props): ReactNode {
  return (
    <Row style={styles.header}>
      <IconButton
        icon={isModal ? 'close' : 'arrow-left'}
        label={isModal ? 'Close' : 'Back'}
        onPress={onBack}
      />
      <Column isFlexible style={styles.title}>
        {title !== undefined && (
          <AppText role="heading" variant="title" maxFontSizeMultiplier={1.4}>
            {title}
          </AppText>
        )}
      </Column>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  // The icons' glyphs, not their touch targets, align with the screen margin.
  header: { paddingHorizontal: 10, paddingVertical: SPACING.xs },
  title: { paddingLeft: SPACING.sm },
});
