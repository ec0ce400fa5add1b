import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ComponentProps, ReactNode } from 'react';

import type { ColorName } from '../theme/colors';
import { useColors } from '../theme/useColors';

export type IconName = ComponentProps<typeof MaterialCommunityIcons>['name'];

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text beside it carries the meaning for screen readers. */
export function Icon({ name, size = 22, color = 'primary' }: Props): ReactNode {
  const colors = useColors();
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
