import { useAppNavigation } from './navigation';

/** Returns a function that closes this screen. Once the screen has closed, it does nothing. */
export function useCloseScreen(): () => void {
  const navigation = useAppNavigation();
  return () => {
    if (navigation.isFocused()) navigation.goBack();
  };
}
