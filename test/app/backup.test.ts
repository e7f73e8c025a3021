import { screen } from '@testing-library/react-native';
import { createPickedFile, SECOND, setReadOnly } from '../support/createTestPhone';
import { dumpDatabase } from '../support/databaseProbes';
import { listHeadings, listLabels, listVisibleScreens, readText } from '../support/readScreen';
import {
  advanceTimers,
  doublePressControl,
  pressControl,
  pressControls,
  pressSystemBack,
} from '../support/renderApp';
import { countGames } from './support/readDatabase';
import { holdPossession, logEvents, renderWithGames } from './support/seedGames';

const GAMES = [
  { steps: [holdPossession(1, 30 * SECOND), logEvents(1, 'goal'), holdPossession(2, SECOND)] },
  { names: ['Hawks, "A"', 'Owls 🦉'], sport: 'Soccer' },
];

async function renderSettings(games = GAMES) {
  const phone = await renderWithGames(games);
  await pressControl('Settings');
  return phone;
}

/** Fires the timers at which long work yields, until the progress sheet closes. */
async function waitForTransfer() {
  while (screen.queryByRole('progressbar')) {
    await advanceTimers(1);
  }
}

async function saveBackup(phone) {
  await pressControl('Save a backup');
  await waitForTransfer();
  return phone.fileService.saveFile.mock.lastCall[0].text;
}

/** Saves a backup of `games` on another phone and returns its text. */
async function createBackupText(games = GAMES) {
  const text = await saveBackup(await renderSettings(games));
  screen.unmount();
  return text;
}

async function pickBackup(phone, text) {
  phone.fileService.pickFile.mockResolvedValue(createPickedFile(text));
  await pressControl('Restore from a backup');
  await waitForTransfer();
}

/** Returns a function that applies `mutate` to the parsed text of a backup. */
function editBackup(mutate) {
  return (text) => {
    const backup = JSON.parse(text);
    mutate(backup);
    return JSON.stringify(backup);
  };
}

test('a saved backup is confirmed', async () => {
  await saveBackup(await renderSettings());

  expect(readText('toast')).toBe('Backup saved');
});

describe.each([
  { action: 'Save a backup', method: 'saveFile', cancelResult: false },
  { action: 'Restore from a backup', method: 'pickFile', cancelResult: null },
])('the system dialog of $action', ({ action, method, cancelResult }) => {
  test('is cancelled silently', async () => {
    const { fileService } = await renderSettings();
    fileService[method].mockResolvedValue(cancelResult);

    await pressControl(action);

    expect(listVisibleScreens()).toEqual(['settings']);
    expect(screen.queryByTestId('toast')).not.toBeOnTheScreen();
  });

  test('says what went wrong when it fails', async () => {
    const { fileService } = await renderSettings();
    fileService[method].mockRejectedValue(new Error('The drive was removed'));

    await pressControl(action);

    expect(screen.getByText(/The drive was removed/)).toBeOnTheScreen();
  });
});

test('a backup reports the damaged game that it left out', async () => {
  const phone = await renderSettings();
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

describe('a restore', () => {
  test('says what it will add before it writes', async () => {
    const text = await createBackupText();
    const phone = await renderSettings([]);

    await pickBackup(phone, text);

    expect(listHeadings()).toEqual(['Restore 2 games?']);
    expect(countGames(phone.database)).toBe(0);
  });

  test('says how many games are already here and how many of those differ', async () => {
    const phone = await renderSettings();
    const text = await saveBackup(phone);

    await pickBackup(phone, text.replace('Soccer', 'Futsal'));

    expect(listHeadings()).toEqual(['Nothing to restore']);
    expect(screen.getByText(/2 games .* already on this phone. 1 of those/)).toBeOnTheScreen();
  });

  test('finishes its unfinished game when one is in progress here', async () => {
    const text = await createBackupText([{ names: ['Lions', 'Bears'], isFinished: false }]);
    const phone = await renderSettings([{ isFinished: false }]);

    await pickBackup(phone, text);
    await pressControls(['Restore', 'History']);

    expect(listLabels(/Oct/)).toEqual([
      expect.stringMatching(/^Hawks 0–0 Owls · In progress/),
      'Lions 0–0 Bears · Sat 12 Oct, 14:05',
    ]);
  });

  test('runs once after a double tap', async () => {
    const text = await createBackupText();
    await pickBackup(await renderSettings([]), text);

    await doublePressControl('Restore');

    expect(readText('toast')).toBe('Restored 2 games');
    expect(listVisibleScreens()).toEqual(['settings']);
  });

  test('that cannot write says how far it got', async () => {
    const text = await createBackupText();
    const phone = await renderSettings([]);
    await pickBackup(phone, text);
    setReadOnly(phone, true);

    await pressControl('Restore');

    expect(screen.getByText(/^Restored 0 of 2 games.*same backup again/)).toBeOnTheScreen();
  });
});

describe('a long restore', () => {
  let phone;

  beforeEach(async () => {
    const text = await createBackupText(Array(25).fill({}));
    phone = await renderSettings([]);
    await pickBackup(phone, text);
    await pressControl('Restore');
  });

  test('shows how many games are written', () => {
    expect(screen.getByText(`${countGames(phone.database)} of 25 games`)).toBeOnTheScreen();
    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({
      now: (countGames(phone.database) * 100) / 25,
    });
  });

  test('is not dismissed by Back', async () => {
    await pressSystemBack(phone);

    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  });

  test('confirms when every game is written', async () => {
    await waitForTransfer();

    expect(readText('toast')).toBe('Restored 25 games');
    expect(countGames(phone.database)).toBe(25);
  });
});

describe('a rejected file', () => {
  test.each([
    { name: 'another app’s JSON', corrupt: () => '{"games":[]}', cause: /another app’s data/ },
    { name: 'a picture', corrupt: () => '\uFFFDPNG\r\n\u001A\n', cause: /may be a picture/ },
    { name: 'an empty file', corrupt: () => '', cause: /file is empty/ },
    { name: 'a truncated file', corrupt: (text) => text.slice(0, -40), cause: /incomplete/ },
    {
      name: 'a newer format',
      corrupt: editBackup((backup) => (backup.formatVersion += 1)),
      cause: /newer version/,
    },
    {
      name: 'overlapping segments',
      corrupt: editBackup(({ games }) => (games[0].segments[1].startedAt -= SECOND)),
      cause: /game 1 has possessions that overlap/,
    },
    {
      name: 'duplicate ids',
      corrupt: editBackup(({ games }) => (games[1].id = games[0].id)),
      cause: /game 2 has the same id/,
    },
  ])('$name gets its cause and changes nothing', async ({ corrupt, cause }) => {
    const text = corrupt(await createBackupText());
    const phone = await renderSettings([{}]);
    const previousRows = dumpDatabase(phone.database);

    await pickBackup(phone, text);

    expect(screen.getByText(cause)).toBeOnTheScreen();
    expect(dumpDatabase(phone.database)).toEqual(previousRows);
  });

  test('a file over 100 MB gets its cause without being read', async () => {
    const { fileService } = await renderSettings();
    const file = { ...createPickedFile(''), sizeBytes: 100_000_001 };
    fileService.pickFile.mockResolvedValue(file);

    await pressControl('Restore from a backup');

    expect(screen.getByText(/too large.*100 MB at most/)).toBeOnTheScreen();
    expect(file.readText).not.toHaveBeenCalled();
  });
});
