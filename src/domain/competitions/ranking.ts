import { groupBy } from '../collections';

/** Items that are level share a position, and the next position skips as many: 1, 2, 2, 4. */
export type Ranked<Item> = Item & { position: number };

/** Uses no subtraction, because a value can be Infinity. */
function compareDescending(first: number[], second: number[]): number {
  const index = first.findIndex((value, valueIndex) => value !== second[valueIndex]);
  if (index === -1) {
    return 0;
  }
  return (first[index] ?? 0) > (second[index] ?? 0) ? -1 : 1;
}

/**
 * Returns the groups of level items, best first. The first value that differs decides, and higher is
 * better. A group keeps the order of `items`.
 */
export function splitByRank<Item>(items: Item[], listValues: (item: Item) => number[]): Item[][] {
  const groups = groupBy(items, (item) => listValues(item).join());
  return Array.from(groups.values(), (group) => ({ group, values: listValues(group[0]) }))
    .sort((first, second) => compareDescending(first.values, second.values))
    .map(({ group }) => group);
}

export function assignPositions<Item>(groups: Item[][]): Ranked<Item>[] {
  const rankedItems: Ranked<Item>[] = [];
  for (const group of groups) {
    const position = rankedItems.length + 1;
    rankedItems.push(...group.map((item) => ({ ...item, position })));
  }
  return rankedItems;
}
