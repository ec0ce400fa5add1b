import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useCallback,
  useContext,
  useState,
} from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

import type { ButtonAction } from '../base/Button';
import { BUTTON_HEIGHT, MIN_TOUCH_SIZE, RADII, SCREEN_MARGIN, SPACING } from '../theme/layout';
import { TEXT_VARIANTS } from '../theme/typography';
import { TouchBlocker } from './TouchBlocker';
import { useAnnouncement } from './useAnnouncement';

type ShowToast = (message: string, action?: ButtonAction) => void;

interface Toast {
  id: number;
  message: string;
  action?: ButtonAction;
}

const TOAST_DURATION_MS = 6000;

const ToastContext = createContext<ShowToast | undefined>(undefined);

export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const [toast, setToast] = useState<Toast>();
  const showToast = useCallback<ShowToast>((message, action) => {
    // The keyboard would cover the toast.
    Keyboard.dismiss();
    setToast((previous) => ({ id: (previous?.id ?? 0) + 1, message, action }));
  }, []);
  useAnnouncement(toast?.message);

  return (
    <ToastContext value={showToast}>
      {children}
      {/* A toast follows a change that can move another control under the user's finger. */}
      {toast && <TouchBlocker key={`blocker-${toast.id}`} />}
      {toast && (
        <Snackbar
          // A new key restarts the timeout.
          key={toast.id}
          visible
          duration={TOAST_DURATION_MS}
          action={
            toast.action && {
              ...toast.action,
              labelStyle: TEXT_VARIANTS.bodyStrong,
              contentStyle: styles.action,
            }
          }
          onDismiss={() => setToast(undefined)}
          accessibilityLiveRegion="none"
          wrapperStyle={styles.wrapper}
          style={styles.snackbar}
        >
          {toast.message}
        </Snackbar>
      )}
    </ToastContext>
  );
}

export function useShowToast(): ShowToast {
  const showToast = useContext(ToastContext);
  if (!showToast) throw new Error('useShowToast requires a ToastProvider');
  return showToast;
}

const styles = StyleSheet.create({
  // Positions the toast above the primary button at the bottom of each screen.
  wrapper: { bottom: BUTTON_HEIGHT + SPACING.lg },
  snackbar: { borderRadius: RADII.field, marginHorizontal: SCREEN_MARGIN },
  action: { minHeight: MIN_TOUCH_SIZE },
});
