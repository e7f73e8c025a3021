import { buildEventCounts, buildTeams } from '../../../../test/support/builders';
import { SECOND, START_TIME } from '../../../../test/support/createTestPhone';
import { recordPasses } from '../../../../test/support/repairSteps';
import {
  advanceTime,
  AUTOMATIC_POSSESSION,
  getLiveGame,
  getToast,
  holdPossession,
  readPossessionMs,
  readRecord,
  recordEvents,
  relaunchStores,
  startTestGame,
} from '../../../../test/support/storeSteps';
import { getEventCounts } from '../../../domain/game/eventCounts';
import { getLiveStatus } from '../../../domain/game/gameStatus';
import { editTimelineSegment } from '../corrections/correctionActions';
import { endLivePeriod, pausePossession, resumePossession } from './liveActions';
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

  expect(getToast(stores)).toMatchObject({ kind: 'undo', message, action: { label: 'Put back' } });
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
  test('undoing a pass that took possession returns its time to the other team', () => {
    const stores = recordPasses(1, 2);

    undoLastEvent(relaunchStores(stores));

    expect(readRecord(stores)).toMatchObject({
      game: { state: 'running', possessionSide: 1, possessionMs: { 1: 0, 2: 0 } },
      segments: [{ side: 1, startedAt: START_TIME, endedAt: null }, { isVoided: true }],
    });
  });

  test('undoing a pass that kept possession leaves the clock alone', () => {
    const stores = recordPasses(1, 2, 2);

    undoLastEvent(stores);

    expect(readPossessionMs(stores)).toEqual({ 1: 10 * SECOND, 2: 20 * SECOND });
  });

  function undoMistakenPassAfter(stopClock) {
    const stores = startTestGame(AUTOMATIC_POSSESSION);
    recordEvents(stores, 1, 'passComplete');
    advanceTime(stores, 60 * SECOND);
    recordEvents(stores, 2, 'passComplete');
    advanceTime(stores, 20 * SECOND);
    stopClock(stores);
    advanceTime(stores, 5 * SECOND);
    undoLastEvent(stores);
    return stores;
  }

  test.each([
    ['Pause', pausePossession],
    ['the end of the period', endLivePeriod],
  ])('undoing a mistaken pass after %s returns its time', (_description, stopClock) => {
    const stores = undoMistakenPassAfter(stopClock);

    expect(readPossessionMs(stores)).toEqual({ 1: 80 * SECOND, 2: 0 });
  });

  test('the team that had the ball resumes after Pause and Undo of a mistaken pass', () => {
    const stores = undoMistakenPassAfter(pausePossession);

    resumePossession(stores);

    expect(getLiveGame(stores)).toMatchObject({ state: 'running', possessionSide: 1 });
  });

  test('undoing a mistaken pass at half-time gives nobody the ball', () => {
    const stores = undoMistakenPassAfter(endLivePeriod);

    expect(getLiveGame(stores)).toMatchObject({ state: 'paused', possessionSide: null });
  });

  test('undoing a pass whose segment is no longer the latest leaves the clock alone', () => {
    const stores = recordPasses(1, 2);
    holdPossession(stores, 1, SECOND);
    pausePossession(stores);

    undoLastEvent(stores);

    expect(readPossessionMs(stores)).toEqual({ 1: 11 * SECOND, 2: 10 * SECOND });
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
      segments: [{ isVoided: true }, { isVoided: true }],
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
