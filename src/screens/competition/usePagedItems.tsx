import { useState, type ReactNode } from 'react';
import { Button } from '../../ui/controls/Button';

const FIRST_PAGE_SIZE = 16;
const NEXT_PAGE_SIZE = 48;

/**
 * Returns the items to draw, and the button that adds more or null. A pane can be one of a tablet's
 * two columns, which scroll together, so it cannot be a virtualized list.
 */
export function usePagedItems<Item>(items: Item[]): [Item[], ReactNode] {
  const [limit, setLimit] = useState(FIRST_PAGE_SIZE);
  const button = items.length > limit && (
    <Button
      label="Show more"
      variant="secondary"
      onPress={() => setLimit(limit + NEXT_PAGE_SIZE)}
      testID="competition.showMore"
    />
  );
  return [items.slice(0, limit), button];
}
