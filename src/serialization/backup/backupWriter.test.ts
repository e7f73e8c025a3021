import { START_TIME } from '../../../test/support/createTestPhone';
import { launchScenarioStores } from '../../../test/support/launchScenarioStores';
import {
  exportBackupText,
  readAllRecords,
  readBackupOfText,
} from '../../../test/support/storeSteps';
import { createBackupFile } from './backupWriter';

const HEADER = { savedAt: START_TIME, autoAskTeamNames: [], competitions: [], players: [] };

test('a backup of no games can be read', async () => {
  const { text } = createBackupFile(HEADER, []);

  expect(await readBackupOfText(text)).toEqual({ ...HEADER, games: [] });
});

test('a backup over 100 MB in UTF-8 is not written', () => {
  const serializedGame = JSON.stringify('語'.repeat(33_400_000));

  expect(() => createBackupFile(HEADER, [serializedGame])).toThrow('historyTooLarge');
});

test('a backup takes under 15 bytes for each event, with its game and possession', async () => {
  const stores = launchScenarioStores('season&games=3&plays=1000');
  const eventCount = readAllRecords(stores).flatMap(({ events }) => events).length;

  const text = await exportBackupText(stores);

  expect(Buffer.byteLength(text) / eventCount).toBeLessThan(15);
});
