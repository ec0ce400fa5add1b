import { type PropsWithChildren, type ReactNode, useState } from 'react';

import { Button } from './Button';
import { ListCard } from './ListCard';

interface Props<T> extends PropsWithChildren {
  items: readonly T[];
  /** Must set a key on the element that it returns. */
  renderItem: (item: T) => ReactNode;
}

const INITIAL_ROW_COUNT = 8;
const PAGE_ROW_COUNT = 25;

/** A list inside a scrolling screen. It shows `INITIAL_ROW_COUNT` rows until the user asks for more. */
export function PagedListCard<T>({ items, renderItem, children }: Props<T>): ReactNode {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  return (
    <ListCard>
      {items.slice(0, rowCount).map(renderItem)}
      {items.length > rowCount && (
        <Button
          variant="text"
          label="Show more"
          onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
        />
      )}
      {children}
    </ListCard>
  );
}
