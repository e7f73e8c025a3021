import Papa from 'papaparse';
import { buildTeams } from '../../../test/support/builders';
import { SECOND, START_TIME } from '../../../test/support/createTestPhone';
import {
  getLiveGame,
  holdPossession,
  readRecord,
  recordEvents,
  startTestGame,
} from '../../../test/support/storeSteps';
import { incrementCount } from '../../state/actions/correctionActions';
import { endLivePeriod } from '../../state/actions/liveActions';
import { undoLastEvent } from '../../state/actions/undoActions';
import { readLiveTimestamp } from '../../state/clock';
import { createEventsCsv, createTotalsCsv, listTotalsRows } from './csv';

function exportTotals(stores) {
  return createTotalsCsv(
    'totals.csv',
    listTotalsRows(readRecord(stores), readLiveTimestamp(stores)),
  ).text;
}

function exportEvents(stores) {
  return createEventsCsv('events.csv', readRecord(stores)).text;
}

function parseRows(text) {
  return Papa.parse(text, { header: true, skipEmptyLines: true }).data;
}

describe.each([
  ['totals', exportTotals],
  ['events', exportEvents],
])('the %s file', (_content, exportCsv) => {
  function exportOneGoal(setupOverrides) {
    const stores = startTestGame(setupOverrides);
    recordEvents(stores, 1, 'goal');
    return exportCsv(stores);
  }

  test('has a byte-order mark and CRLF line endings', () => {
    expect(exportOneGoal()).toMatch(/^\uFEFF([^\r\n]+\r\n)+$/);
  });

  test('has the local date in ISO 8601 with its offset', () => {
    const [row] = parseRows(exportOneGoal());

    expect(row.Date).toMatch(/^2024-10-12T14:05:00(Z|[+-]\d\d:\d\d)$/);
    expect(Date.parse(row.Date)).toBe(START_TIME);
  });

  test.each([
    ['Hawks, "A"', '"Hawks, ""A"""'],
    ['Ünïon', 'Ünïon'],
    ['Owls 🦉', 'Owls 🦉'],
    ['=1+1', `"'=1+1"`],
    ['+1', `"'+1"`],
    ['-1', `"'-1"`],
    ['@home', `"'@home"`],
  ])('writes the team or sport %s as %s', (name, cell) => {
    const text = exportOneGoal({ teams: buildTeams(name), sport: name });

    expect(text).toContain(`,${cell},In progress,${cell},Owls,`);
  });

  test('tells identical names apart', () => {
    const [row] = parseRows(exportOneGoal({ teams: buildTeams('Hawks', 'Hawks') }));

    expect(row).toMatchObject({ Team: 'Hawks (1)', Opponent: 'Hawks (2)' });
  });
});

test('totals have a row for each team and period, with an empty cell for no value', () => {
  const stores = startTestGame();
  holdPossession(stores, 1, 90_500);
  recordEvents(stores, 1, 'goal', 'shotOnNet', 'shotOnNet');
  endLivePeriod(stores);
  recordEvents(stores, 2, 'goal', 'goal');
  const headers = ['Team', 'Period', 'Goals', 'Goal %', 'Possession time (s)'];

  const rows = parseRows(exportTotals(stores));

  expect(rows.map((row) => headers.map((header) => row[header]))).toEqual([
    ['Hawks', '1st half', '1', '33.3', '90.5'],
    ['Hawks', '2nd half', '0', '', '0'],
    ['Owls', '1st half', '0', '', '0'],
    ['Owls', '2nd half', '2', '100', '0'],
  ]);
});

test('events have a row for each event that counts', () => {
  const stores = startTestGame();
  holdPossession(stores, 1, 12 * SECOND);
  recordEvents(stores, 1, 'goal', 'shotMiss');
  undoLastEvent(stores);
  incrementCount(stores, getLiveGame(stores).id, { side: 2, type: 'shotOnNet' }, null);
  const headers = [
    'Team',
    'Event',
    'Time in period (s)',
    'Added later',
    'Team score',
    'Opponent score',
  ];

  const rows = parseRows(exportEvents(stores));

  expect(rows.map((row) => headers.map((header) => row[header]))).toEqual([
    ['Hawks', 'Goal', '12', 'No', '1', '0'],
    ['Owls', 'Shot on net', '', 'Yes', '0', '1'],
  ]);
});
