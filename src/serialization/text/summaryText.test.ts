import { recordCounts, recordScores } from '../../../test/support/analysisSteps';
import { BASKETBALL_SETUP, VOLLEYBALL_SETUP } from '../../../test/support/builders';
import { MINUTE, SECOND } from '../../../test/support/createTestPhone';
import {
  holdPossession,
  readRecord,
  recordEvents,
  startTestGame,
} from '../../../test/support/storeSteps';
import { createGameReport } from '../../domain/statistics/gameReport';
import { endLiveGame, endLivePeriod } from '../../state/actions/live/liveActions';
import { readDateStyle, readLiveTimestamp } from '../../state/clock';
import { formatSummaryText } from './summaryText';

function readLines(stores, period = null) {
  const report = createGameReport(readRecord(stores), {
    period,
    timestamp: readLiveTimestamp(stores),
    playerDirectory: new Map(),
  });
  return formatSummaryText(report, readDateStyle(stores)).split('\n');
}

function recordTwoHalves() {
  const stores = startTestGame({ sport: 'Soccer' });
  holdPossession(stores, 1, 30 * SECOND);
  recordEvents(stores, 1, 'goal', 'goal', 'shotMiss', 'passComplete');
  endLivePeriod(stores);
  holdPossession(stores, 2, 10 * SECOND);
  recordEvents(stores, 2, 'goal', 'passComplete', 'passAttempt');
  endLiveGame(stores);
  return stores;
}

test('the text has the score, the period scores and the main totals', () => {
  expect(readLines(recordTwoHalves())).toEqual([
    'Hawks 2–1 Owls',
    'Final · Soccer · Sat 12 Oct',
    '',
    '1st half: 2–0',
    '2nd half: 0–1',
    '',
    'Possession: 75.0% – 25.0%',
    'Shots on net: 2 – 1',
    'Shot attempts: 3 – 1',
    'Passes completed: 1 – 1',
    'Pass %: 100.0% – 50.0%',
  ]);
});

test("the text of one period has that period's score and says so", () => {
  expect(readLines(recordTwoHalves(), 2).slice(0, 2)).toEqual([
    'Hawks 0–1 Owls',
    '2nd half only · Soccer · Sat 12 Oct',
  ]);
});

test('a game with nothing tracked has only its score and status', () => {
  expect(readLines(startTestGame())).toEqual(['Hawks 0–0 Owls', 'In progress · Sat 12 Oct']);
});

test('a game with only goals claims nothing about shots', () => {
  const stores = startTestGame();
  recordScores(stores, '1121');
  endLiveGame(stores);

  expect(readLines(stores)).toEqual(['Hawks 3–1 Owls', 'Final · Sat 12 Oct']);
});

test("one side's shots are shared beside a dash", () => {
  const stores = startTestGame();
  recordEvents(stores, 1, 'goal', 'shotOnNet', 'shotMiss');
  recordEvents(stores, 2, 'goal');

  expect(readLines(stores).slice(3)).toEqual([
    'Shots on net: Hawks 2, Owls —',
    'Shot attempts: Hawks 3, Owls —',
  ]);
});

test('a tracked zero is shared as 0', () => {
  const stores = startTestGame({ buttonLayout: 'bothTeams' });
  recordEvents(stores, 1, 'shotOnNet');

  expect(readLines(stores)).toContain('Shots on net: 1 – 0');
});

test('possession is left out while a long idle spell is unanswered', () => {
  const stores = startTestGame();
  holdPossession(stores, 1, MINUTE);
  holdPossession(stores, 2, 11 * MINUTE);

  expect(readLines(stores)).toHaveLength(2);
});

test.each([
  [2, 'Half-time'],
  [4, 'Break'],
])('after the first of %i periods the status is "%s"', (regulationPeriodCount, status) => {
  const stores = startTestGame({ regulationPeriodCount });
  recordScores(stores, '1');
  endLivePeriod(stores);

  expect(readLines(stores)[1]).toBe(`${status} · Sat 12 Oct`);
});

test('the competition follows the status', () => {
  expect(readLines(startTestGame({ competition: 'U12 Spring' }))[1]).toBe(
    'In progress · U12 Spring · Sat 12 Oct',
  );
});

test('a percentage with nothing to divide by on either side is left out', () => {
  const stores = startTestGame(BASKETBALL_SETUP);
  recordCounts(stores, 1, { twoPointer: 1, twoPointerMiss: 1 });

  expect(readLines(stores).slice(3)).toEqual([
    'Field goal %: Hawks 50.0%, Owls —',
    '3-pointers: 0 – 0',
  ]);
});

test("a first set in play has that set's points", () => {
  const stores = startTestGame(VOLLEYBALL_SETUP);
  recordScores(stores, '112', 'point');

  expect(readLines(stores)).toContain('Set 1: 2–1');
});
