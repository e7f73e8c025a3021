import { screen } from '@testing-library/react-native';
import { SECOND } from '../support/createTestPhone';
import { dumpDatabase, setFreePageCount } from '../support/databaseProbes';
import { listHeadings, listVisibleScreens } from '../support/readScreen';
import { createAppPhone, getControl, pressControl, renderApp } from '../support/renderApp';
import { createVersion1Phone } from '../support/version1Fixtures';
import {
  createPhoneWithGames,
  holdPossession,
  logEvents,
  renderRunningGame,
  renderWithGames,
} from './support/seedGames';

function createThrowingFunction(message) {
  return () => {
    throw new Error(message);
  };
}

describe('a database that does not open', () => {
  test.each([
    { sqliteMessage: 'database or disk is full', cause: /out of storage/ },
    { sqliteMessage: 'database disk image is malformed', cause: /is damaged/ },
    { sqliteMessage: 'disk I/O error', cause: /storage didn’t respond/ },
  ])('names the cause of "$sqliteMessage"', async ({ sqliteMessage, cause }) => {
    const phone = createAppPhone();
    phone.openDatabase.mockImplementation(createThrowingFunction(sqliteMessage));

    await renderApp(phone);

    expect(listHeadings()).toEqual(['Couldn’t open your games']);
    expect(screen.getByText(cause)).toBeOnTheScreen();
  });

  test('is left untouched when it is from a newer version', async () => {
    const phone = createPhoneWithGames([{ steps: [logEvents(1, 'goal')] }]);
    phone.database.executeSql('PRAGMA user_version = 999');
    const previousRows = dumpDatabase(phone.database);

    await renderApp(phone);
    await pressControl('Try again');

    expect(screen.getByText(/newer version of Team Stats/)).toBeOnTheScreen();
    expect(dumpDatabase(phone.database)).toEqual(previousRows);
    expect(phone.database.executeSql('PRAGMA user_version')).toEqual([{ user_version: 999 }]);
  });

  test('shows the games once Try again succeeds', async () => {
    const phone = createPhoneWithGames([{}]);
    phone.openDatabase.mockImplementationOnce(createThrowingFunction('database or disk is full'));
    await renderApp(phone);

    await pressControl('Try again');

    expect(getControl(/^Hawks 0–0 Owls/)).toBeOnTheScreen();
  });
});

describe('an upgrade from version 1 on a full disk', () => {
  let phone;
  let version1Rows;

  beforeEach(async () => {
    phone = createVersion1Phone('history');
    version1Rows = dumpDatabase(phone.database);
    setFreePageCount(phone.database, 0);
    await renderApp(phone);
  });

  test('says why it failed', () => {
    expect(screen.getByText(/^Nothing has been deleted.*out of storage/)).toBeOnTheScreen();
  });

  test('leaves version 1 untouched', () => {
    expect(dumpDatabase(phone.database)).toEqual(version1Rows);
  });

  test('opens the running game on Try again, once there is space', async () => {
    setFreePageCount(phone.database, 100);

    await pressControl('Try again');

    expect(listVisibleScreens()).toEqual(['live']);
  });
});

describe('an error in a screen', () => {
  let consoleErrorSpy;

  beforeEach(() => {
    // React logs every error that a boundary catches.
    consoleErrorSpy = jest.spyOn(console, 'error').mockImplementation(() => {});
  });

  afterEach(() => {
    consoleErrorSpy.mockRestore();
  });

  async function pressWithFailingQueries(phone, controlName, message) {
    const executeSqlSpy = jest
      .spyOn(phone.database, 'executeSql')
      .mockImplementation(createThrowingFunction(message));
    await pressControl(controlName);
    executeSqlSpy.mockRestore();
  }

  test('offers a way back to History', async () => {
    const phone = await renderWithGames([{}]);
    await pressWithFailingQueries(phone, /^Hawks 0–0 Owls/, 'Unexpected failure');
    expect(listHeadings()).toEqual(['Something went wrong']);

    await pressControl('Back to your games');

    expect(getControl(/^Hawks 0–0 Owls/)).toBeOnTheScreen();
  });

  test('offers a way back to History when a running game’s Live Game fails every time', async () => {
    const phone = createPhoneWithGames([{ steps: [holdPossession(1, SECOND)], isFinished: false }]);
    phone.keepAwake.setEnabled.mockImplementation(createThrowingFunction('Unexpected failure'));
    await renderApp(phone);

    await pressControl('Back to your games');

    expect(listVisibleScreens()).toEqual(['history']);
  });

  test('names the cause when a query finds the database damaged', async () => {
    const phone = await renderApp();

    await pressWithFailingQueries(phone, 'Teams', 'database disk image is malformed');

    expect(screen.getByText(/file that holds your games is damaged/)).toBeOnTheScreen();
  });

  test('releases keep-awake', async () => {
    const phone = await renderRunningGame();

    await pressWithFailingQueries(phone, 'Summary', 'Unexpected failure');

    expect(phone.keepAwake.setEnabled).toHaveBeenLastCalledWith(false);
  });
});
