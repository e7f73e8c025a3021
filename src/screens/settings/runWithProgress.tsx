import { createStore } from 'zustand/vanilla';
import type { Navigation } from '../../navigation/navigation';
import type { Task } from '../../serialization/task';
import type { Stores } from '../../state/stores';
import { ProgressSheet, type Progress } from './ProgressSheet';

export interface AppContext {
  stores: Stores;
  navigation: Navigation;
}

/** Shows a progress sheet until `work` settles. Its Cancel button aborts the task. */
export async function runWithProgress<Result>(
  { stores, navigation }: AppContext,
  title: string,
  work: (task: Task) => Promise<Result>,
  { isCancellable } = { isCancellable: true },
): Promise<Result> {
  const progressStore = createStore<Progress>(() => ({ completedCount: 0, totalCount: 0 }));
  const abortController = new AbortController();
  navigation.openSheet(
    <ProgressSheet
      title={title}
      progressStore={progressStore}
      onCancel={isCancellable ? () => abortController.abort() : undefined}
    />,
    { isDismissible: false },
  );
  try {
    return await work({
      clock: stores.services.clock,
      signal: abortController.signal,
      onProgress: (completedCount, totalCount) =>
        progressStore.setState({ completedCount, totalCount }),
    });
  } finally {
    navigation.closeSheet();
  }
}
