import { useState, type ReactElement, type ReactNode } from 'react';
import { Button } from '../Button';
import { RowGroup } from '../Card';
import { useFormat } from '../format';
import { common } from '../strings';

export const FIRST_ROWS = 20;
const MORE_ROWS = 100;

interface Props<Item> {
  title?: string;
  items: readonly Item[];
  renderItem(item: Item, index: number): ReactElement;
}

/** For rows inside a screen that can run into hundreds, and would bury what follows them. */
export function LongRowGroup<Item>({ title, items, renderItem }: Props<Item>): ReactNode {
  const format = useFormat();
  const [shownCount, setShownCount] = useState(FIRST_ROWS);
  const hiddenCount = items.length - shownCount;

  return (
    <RowGroup title={title}>
      {items.slice(0, shownCount).map(renderItem)}
      {hiddenCount > 0 && (
        <Button
          look="plain"
          label={`${common.showMore} (${format.digits(hiddenCount)})`}
          onPress={() => setShownCount(shownCount + MORE_ROWS)}
        />
      )}
    </RowGroup>
  );
}
