import type { ComponentProps, ReactNode } from 'react';

import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { useCloseScreen } from './useCloseScreen';

export function NavigationHeader(
  props: Omit<ComponentProps<typeof ScreenHeader>, 'onBack'>,
): ReactNode {
  return <ScreenHeader {...props} onBack={useCloseScreen()} />;
}
