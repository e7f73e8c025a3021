import type { Clock } from '../services/device';

const MAX_BATCH_SIZE = 10;
const MAX_BATCH_MS = 30;

/** The context of long work that shows its progress and can be cancelled. */
export interface Task {
  clock: Clock;
  signal: AbortSignal;
  onProgress(completedCount: number, totalCount: number): void;
}

export class TaskAbortedError extends Error {
  constructor() {
    super('The signal of the task was aborted');
  }
}

/** Settles as `promise` does, or rejects with a TaskAbortedError as soon as the task is aborted. */
export function waitUnlessAborted<Result>(
  promise: Promise<Result>,
  { signal }: Task,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const handleAbort = (): void => reject(new TaskAbortedError());
    if (signal.aborted) {
      handleAbort();
    }
    signal.addEventListener('abort', handleAbort);
    promise.then(resolve, reject).finally(() => signal.removeEventListener('abort', handleAbort));
  });
}

/** Lets the screen render and handle a tap on Cancel. */
export function yieldToEventLoop(task: Task): Promise<void> {
  return waitUnlessAborted(new Promise<void>((resolve) => setTimeout(resolve, 0)), task);
}

/** Maps `items` in order. Between batches it reports progress and yields to the event loop. */
export async function mapInBatches<Item, Result>(
  items: Item[],
  task: Task,
  mapItem: (item: Item, index: number) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  let batchStart = { index: 0, uptimeMs: task.clock.getUptimeMs() };
  for (const [index, item] of items.entries()) {
    if (
      index - batchStart.index >= MAX_BATCH_SIZE ||
      task.clock.getUptimeMs() - batchStart.uptimeMs >= MAX_BATCH_MS
    ) {
      task.onProgress(index, items.length);
      await yieldToEventLoop(task);
      batchStart = { index, uptimeMs: task.clock.getUptimeMs() };
    }
    results.push(mapItem(item, index));
  }
  task.onProgress(items.length, items.length);
  return results;
}
