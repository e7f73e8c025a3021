import { buildGame, buildSetup } from '../../../test/support/builders';
import { START_TIME } from '../../../test/support/createTestPhone';
import { listCsvCells } from '../../../test/support/readCsv';
import {
  holdPossession,
  launchTestStores,
  readRecord,
  recordEvents,
  startTestGame,
} from '../../../test/support/storeSteps';
import { createCounters } from '../../domain/setup/gameCounters';
import { exportGameTotals } from '../../state/actions/files/gameExports';
import { endLivePeriod } from '../../state/actions/live/liveActions';
import { readLiveTimestamp } from '../../state/clock';

function listTotals(stores, ...headers) {
  return listCsvCells(
    exportGameTotals(stores, readRecord(stores), readLiveTimestamp(stores)),
    headers,
  );
}

test('there is a row for each team and period, with an empty cell for no value', () => {
  const stores = startTestGame();
  recordEvents(stores, 1, 'goal', 'shotOnNet', 'shotOnNet');
  endLivePeriod(stores);
  recordEvents(stores, 2, 'goal', 'goal');

  expect(listTotals(stores, 'Team', 'Period', 'Goals', 'Goal %')).toEqual([
    ['Hawks', '1st half', '1', '33.3'],
    ['Hawks', '2nd half', '0', ''],
    ['Owls', '1st half', '0', ''],
    ['Owls', '2nd half', '2', '100'],
  ]);
});

test('65.123 seconds of possession are 65 in a region with a decimal comma', () => {
  const stores = startTestGame();
  stores.services.locale.getDecimalSeparator.mockReturnValue(',');
  holdPossession(stores, 1, 65_123);

  expect(listTotals(stores, 'Possession time (s)')).toEqual([['65'], ['0']]);
});

test('Save % is empty for the team whose opponent’s shots were not tracked', () => {
  const stores = startTestGame();
  recordEvents(stores, 1, 'goal', 'shotOnNet');
  recordEvents(stores, 2, 'goal');

  expect(listTotals(stores, 'Shots tracked', 'Save %')).toEqual([
    ['Yes', ''],
    ['No', '50'],
  ]);
});

test('a group that the system lacks is neither tracked nor untracked', () => {
  const stores = startTestGame({ scoringSystemId: 'basketball' });
  recordEvents(stores, 1, 'twoPointerMiss');

  expect(listTotals(stores, 'Shots tracked', 'Passes tracked')).toEqual([
    ['Yes', ''],
    ['No', ''],
  ]);
});

test('a counter is 0 for a side that had its button, and empty for one that did not', () => {
  const layout = { buttonLayout: 'myTeam' };
  const stores = startTestGame({ ...layout, counters: createCounters(['corner'], layout) });

  expect(listTotals(stores, 'Corners', 'Corners tracked')).toEqual([
    ['0', 'Yes'],
    ['', 'No'],
  ]);
});

test('a counter with the name of another column gets its own header', () => {
  const stores = startTestGame({ counters: createCounters(['custom:Team'], buildSetup()) });
  recordEvents(stores, 1, 'custom:Team');

  expect(listTotals(stores, 'Team', 'Team (counter)')[0]).toEqual(['Hawks', '1']);
});

test('an entered result has a row for each team, and no statistic', () => {
  const enteredResult = { score: { 1: 3, 2: 1 }, goalCounts: null, isAfterOvertime: false };
  const record = {
    game: buildGame({ state: 'finished', enteredResult }),
    events: [],
    segments: [],
  };

  const file = exportGameTotals(launchTestStores(), record, START_TIME);

  expect(listCsvCells(file, ['Period', 'Period score', 'Goals', 'Shots on net'])).toEqual([
    ['Full game', '3', '', ''],
    ['Full game', '1', '', ''],
  ]);
});
