import { createPickedFile, START_TIME } from '../../../test/support/createTestPhone';
import { ignoreProgress } from '../../../test/support/storeSteps';
import { readBackup } from './backupReader';
import { createBackupFile } from './backupWriter';

test('a backup of no games can be read', async () => {
  const { text } = createBackupFile([], START_TIME);

  expect(await readBackup(createPickedFile(text), ignoreProgress)).toEqual({
    savedAt: START_TIME,
    records: [],
  });
});

test('a backup over 100 MB in UTF-8 is not written', () => {
  const serializedGame = JSON.stringify('語'.repeat(33_400_000));

  expect(() => createBackupFile([serializedGame], START_TIME)).toThrow('historyTooLarge');
});
