import { useRef } from 'react';
import { useNavigation } from '../navigation/NavigationContext';
import { TaskAbortedError } from '../serialization/task';
import { NoticeSheet } from './sheets/NoticeSheet';

export function describeSystemError(error: unknown): string {
  const reason = error instanceof Error ? error.message : String(error);
  return `The phone reported: “${reason}”. Your games are unchanged.`;
}

/**
 * Returns a function that runs a task which opens a system dialog (share, save or pick).
 * It runs one task at a time, so a double tap opens one dialog, and it explains a failure.
 * A task that the user cancels ends silently.
 */
export function useSystemTask(
  describeError: (error: unknown) => string = describeSystemError,
): (failureTitle: string, task: () => Promise<void>) => Promise<void> {
  const navigation = useNavigation();
  const isRunningRef = useRef(false);

  return async (failureTitle, task) => {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    try {
      await task();
    } catch (error) {
      if (!(error instanceof TaskAbortedError)) {
        navigation.openSheet(<NoticeSheet title={failureTitle} message={describeError(error)} />);
      }
    } finally {
      isRunningRef.current = false;
    }
  };
}
