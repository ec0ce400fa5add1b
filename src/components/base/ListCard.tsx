import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactNode } from 'react';

import { Card } from './Card';
import { RowDivider } from './RowDivider';

/** A card that draws a divider between its children. */
export function ListCard({ children }: PropsWithChildren): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card hasPadding={false}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <RowDivider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
