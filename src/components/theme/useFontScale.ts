import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from './typography';

/** Returns the factor by which text is enlarged, for widths that have to grow with it. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}
