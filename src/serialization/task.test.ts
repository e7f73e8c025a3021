import { createTestTask } from '../../test/support/storeSteps';
import { mapInBatches, TaskAbortedError, waitUnlessAborted } from './task';

test('a batch ends early when its items are slow', async () => {
  let uptimeMs = 0;
  const task = createTestTask({ clock: { getUptimeMs: () => uptimeMs }, onProgress: jest.fn() });

  await mapInBatches([20, 20, 20], task, (durationMs) => (uptimeMs += durationMs));

  expect(task.onProgress.mock.calls).toEqual([
    [2, 3],
    [3, 3],
  ]);
});

test('an abort ends the wait for a promise that never settles', async () => {
  const controller = new AbortController();
  const task = createTestTask({ signal: controller.signal });
  const result = waitUnlessAborted(new Promise(() => {}), task);

  controller.abort();

  await expect(result).rejects.toThrow(TaskAbortedError);
});

test('a task that is already aborted does not wait', async () => {
  const task = createTestTask({ signal: AbortSignal.abort() });

  await expect(waitUnlessAborted(new Promise(() => {}), task)).rejects.toThrow(TaskAbortedError);
});
