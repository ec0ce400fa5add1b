import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN, SPACING } from '../theme/layout';
import { useColors } from '../theme/useColors';
import { useBottomPadding } from './useBottomPadding';

export interface ScreenFrameProps extends PropsWithChildren {
  header?: ReactNode;
  /** Stays at the bottom of the screen, above the keyboard. */
  footer?: ReactNode;
}

/** Handles safe areas and the keyboard for a screen that brings its own scrolling list. */
export function ScreenFrame({ header, footer, children }: ScreenFrameProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const paddingBottom = useBottomPadding();
  return (
    // An edge-to-edge Android window is not resized for the keyboard, so it needs padding too.
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.frame,
        {
          backgroundColor: colors.background,
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      {header}
      {children}
      {footer ? <View style={[styles.footer, { paddingBottom }]}>{footer}</View> : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  footer: { paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.sm, gap: SPACING.sm },
});
