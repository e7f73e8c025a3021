const BATCH_SIZE = 10;

export type ProgressListener = (completedCount: number, totalCount: number) => void;

/** Maps `items` in order and yields to the event loop between batches, so that progress renders. */
export async function mapInBatches<Item, Result>(
  items: Item[],
  onProgress: ProgressListener,
  mapItem: (item: Item, index: number) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const [index, item] of items.entries()) {
    if (index > 0 && index % BATCH_SIZE === 0) {
      onProgress(index, items.length);
      await new Promise<void>((resolve) => setTimeout(resolve, 0));
    }
    results.push(mapItem(item, index));
  }
  onProgress(items.length, items.length);
  return results;
}
