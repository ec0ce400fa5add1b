import { useWindowDimensions } from 'react-native';

const COMPACT_MAX_WIDTH = 350;

/** True on a narrow phone or with enlarged text, where side-by-side content has to stack. */
export function useIsCompact(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale <= COMPACT_MAX_WIDTH;
}
