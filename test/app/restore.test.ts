import { screen } from '@testing-library/react-native';
import { createPickedFile, SECOND, setReadOnly } from '../support/createTestPhone';
import { dumpDatabase } from '../support/databaseProbes';
import { listHeadings, listLabels, listVisibleScreens, readText } from '../support/readScreen';
import {
  doublePressControl,
  pressControl,
  pressControls,
  pressSystemBack,
} from '../support/renderApp';
import {
  createBackupText,
  pickBackup,
  renderSettings,
  saveBackup,
  waitForTransfer,
} from './support/backupSteps';
import { countGames } from './support/readDatabase';
import { holdPossession, logEvents } from './support/seedGames';

const GAMES = [{ steps: [holdPossession(1, 30 * SECOND), holdPossession(2, SECOND)] }, {}];

/** Returns a function that applies `mutate` to the parsed text of a backup. */
function editBackup(mutate) {
  return (text) => {
    const backup = JSON.parse(text);
    mutate(backup);
    return JSON.stringify(backup);
  };
}

describe('a restore', () => {
  test('says what it will add before it writes', async () => {
    const text = await createBackupText(GAMES);
    const phone = await renderSettings([]);

    await pickBackup(phone, text);

    expect(listHeadings()).toEqual(['Restore 2 games?']);
    expect(countGames(phone.database)).toBe(0);
  });

  test('says when every game is already here', async () => {
    const phone = await renderSettings(GAMES);

    await pickBackup(phone, await saveBackup(phone));

    expect(listHeadings()).toEqual(['Nothing to restore']);
    expect(screen.getByText(/already has 2 games from it/)).toBeOnTheScreen();
  });

  test.each(['readPrefix', 'readText'])(
    'can be cancelled and repeated when %s stalls',
    async (method) => {
      const text = await createBackupText(GAMES);
      const phone = await renderSettings([]);
      const stalledFile = { ...createPickedFile(text), [method]: () => new Promise(() => {}) };
      phone.fileService.pickFile.mockResolvedValue(stalledFile);

      await pressControls(['Restore from a backup', 'Cancel']);
      await pickBackup(phone, text);

      expect(listHeadings()).toEqual(['Restore 2 games?']);
    },
  );

  test('adds its unfinished game as Not finished when one is in progress here', async () => {
    const text = await createBackupText([
      { names: ['Lions', 'Bears'], steps: [logEvents(1, 'goal')], isFinished: false },
    ]);
    const phone = await renderSettings([{ isFinished: false }]);

    await pickBackup(phone, text);
    await pressControls(['Restore', 'History']);

    expect(listLabels(/Oct/)).toEqual([
      expect.stringMatching(/^Hawks 0–0 Owls · In progress/),
      expect.stringMatching(/^Lions 1–0 Bears.*Not finished/),
    ]);
  });

  test('runs once after a double tap', async () => {
    const text = await createBackupText(GAMES);
    await pickBackup(await renderSettings([]), text);

    await doublePressControl('Restore');

    expect(readText('toast')).toBe('Restored 2 games');
    expect(listVisibleScreens()).toEqual(['settings']);
  });

  test('that cannot write says how far it got', async () => {
    const text = await createBackupText(GAMES);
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

  test('says how far it got when it is cancelled', async () => {
    await pressControl('Cancel');

    expect(screen.getByText(/^Restored 10 of 25 games/)).toBeOnTheScreen();
    expect(countGames(phone.database)).toBe(10);
  });

  test('confirms when every game is written', async () => {
    await waitForTransfer();

    expect(readText('toast')).toBe('Restored 25 games');
    expect(countGames(phone.database)).toBe(25);
  });
});

describe('a rejected file', () => {
  const SECOND_GAP_INDEX = 4;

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
      corrupt: editBackup(({ games }) => (games[0].segments[SECOND_GAP_INDEX] -= SECOND)),
      cause: /game 1 has possessions that overlap/,
    },
    {
      name: 'duplicate ids',
      corrupt: editBackup(({ games }) => (games[1].id = games[0].id)),
      cause: /game 2 has the same id/,
    },
  ])('$name gets its cause and changes nothing', async ({ corrupt, cause }) => {
    const text = corrupt(await createBackupText(GAMES));
    const phone = await renderSettings([{}]);
    const previousRows = dumpDatabase(phone.database);

    await pickBackup(phone, text);

    expect(screen.getByText(cause)).toBeOnTheScreen();
    expect(dumpDatabase(phone.database)).toEqual(previousRows);
  });

  test('a file over 100 MB gets its cause without being read', async () => {
    const { fileService } = await renderSettings(GAMES);
    const file = { ...createPickedFile(''), sizeBytes: 100_000_001 };
    fileService.pickFile.mockResolvedValue(file);

    await pressControl('Restore from a backup');

    expect(screen.getByText(/too large.*100 MB at most/)).toBeOnTheScreen();
    expect(file.readText).not.toHaveBeenCalled();
  });
});
