import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import { ConfirmDialog } from '../../components/feedback/ConfirmDialog';
import { useAppNavigation } from './navigation';

/** Asks before the screen closes with changes, by button, back swipe or Android's back button. */
export function DiscardGuard({ hasChanges }: { hasChanges: boolean }): ReactNode {
  const navigation = useAppNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();

  usePreventRemove(hasChanges, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  // After a blocked back swipe on iOS, the navigator refocuses the input, under the dialog.
  useEffect(() => {
    if (!blockedAction) return undefined;
    const subscription = Keyboard.addListener('keyboardWillShow', () => Keyboard.dismiss());
    return () => subscription.remove();
  }, [blockedAction]);

  function discardChanges(): void {
    setBlockedAction(undefined);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmDialog
      isVisible={blockedAction !== undefined}
      title="Discard changes?"
      message="What you entered here hasn’t been saved."
      confirmAction={{ label: 'Discard', onPress: discardChanges }}
      dismissLabel="Keep editing"
      onDismiss={() => setBlockedAction(undefined)}
    />
  );
}
