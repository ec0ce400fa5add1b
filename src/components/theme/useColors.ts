import { useTheme } from 'react-native-paper';

import type { Colors } from './colors';
import { getColors } from './themes';

export function useColors(): Colors {
  return getColors(useTheme().dark);
}
