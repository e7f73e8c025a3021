import { screen } from '@testing-library/react-native';
import { SECOND } from '../support/createTestPhone';
import { listHeadings, listLabels, listVisibleScreens, readText } from '../support/readScreen';
import { pressControl, pressControls } from '../support/renderApp';
import { pickBackup, renderSettings, SAVE_BACKUP, saveBackup } from './support/backupSteps';
import { holdPossession, logEvents, renderWithGames } from './support/seedGames';

const GAMES = [
  { steps: [holdPossession(1, 30 * SECOND), logEvents(1, 'goal'), holdPossession(2, SECOND)] },
  { names: ['Hawks, "A"', 'Owls 🦉'], sport: 'Soccer' },
];

test('a saved backup is confirmed', async () => {
  await saveBackup(await renderSettings(GAMES));

  expect(readText('toast')).toBe('Backup saved');
});

describe.each([
  { action: SAVE_BACKUP, method: 'saveFile', cancelResult: false },
  { action: 'Restore from a backup', method: 'pickFile', cancelResult: null },
])('the system dialog of $method', ({ action, method, cancelResult }) => {
  test('is cancelled silently', async () => {
    const { fileService } = await renderSettings(GAMES);
    fileService[method].mockResolvedValue(cancelResult);

    await pressControl(action);

    expect(listVisibleScreens()).toEqual(['settings']);
    expect(screen.queryByTestId('toast')).not.toBeOnTheScreen();
  });

  test('says what went wrong when it fails', async () => {
    const { fileService } = await renderSettings(GAMES);
    fileService[method].mockRejectedValue(new Error('The drive was removed'));

    await pressControl(action);

    expect(screen.getByText(/The drive was removed/)).toBeOnTheScreen();
  });
});

test('a backup reports the damaged game that it left out', async () => {
  const phone = await renderSettings(GAMES);
  phone.database.executeSql(`UPDATE games SET team1_color = 'invalid' WHERE sport = 'Soccer'`);

  await saveBackup(phone);

  expect(listHeadings()).toEqual(['1 game left out']);
});

test('backup, Delete all games and restore give the same History', async () => {
  const phone = await renderWithGames([...GAMES, { names: ['=1+1', 'Ünïon'], isFinished: false }]);
  const expectedRows = listLabels(/Oct/);
  await pressControl('Settings');
  const text = await saveBackup(phone);
  await pressControls(['Delete all games', 'Delete all games']);

  await pickBackup(phone, text);
  await pressControls(['Restore', 'History']);

  expect(expectedRows).toHaveLength(3);
  expect(listLabels(/Oct/)).toEqual(expectedRows);
});

describe('the backup row', () => {
  test('says that there is no backup after a cancelled save', async () => {
    const phone = await renderSettings(GAMES);
    phone.fileService.saveFile.mockResolvedValue(false);

    await saveBackup(phone);

    expect(listLabels(SAVE_BACKUP)).toEqual(['Save a backup, No backup yet']);
  });

  test('says when the last backup was saved', async () => {
    await saveBackup(await renderSettings(GAMES));

    expect(screen.getByText('Last saved Sat 12 Oct, 14:05 · Up to date')).toBeOnTheScreen();
  });

  test('says how many games are newer', async () => {
    await saveBackup(await renderSettings(GAMES));

    await pressControls(['History', 'New Game', 'Start', 'Back', 'Settings']);

    expect(screen.getByText(/1 newer game$/)).toBeOnTheScreen();
  });
});

test('a backup that is cancelled while it is prepared opens no dialog', async () => {
  const phone = await renderSettings(Array(11).fill({}));

  await pressControls([SAVE_BACKUP, 'Cancel']);

  expect(listVisibleScreens()).toEqual(['settings']);
  expect(phone.fileService.saveFile).not.toHaveBeenCalled();
});
