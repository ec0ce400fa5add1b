import type { ComponentPropsWithRef, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SCREEN_MARGIN, SPACING } from '../theme/layout';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';
import { useBottomPadding } from './useBottomPadding';

interface Props extends ScreenFrameProps {
  scrollViewProps?: ComponentPropsWithRef<typeof ScrollView>;
}

/** A screen whose content scrolls between a fixed header and footer. */
export function Screen({ header, footer, scrollViewProps, children }: Props): ReactNode {
  const bottomPadding = useBottomPadding();
  return (
    <ScreenFrame header={header} footer={footer}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          { paddingBottom: footer ? SPACING.sm : bottomPadding },
        ]}
        {...scrollViewProps}
      >
        {children}
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.xs,
    gap: SPACING.md,
  },
});
