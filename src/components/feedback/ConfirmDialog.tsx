import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';

import { AppText } from '../base/AppText';
import { Button, type ButtonAction } from '../base/Button';
import { Row } from '../base/Stack';
import { RADII, SPACING } from '../theme/layout';
import { useHiddenBackground } from './DialogBackground';
import { useAnnouncement } from './useAnnouncement';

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
  // On iOS, a percentage would refer to the dialog's own shadow layer instead of the window.
  const maxHeight = 0.8 * useWindowDimensions().height;
  useHiddenBackground(isVisible);
  useAnnouncement(isVisible ? title : undefined);

  return (
    <Portal>
      <Dialog visible={isVisible} onDismiss={onDismiss} style={[styles.dialog, { maxHeight }]}>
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
  dialog: { borderRadius: RADII.card },
  content: { paddingHorizontal: SPACING.xxl, gap: SPACING.sm },
  actions: { justifyContent: 'flex-end', flexWrap: 'wrap', padding: SPACING.md },
});
