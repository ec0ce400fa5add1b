import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useContext,
  useEffect,
  useReducer,
} from 'react';
import { StyleSheet, View } from 'react-native';

const ChangeDialogCountContext = createContext<(change: number) => void>(() => {});

/** Hides `children` from screen readers while a dialog is open, which Paper does on iOS only. */
export function DialogBackground({ children }: PropsWithChildren): ReactNode {
  const [dialogCount, changeDialogCount] = useReducer(
    (count: number, change: number) => count + change,
    0,
  );
  return (
    <ChangeDialogCountContext value={changeDialogCount}>
      <View aria-hidden={dialogCount > 0} collapsable={false} style={styles.background}>
        {children}
      </View>
    </ChangeDialogCountContext>
  );
}

export function useHiddenBackground(isDialogVisible: boolean): void {
  const changeDialogCount = useContext(ChangeDialogCountContext);
  useEffect(() => {
    if (!isDialogVisible) return undefined;
    changeDialogCount(1);
    return () => changeDialogCount(-1);
  }, [changeDialogCount, isDialogVisible]);
}

const styles = StyleSheet.create({ background: { flex: 1 } });
