import { buildEventCounts, buildTeams } from '../../../test/support/builders';
import { SECOND, START_TIME } from '../../../test/support/createTestPhone';
import {
  advanceTime,
  AUTOMATIC_POSSESSION,
  getLiveGame,
  getToast,
  readPossessionMs,
  readRecord,
  recordEvents,
  relaunchStores,
  startTestGame,
} from '../../../test/support/storeSteps';
import { getEventCounts } from '../../domain/game/eventCounts';
import { getLiveStatus } from '../../domain/game/gameStatus';
import { editTimelineSegment } from './correctionActions';
import { endLivePeriod, pausePossession } from './liveActions';
import { undoLastEvent } from './undoActions';

test('Undo voids the latest event that counts, whichever team it belongs to', () => {
  const stores = startTestGame();
  recordEvents(stores, 1, 'goal', 'shotMiss');
  recordEvents(stores, 2, 'goal');

  undoLastEvent(stores);
  undoLastEvent(stores);

  expect(getEventCounts(getLiveGame(stores))).toEqual(buildEventCounts({ goal: 1 }));
});

test('Undo works after a relaunch', () => {
  const stores = startTestGame();
  recordEvents(stores, 1, 'goal');

  undoLastEvent(relaunchStores(stores));

  expect(readRecord(stores).events).toMatchObject([{ isVoided: true }]);
});

test('Undo shows no toast when there is nothing to undo', () => {
  const stores = startTestGame();

  undoLastEvent(stores);

  expect(getToast(stores)).toBeNull();
});

test.each([
  ['Owls', 'Undid Owls Shot on net'],
  ['Hawks', 'Undid Hawks (2) Shot on net'],
])('in Hawks against %s the toast reads "%s"', (team2Name, message) => {
  const stores = startTestGame({ teams: buildTeams('Hawks', team2Name) });
  recordEvents(stores, 2, 'shotOnNet');

  undoLastEvent(stores);

  expect(getToast(stores)).toEqual({ kind: 'undo', message });
});

test('the toast names an earlier period', () => {
  const stores = startTestGame();
  recordEvents(stores, 1, 'goal');
  endLivePeriod(stores);

  undoLastEvent(stores);

  expect(getToast(stores).message).toBe('Undid Hawks Goal (1st half)');
});

test.each([
  [['goal'], 'Half-time'],
  [['passAttempt', 'goal'], '2nd half'],
])('one Undo after the half-time taps %j leaves the status "%s"', (types, label) => {
  const stores = startTestGame();
  recordEvents(stores, 1, 'goal');
  endLivePeriod(stores);
  recordEvents(stores, 2, ...types);

  undoLastEvent(stores);

  expect(getLiveStatus(getLiveGame(stores)).label).toBe(label);
});

describe('with automatic possession', () => {
  function recordPasses(...teams) {
    const stores = startTestGame(AUTOMATIC_POSSESSION);
    for (const side of teams) {
      recordEvents(stores, side, 'passComplete');
      advanceTime(stores, 10 * SECOND);
    }
    return stores;
  }

  test('undoing a pass that took possession returns its time to the other team', () => {
    const stores = recordPasses(1, 2);

    undoLastEvent(relaunchStores(stores));

    expect(readRecord(stores)).toMatchObject({
      game: { state: 'running', possessionSide: 1, possessionMs: { 1: 0, 2: 0 } },
      segments: [{ side: 1, startedAt: START_TIME, endedAt: null }],
    });
  });

  test('undoing a pass that kept possession leaves the clock alone', () => {
    const stores = recordPasses(1, 2, 2);

    undoLastEvent(stores);

    expect(readPossessionMs(stores)).toEqual({ 1: 10 * SECOND, 2: 20 * SECOND });
  });

  test('undoing a pass whose segment has closed leaves the clock alone', () => {
    const stores = recordPasses(1, 2);
    pausePossession(stores);

    undoLastEvent(stores);

    expect(readPossessionMs(stores)).toEqual({ 1: 10 * SECOND, 2: 10 * SECOND });
  });

  test('undoing a pass that ended a pause returns to that pause', () => {
    const stores = recordPasses(1);
    pausePossession(stores);
    recordEvents(stores, 2, 'passComplete');

    undoLastEvent(stores);

    expect(getLiveGame(stores)).toMatchObject({ state: 'paused', possessionSide: 1 });
  });

  test('undoing every pass returns to a game that has not started', () => {
    const stores = recordPasses(1, 2);

    undoLastEvent(stores);
    undoLastEvent(stores);

    expect(readRecord(stores)).toMatchObject({
      game: { state: 'setup', possessionSide: null, periods: [] },
      segments: [],
    });
  });

  test('undoing a pass does not lengthen a segment that was shortened', () => {
    const stores = recordPasses(1, 2);
    const { game, segments } = readRecord(stores);
    editTimelineSegment(stores, game.id, segments[0].sequence, { side: 1, durationMs: SECOND });

    undoLastEvent(stores);

    expect(readPossessionMs(stores)).toEqual({ 1: SECOND, 2: 0 });
  });
});
