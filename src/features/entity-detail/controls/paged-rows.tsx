import { type ReactNode, useState } from 'react';
import { Button } from '../../../ui';

export interface PagedRowsProps<T> {
  items: readonly T[];
  pageSize: number;
  /** Returns an element with a key. */
  renderItem(item: T): ReactNode;
}

/** Mounts one page of rows at a time, because a list inside the screen's scroll view cannot be virtualised. */
export function PagedRows<T>({ items, pageSize, renderItem }: PagedRowsProps<T>): ReactNode {
  const [visibleCount, setVisibleCount] = useState(pageSize);
  return (
    <>
      {items.slice(0, visibleCount).map((item) => renderItem(item))}
      {items.length > visibleCount && (
        <Button variant="text" label="Show more" onPress={() => setVisibleCount(visibleCount + pageSize)} />
      )}
    </>
  );
}
