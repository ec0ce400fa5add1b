import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Illustration } from '../artwork/Illustration';
import { AppText } from '../base/AppText';
import { Icon, type IconName } from '../base/Icon';
import { Column } from '../base/Stack';
import { RADII, SPACING } from '../theme/layout';
import { useColors } from '../theme/useColors';
import { useIsCompact } from '../theme/useIsCompact';

interface Props extends PropsWithChildren {
  title: string;
  message: string;
  /** Replaces the app's illustration. */
  icon?: IconName;
}

export function EmptyState({ title, message, icon, children }: Props): ReactNode {
  const colors = useColors();
  const isCompact = useIsCompact();
  return (
    <Column gap="sm" style={styles.container}>
      {!icon && !isCompact && <Illustration height={150} />}
      {icon && (
        <View style={[styles.iconCircle, { backgroundColor: colors.accentContainer }]}>
          <Icon name={icon} size={34} color="accent" />
        </View>
      )}
      <AppText role="heading" variant="title" isCentered>
        {title}
      </AppText>
      <AppText color="textMuted" isCentered style={styles.message}>
        {message}
      </AppText>
      <Column gap="xs" style={styles.actions}>
        {children}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACING.xl,
  },
  iconCircle: { padding: SPACING.xl, borderRadius: RADII.pill, marginBottom: SPACING.sm },
  message: { maxWidth: 300 },
  actions: { width: '100%', maxWidth: 280, marginTop: SPACING.md },
});
