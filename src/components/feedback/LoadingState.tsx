import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { AppText } from '../base/AppText';
import { Column } from '../base/Stack';
import { SPACING } from '../theme/layout';
import { useColors } from '../theme/useColors';

export function LoadingState({ message }: { message: string }): ReactNode {
  const colors = useColors();
  return (
    <Column gap="md" style={styles.container}>
      <ActivityIndicator color={colors.primary} />
      <AppText color="textMuted" isCentered>
        {message}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({ container: { paddingVertical: SPACING.xxxl } });
