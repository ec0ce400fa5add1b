import type { ReactNode } from 'react';
import { Path, Svg } from 'react-native-svg';

import { useInkColor } from '../theme/useInkColor';

export function InkDrop({ inkColor }: { inkColor: string }): ReactNode {
  return (
    <Svg width={20} height={20} viewBox="0 0 20 20">
      <Path
        d="M10 2.5C12.5 6.5 15 9.2 15 12.5A5 5 0 0 1 5 12.5C5 9.2 7.5 6.5 10 2.5Z"
        fill={useInkColor(inkColor)}
      />
    </Svg>
  );
}
