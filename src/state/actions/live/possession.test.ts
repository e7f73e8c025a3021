import { buildSetup } from '../../../../test/support/builders';
import { DAY, HOUR, MINUTE, SECOND, START_TIME } from '../../../../test/support/createTestPhone';
import {
  advanceTime,
  getIdleClockNotice,
  getLiveGame,
  holdPossession,
  readPossessionMs,
  readRecord,
  readStatistics,
  recordEvents,
  relaunchStores,
  startTestGame,
} from '../../../../test/support/storeSteps';
import { getIdleRange } from '../../../domain/game/gameChange';
import { removeIdleTime } from '../corrections/checkActions';
import { editTimelineSegment } from '../corrections/correctionActions';
import { startGame } from '../gameActions';
import {
  endLiveGame,
  endLivePeriod,
  enforceSegmentCap,
  pausePossession,
  resumePossession,
  setPossession,
} from './liveActions';
import { undoLastEvent } from './undoActions';

describe('the clock', () => {
  test('starts with the first possession', () => {
    const stores = startTestGame();

    setPossession(stores, 2);

    expect(getLiveGame(stores)).toMatchObject({ state: 'running', possessionSide: 2 });
  });

  test('gives time to the team in possession', () => {
    const stores = startTestGame();

    holdPossession(stores, 1, 30 * SECOND);
    holdPossession(stores, 2, 10 * SECOND);

    expect(readPossessionMs(stores)).toEqual({ 1: 30 * SECOND, 2: 10 * SECOND });
  });

  test('ignores a tap on the team in possession', () => {
    const stores = startTestGame();
    holdPossession(stores, 1, SECOND);
    const record = readRecord(stores);

    setPossession(stores, 1);

    expect(readRecord(stores)).toEqual(record);
  });

  test.each([
    ['no tap', () => {}, { 1: 0, 2: 10_000 }],
    ['Resume', resumePossession, { 1: 0, 2: 15_000 }],
    ['a tap on the same team', (stores) => setPossession(stores, 2), { 1: 0, 2: 15_000 }],
    ['a tap on the other team', (stores) => setPossession(stores, 1), { 1: 5_000, 2: 10_000 }],
  ])('leaves out a pause that is followed by %s', (_description, runAction, expected) => {
    const stores = startTestGame();
    holdPossession(stores, 2, 10 * SECOND);
    pausePossession(stores);
    advanceTime(stores, 20 * SECOND);

    runAction(stores);
    advanceTime(stores, 5 * SECOND);

    expect(readPossessionMs(stores)).toEqual(expected);
  });

  test('does not resume while no team is in possession', () => {
    const stores = startTestGame();
    setPossession(stores, 1);
    endLivePeriod(stores);

    resumePossession(stores);

    expect(getLiveGame(stores).state).toBe('paused');
  });
});

describe('the 6-hour cap', () => {
  test.each([
    [6 * HOUR - 1, 'running'],
    [6 * HOUR, 'paused'],
  ])('after %i ms the game is %s', (durationMs, expected) => {
    const stores = startTestGame();
    holdPossession(stores, 1, durationMs);

    enforceSegmentCap(stores);

    expect(getLiveGame(stores).state).toBe(expected);
  });

  test('limits the displayed time before it is written', () => {
    const stores = startTestGame();

    holdPossession(stores, 1, DAY);

    expect(readPossessionMs(stores)[1]).toBe(6 * HOUR);
  });

  test.each([
    ['a launch', relaunchStores],
    ['a stat tap', (stores) => recordEvents(stores, 2, 'goal')],
    ['Pause', pausePossession],
    ['Undo', undoLastEvent],
  ])('%s after 7 hours pauses the game at exactly 6', (_description, runAction) => {
    const stores = startTestGame();
    holdPossession(stores, 1, 7 * HOUR);

    runAction(stores);

    expect(readRecord(stores)).toMatchObject({
      game: { state: 'paused', possessionMs: { 1: 6 * HOUR, 2: 0 } },
      segments: [{ endedAt: START_TIME + 6 * HOUR }],
    });
  });

  test('a possession tap after the cap opens a new segment', () => {
    const stores = startTestGame();
    holdPossession(stores, 1, 7 * HOUR);

    holdPossession(stores, 1, MINUTE);

    expect(readStatistics(stores)[1].possessionMs).toBe(6 * HOUR + MINUTE);
  });

  test('an Undo after the 6-hour cap keeps the period of the capped segment', () => {
    const stores = startTestGame();
    recordEvents(stores, 1, 'goal');
    holdPossession(stores, 1, 7 * HOUR);

    undoLastEvent(stores);

    expect(getLiveGame(stores).periods).toMatchObject([{ startedAt: START_TIME }]);
  });

  test('a correction after the 6-hour cap treats the capped segment as the last one', () => {
    const stores = startTestGame();
    holdPossession(stores, 1, MINUTE);
    holdPossession(stores, 2, 7 * HOUR);
    const { game, segments } = readRecord(stores);

    editTimelineSegment(stores, game.id, segments[0].sequence, { side: 1, durationMs: SECOND });

    expect(getLiveGame(stores).possessionSide).toBe(2);
  });
});

describe('a clock left running', () => {
  function leaveClockRunning(idleMs) {
    const stores = startTestGame();
    holdPossession(stores, 1, MINUTE);
    recordEvents(stores, 1, 'shotMiss');
    advanceTime(stores, idleMs);
    return stores;
  }

  test.each([
    ['the end of the period', 10 * MINUTE + 1, endLivePeriod],
    ['the end of the game', 10 * MINUTE + 1, endLiveGame],
    ['the start of another game', HOUR, (stores) => startGame(stores, buildSetup())],
    ['the cap', DAY, enforceSegmentCap],
    ['the cap at the end of the game', DAY, endLiveGame],
  ])('until %s can be cut back to the last tap', (_description, idleMs, runAction) => {
    const stores = leaveClockRunning(idleMs);
    const gameId = getLiveGame(stores).id;
    runAction(stores);

    removeIdleTime(stores, gameId, [getIdleRange(getIdleClockNotice(stores))]);

    expect(readRecord(stores, gameId).game.possessionMs).toEqual({ 1: MINUTE, 2: 0 });
  });

  test.each([
    ['for exactly 10 minutes', 10 * MINUTE, endLiveGame],
    ['until Pause', HOUR, pausePossession],
    ['until a change of possession', HOUR, (stores) => setPossession(stores, 2)],
  ])('%s is not reported', (_description, idleMs, runAction) => {
    const stores = leaveClockRunning(idleMs);

    runAction(stores);

    expect(getIdleClockNotice(stores)).toBeNull();
  });
});
