import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../theme/layout';
import { AppText } from './AppText';
import { Column } from './Stack';

interface Props extends PropsWithChildren {
  title: string;
  footnote?: string;
}

export function Section({ title, footnote, children }: Props): ReactNode {
  return (
    <Column gap="sm" style={styles.section}>
      <AppText role="heading" variant="overline" color="textMuted">
        {title}
      </AppText>
      {children}
      {footnote !== undefined && (
        <AppText variant="caption" color="textMuted">
          {footnote}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ section: { marginTop: SPACING.xs } });
