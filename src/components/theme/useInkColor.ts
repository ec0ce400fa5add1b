import { useMemo } from 'react';

import { adjustInkContrast } from './adjustInkContrast';
import { useColors } from './useColors';

/** Returns `inkColor` adjusted to at least 3:1 against the current theme's cards and background. */
export function useInkColor(inkColor: string): string {
  const { background } = useColors();
  return useMemo(() => adjustInkContrast(inkColor, background), [inkColor, background]);
}
