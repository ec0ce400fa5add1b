import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';

import { AppText } from '../base/AppText';
import { Button, type ButtonAction } from '../base/Button';
import { Row } from '../base/Stack';
import { RADII, SPACING } from '../theme/layout';

interface Props extends PropsWithChildren {
  isVisible: boolean;
  title: string;
  message?: string;
  confirmAction?: ButtonAction;
  isDestructive?: boolean;
  dismissLabel?: string;
  /** Also called by the back button and by a tap outside the dialog. */
  onDismiss: () => void;
}

export function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmAction,
  isDestructive = true,
  dismissLabel = 'Cancel',
  onDismiss,
  children,
}: Props): ReactNode {
  return (
    <Portal>
      <Dialog visible={isVisible} onDismiss={onDismiss} style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.content}>
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          {message !== undefined && <AppText color="textMuted">{message}</AppText>}
          {children}
        </ScrollView>
        <Row style={styles.actions}>
          <Button variant="text" label={dismissLabel} onPress={onDismiss} />
          {confirmAction && (
            <Button variant={isDestructive ? 'destructive' : 'text'} {...confirmAction} />
          )}
        </Row>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: { borderRadius: RADII.card, maxHeight: '85%' },
  content: { paddingHorizontal: SPACING.xxl, gap: SPACING.sm },
  actions: { justifyContent: 'flex-end', flexWrap: 'wrap', padding: SPACING.md },
});
