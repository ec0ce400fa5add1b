import type { ReactNode } from 'react';
import { Divider } from 'react-native-paper';

export function RowDivider(): ReactNode {
  return <Divider bold horizontalInset />;
}
