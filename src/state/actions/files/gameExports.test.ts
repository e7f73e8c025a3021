import { buildGame, buildTeams } from '../../../../test/support/builders';
import { createClubStores } from '../../../../test/support/clubFixture';
import { SECOND, START_TIME } from '../../../../test/support/createTestPhone';
import { launchScenarioStores } from '../../../../test/support/launchScenarioStores';
import { recordPlayerEvent } from '../../../../test/support/playerSteps';
import { listCsvCells, parseCsvRows } from '../../../../test/support/readCsv';
import {
  getLiveGame,
  holdPossession,
  launchTestStores,
  readAllRecords,
  readRecord,
  recordEvents,
  startTestGame,
} from '../../../../test/support/storeSteps';
import { getPoints } from '../../../domain/game/score';
import { readLiveTimestamp } from '../../clock';
import { incrementCount } from '../corrections/correctionActions';
import { endLiveGame, endLivePeriod } from '../live/liveActions';
import { undoLastEvent } from '../live/undoActions';
import { saveSettings } from '../settingsActions';
import { exportGameEvents, exportGamePlayers, exportGameTotals } from './gameExports';

const LEADING_HEADERS = 'Game ID,Date,Sport,Status,Team,Opponent,Period';
const RESULT_HEADERS = [
  'Game score',
  'Team game score',
  'Opponent game score',
  'Team shootout',
  'Result',
];

function exportLiveGame(exportCsv, stores) {
  return exportCsv(stores, readRecord(stores), readLiveTimestamp(stores));
}

describe.each([
  [
    'totals',
    exportGameTotals,
    'Goals,Shots on net,Shot attempts,Shots missed,Goal %,On net %,Saves,Save %,Passes completed,Pass attempts,Pass %,Strings of 3+ passes,Longest pass string,Possession %,Possession time (s),Possessions,Average possession (s),Longest possession (s)',
  ],
  ['events', exportGameEvents, 'Time in period (s),Event,Added later,Team score,Opponent score'],
])('the %s file', (_content, exportCsv, version1Headers) => {
  function readFirstRow(setupOverrides, ...types) {
    const stores = startTestGame(setupOverrides);
    recordEvents(stores, 1, ...types);
    return parseCsvRows(exportLiveGame(exportCsv, stores))[0];
  }

  test.each(['goals', 'volleyball'])(
    'starts with the columns of version 1 in %s',
    (scoringSystemId) => {
      const { text } = exportLiveGame(
        exportCsv,
        startTestGame({ scoringSystemId, regulationPeriodCount: 3 }),
      );

      expect(text).toContain(`\uFEFF${LEADING_HEADERS},${version1Headers},`);
    },
  );

  test('follows the phone’s region', () => {
    const stores = startTestGame();
    stores.services.locale.getDecimalSeparator.mockReturnValue(',');

    expect(exportLiveGame(exportCsv, stores).text).toContain('Game ID;Date;');
  });

  test('has the local date and the competition', () => {
    expect(readFirstRow({ competition: 'Spring' }, 'goal')).toMatchObject({
      Date: '2024-10-12 14:05',
      Competition: 'Spring',
    });
  });

  test('tells identical names apart', () => {
    const row = readFirstRow({ teams: buildTeams('Hawks', 'Hawks') }, 'goal');

    expect(row).toMatchObject({ Team: 'Hawks (1)', Opponent: 'Hawks (2)' });
  });

  test('has a score of goals and points as text and as totals', () => {
    expect(readFirstRow({ scoringSystemId: 'gaelicFootball' }, 'goal', 'twoPointer')).toMatchObject(
      {
        'Game score': '1-02 (5) – 0-00 (0)',
        'Team game score': '5',
        Result: '',
      },
    );
  });

  test('has the sets won', () => {
    const stores = startTestGame({ scoringSystemId: 'volleyball', regulationPeriodCount: 3 });
    recordEvents(stores, 1, 'kill', 'ace');
    endLivePeriod(stores);
    recordEvents(stores, 1, 'point');
    endLiveGame(stores);

    expect(listCsvCells(exportLiveGame(exportCsv, stores), RESULT_HEADERS)[0]).toEqual([
      '2–0',
      '2',
      '0',
      '',
      'Win',
    ]);
  });

  test('has the shootout of a game with no event', () => {
    const stores = startTestGame({ sport: 'Soccer' });
    endLiveGame(stores, { 1: 3, 2: 4 });

    expect(listCsvCells(exportLiveGame(exportCsv, stores), RESULT_HEADERS)[0]).toEqual([
      '0–0 (3–4 pens)',
      '0',
      '0',
      '3',
      'Loss',
    ]);
  });

  test('has the score of an entered result', () => {
    const file = exportCsv(launchTestStores(), buildEnteredResult(), START_TIME);

    expect(listCsvCells(file, RESULT_HEADERS)[0]).toEqual(['3–1', '3', '1', '', 'Win']);
  });
});

function buildEnteredResult() {
  const enteredResult = { score: { 1: 3, 2: 1 }, goalCounts: null, isAfterOvertime: false };
  return { game: buildGame({ state: 'finished', enteredResult }), events: [], segments: [] };
}

test.each([
  ['Period score', exportGameTotals],
  ['Points', exportGameEvents],
])('%s sums to a team’s points in every system', (header, exportCsv) => {
  const stores = launchScenarioStores('sports');
  const records = readAllRecords(stores);

  const sums = records.map((record) =>
    parseCsvRows(exportCsv(stores, record, START_TIME))
      .filter((row) => row.Team === 'Hawks')
      .reduce((sum, row) => sum + Number(row[header]), 0),
  );

  expect(sums).toEqual(records.map(({ game }) => getPoints(game, null)[1]));
});

test('events have a row for each event that counts', () => {
  const stores = startTestGame();
  holdPossession(stores, 1, 12.9 * SECOND);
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

  expect(listCsvCells(exportLiveGame(exportGameEvents, stores), headers)).toEqual([
    ['Hawks', 'Goal', '12', 'No', '1', '0'],
    ['Owls', 'Shot on net', '', 'Yes', '0', '1'],
  ]);
});

test('an event names its player and its assist', () => {
  const file = exportLiveGame(exportGameEvents, createClubStores());

  expect(listCsvCells(file, ['Player', 'Shirt number', 'Assist'])).toEqual([
    ['Maya Reyes', '#00', 'Luca Bell'],
  ]);
});

test('a players file has a fraction as two columns, and a row for no player', () => {
  const stores = startTestGame({ scoringSystemId: 'basketball' });
  recordPlayerEvent(stores, 1, 'threePointer', 'Maya #7');
  recordPlayerEvent(stores, 1, 'twoPointerMiss', 'Maya #7');
  recordEvents(stores, 1, 'twoPointer');
  const headers = ['Player', 'Field goal (scored)', 'Field goal (attempts)', 'Points'];

  expect(listCsvCells(exportLiveGame(exportGamePlayers, stores), headers)).toEqual([
    ['Maya', '1', '2', '3'],
    ['No player', '1', '1', '2'],
  ]);
});

test.each([
  ['events', exportGameEvents],
  ['players', exportGamePlayers],
])('without player names, the %s file has numbers or initials', (_content, exportCsv) => {
  const stores = createClubStores();
  saveSettings(stores, { arePlayerNamesShared: false });

  const { text } = exportLiveGame(exportCsv, stores);

  expect(text).toMatch(/#00[^]*L\.B\./);
  expect(text).not.toMatch(/Maya|Reyes|Luca|Bell/);
});
