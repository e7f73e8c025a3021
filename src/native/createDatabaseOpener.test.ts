import { NitroSQLite, open } from 'react-native-nitro-sqlite';
import { createDatabaseOpener } from './createDatabaseOpener';

jest.mock('react-native-nitro-sqlite', () => ({
  open: jest.fn(),
  NitroSQLite: { native: { close: jest.fn() } },
}));

const openMock = open as jest.Mock;
const connection = { execute: jest.fn(), close: jest.fn() };

function failNextOpen(message: string) {
  openMock.mockImplementationOnce(() => {
    throw new Error(message);
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  openMock.mockReturnValue(connection);
});

test('executeSql binds the parameters and returns the rows as an array', () => {
  connection.execute.mockReturnValue({ rows: { _array: [{ name: 'Hawks' }], length: 1 } });
  const openDatabase = createDatabaseOpener();

  const rows = openDatabase().executeSql('SELECT ? AS name', ['Hawks']);

  expect(connection.execute).toHaveBeenCalledWith('SELECT ? AS name', ['Hawks']);
  expect(rows).toEqual([{ name: 'Hawks' }]);
});

test('opening runs no SQL', () => {
  const openDatabase = createDatabaseOpener();

  openDatabase();

  expect(connection.execute).not.toHaveBeenCalled();
});

test('a second open closes the first connection', () => {
  const openDatabase = createDatabaseOpener();
  openDatabase();

  openDatabase();

  expect(connection.close).toHaveBeenCalledTimes(1);
});

test('a retry after a failed open does not close the same connection twice', () => {
  const openDatabase = createDatabaseOpener();
  openDatabase();
  failNextOpen('unable to open database file');
  expect(openDatabase).toThrow();

  openDatabase();

  expect(connection.close).toHaveBeenCalledTimes(1);
});

test('a connection left open by a JavaScript reload is replaced', () => {
  const openDatabase = createDatabaseOpener();
  failNextOpen('Database team-stats.sqlite is already open.');

  openDatabase();

  expect(NitroSQLite.native.close).toHaveBeenCalledWith('team-stats.sqlite');
  expect(openMock).toHaveLastReturnedWith(connection);
});

test('any other open error reaches the caller', () => {
  const openDatabase = createDatabaseOpener();
  failNextOpen('unable to open database file');

  expect(openDatabase).toThrow('unable to open database file');
});
