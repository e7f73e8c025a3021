import { closeTestDatabases, loadSqlite } from './testDatabase';

beforeAll(loadSqlite);
afterEach(closeTestDatabases);
