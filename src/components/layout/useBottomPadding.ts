import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../theme/layout';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';

/** Returns the space that keeps content clear of the home indicator or navigation bar. */
export function useBottomPadding(): number {
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();
  return isKeyboardVisible ? SPACING.sm : Math.max(insets.bottom + SPACING.xs, SPACING.lg);
}
