import initializeSqlite from '@sqlite.org/sqlite-wasm';
import { createRoot } from 'react-dom/client';
import { App } from '../src/app/App';
import type { Database } from '../src/services/Database';
import { browserClock, createBrowserServices } from './createBrowserServices';
import { keepFocusAfterTouch } from './keepFocusAfterTouch';
import { measureTransactions } from './measureTransactions';
import { loadScenario } from './scenarios';
import { upgradeLocalStorage } from './upgradeLocalStorage';
import { wrapLocalStorageDatabase, wrapWasmDatabase } from './wasmDatabase';
import './preview.css';

const sqlite = await initializeSqlite();
const parameters = new URLSearchParams(location.search);

function createDatabase(): Database {
  if (!parameters.has('scenario')) {
    upgradeLocalStorage(sqlite);
    return wrapLocalStorageDatabase(new sqlite.oo1.JsStorageDb('local'));
  }
  return loadScenario(wrapWasmDatabase(new sqlite.oo1.DB(':memory:')), browserClock, parameters);
}

const database = parameters.has('timeTransactions')
  ? measureTransactions(createDatabase())
  : createDatabase();
const services = createBrowserServices(() => database);
keepFocusAfterTouch();

// The benchmark measures the launch from this mark, which excludes generating the sample games.
performance.mark('appLaunch');
createRoot(document.querySelector('#root') ?? document.body).render(<App services={services} />);
