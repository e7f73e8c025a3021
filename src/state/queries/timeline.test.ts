import { MINUTE, SECOND } from '../../../test/support/createTestPhone';
import {
  advanceTime,
  getLiveGame,
  holdPossession,
  readRecord,
  recordEvents,
  startTestGame,
} from '../../../test/support/storeSteps';
import { buildTimeline, formatEntryTime } from '../../domain/game/timeline';
import { incrementCount } from '../actions/correctionActions';
import { endLivePeriod, pausePossession, setPossession } from '../actions/liveActions';
import { undoLastEvent } from '../actions/undoActions';

function readEntries(stores, filter = 'shots') {
  return buildTimeline(readRecord(stores), filter).flatMap(({ entries }) => entries);
}

test('periods and their entries are newest first, with the running score', () => {
  const stores = startTestGame();
  recordEvents(stores, 1, 'shotMiss', 'goal');
  endLivePeriod(stores);
  recordEvents(stores, 2, 'goal');

  expect(buildTimeline(readRecord(stores), 'shots')).toMatchObject([
    { period: 2, entries: [{ score: { 1: 1, 2: 1 } }] },
    { period: 1, entries: [{ score: { 1: 1, 2: 0 } }, { score: { 1: 0, 2: 0 } }] },
  ]);
});

test.each([
  ['shots', [{ type: 'shotMiss' }, { type: 'shotOnNet' }, { type: 'goal' }]],
  ['passes', [{ type: 'passAttempt' }, { type: 'passComplete' }]],
  ['possession', [{ kind: 'segment', side: 2 }]],
])('the %s filter lists only its own entries that still count', (filter, expected) => {
  const stores = startTestGame();
  setPossession(stores, 2);
  recordEvents(stores, 1, 'goal', 'shotOnNet', 'shotMiss', 'passComplete', 'passAttempt', 'goal');
  undoLastEvent(stores);

  expect(readEntries(stores, filter)).toMatchObject(expected);
});

test("an event's time runs from the first tap and includes stoppages", () => {
  const stores = startTestGame();
  advanceTime(stores, 20 * MINUTE);
  holdPossession(stores, 1, MINUTE);
  pausePossession(stores);
  advanceTime(stores, 90 * SECOND);
  recordEvents(stores, 1, 'goal');

  expect(readEntries(stores).map(formatEntryTime)).toEqual(['2:30']);
});

test('the second half starts at 0:00', () => {
  const stores = startTestGame();
  holdPossession(stores, 1, 5 * MINUTE);
  endLivePeriod(stores);
  advanceTime(stores, 10 * MINUTE);
  recordEvents(stores, 2, 'shotMiss');

  expect(readEntries(stores).map(formatEntryTime)).toEqual(['0:00']);
});

test('a correction reads "Added later" and counts toward the score from its own period', () => {
  const stores = startTestGame();
  setPossession(stores, 1);
  endLivePeriod(stores);
  recordEvents(stores, 2, 'goal');
  incrementCount(stores, getLiveGame(stores).id, { side: 1, type: 'goal' }, 1);

  expect(readEntries(stores).map((entry) => [formatEntryTime(entry), entry.score])).toEqual([
    ['0:00', { 1: 1, 2: 1 }],
    ['Added later', { 1: 1, 2: 0 }],
  ]);
});
