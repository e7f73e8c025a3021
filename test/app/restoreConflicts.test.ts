import { screen } from '@testing-library/react-native';
import { endLiveGame } from '../../src/state/actions/live/liveActions';
import { launchStores } from '../../src/state/launch';
import { dumpDatabase } from '../support/databaseProbes';
import { listHeadings, listLabels, readText } from '../support/readScreen';
import { getControl, pressControl, pressControls, renderApp } from '../support/renderApp';
import { exportBackupText, recordEvents, restoreBackupText } from '../support/storeSteps';
import { pickBackup, renderSettings, saveBackup } from './support/backupSteps';
import { createPhoneWithGames, END_PERIOD, logEvents } from './support/seedGames';

const PHONE_COPY = /^This phone/;
const BACKUP_COPY = /^Backup ·/;

describe('a full-time backup of a game that was restored at half-time', () => {
  let phone;

  beforeEach(async () => {
    const source = launchStores(
      createPhoneWithGames([{ steps: [logEvents(1, 'goal'), END_PERIOD], isFinished: false }]),
    );
    phone = createPhoneWithGames([{ names: ['Lions', 'Bears'], isFinished: false }]);
    await restoreBackupText(launchStores(phone), await exportBackupText(source));
    recordEvents(source, 2, 'goal', 'goal', 'goal');
    endLiveGame(source);
    await renderApp(phone);
    await pressControl('Settings');
    await pickBackup(phone, await exportBackupText(source));
  });

  test('names the game with both scores', () => {
    expect(screen.getByText('Hawks v Owls')).toBeOnTheScreen();
    expect([...listLabels(PHONE_COPY), ...listLabels(BACKUP_COPY)]).toEqual([
      'This phone · 1–0 · Not finished · 1 play',
      'Backup · 1–3 · Final · 4 plays',
    ]);
  });

  test('keeps the phone’s copy by default', async () => {
    const expectedRows = dumpDatabase(phone.database);

    await pressControl('Keep what I have');

    expect(dumpDatabase(phone.database)).toEqual(expectedRows);
  });

  test('replaces it when the backup’s copy is chosen', async () => {
    await pressControls([BACKUP_COPY, 'Replace 1 game', 'History']);

    expect(listLabels(/^Hawks/)).toEqual([expect.stringMatching(/^Hawks 1–3 Owls/)]);
  });
});

test('a good backup is preselected over a damaged game, which then returns', async () => {
  const phone = await renderSettings([{ steps: [logEvents(1, 'goal')] }]);
  const text = await saveBackup(phone);
  phone.database.executeSql(`UPDATE games SET team1_color = 'unknown'`);

  await pickBackup(phone, text);
  await pressControls(['Replace 1 game', 'History']);

  expect(getControl(/^Hawks 1–0 Owls/)).toBeOnTheScreen();
});

describe('a backup from before a team of five games was renamed', () => {
  beforeEach(async () => {
    const phone = await renderSettings(Array(5).fill({}));
    await pickBackup(phone, (await saveBackup(phone)).replaceAll('Hawks', 'Kites'));
  });

  test('shows the backup’s names too', () => {
    expect(listHeadings()).toEqual(['5 games differ']);
    expect(screen.getAllByText('In the backup: Kites v Owls')).toHaveLength(2);
  });

  test('lists the other games on request', async () => {
    await pressControl('Show 3 more');

    expect(listLabels(BACKUP_COPY)).toHaveLength(5);
  });

  test('replaces every game with one switch', async () => {
    await pressControls(['Use the backup for all 5', 'Replace 5 games']);

    expect(readText('toast')).toBe('Restored 5 games');
  });
});
