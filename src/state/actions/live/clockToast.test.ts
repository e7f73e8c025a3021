import { leaveClockRunning, sharePossession } from '../../../../test/support/clockSteps';
import { HOUR, MINUTE, SECOND } from '../../../../test/support/createTestPhone';
import { recordStatements } from '../../../../test/support/databaseProbes';
import {
  advanceTime,
  AUTOMATIC_POSSESSION,
  getLiveGame,
  readPossessionMs,
  startTestGame,
} from '../../../../test/support/storeSteps';
import { getProgressLabel } from '../../../domain/game/gameStatus';
import { createClockToast } from './clockToast';
import { endLivePeriod, pausePossession, recordEvent, setPossession } from './liveActions';

function getToastOfTap(stores, tap) {
  const previousGame = getLiveGame(stores);
  return createClockToast(stores, previousGame, tap(stores));
}

function tapOwls(stores) {
  return setPossession(stores, 2);
}

function tapPass(stores) {
  return recordEvent(stores, { side: 1, type: 'passComplete' });
}

describe('Not yet', () => {
  test('returns to the break that a possession tap ended', () => {
    const stores = startTestGame();
    endLivePeriod(stores);

    getToastOfTap(stores, tapOwls).action.onPress();

    expect(getProgressLabel(getLiveGame(stores))).toBe('Half-time');
  });

  test('is not offered at the start of the game', () => {
    expect(getToastOfTap(startTestGame(), tapOwls)).toBeNull();
  });

  test('is not offered for a pass that takes possession, which Undo reverts', () => {
    const stores = startTestGame(AUTOMATIC_POSSESSION);
    endLivePeriod(stores);

    expect(getToastOfTap(stores, tapPass)).toBeNull();
  });
});

describe('the idle-time toast', () => {
  function startIdleGame(idleMs) {
    const stores = startTestGame();
    sharePossession(stores, 1);
    leaveClockRunning(stores, idleMs);
    return stores;
  }

  test.each([
    ['Pause', pausePossession, { 1: MINUTE, 2: MINUTE }],
    ['the other team', tapOwls, { 1: MINUTE, 2: MINUTE + 7 * SECOND }],
    ['the same team', (stores) => setPossession(stores, 1), { 1: MINUTE + 7 * SECOND, 2: MINUTE }],
    ['a stat', tapPass, { 1: MINUTE + 7 * SECOND, 2: MINUTE }],
  ])('of a tap on %s removes only the time before that tap', (_description, tap, expected) => {
    const stores = startIdleGame(3 * HOUR);
    const toast = getToastOfTap(stores, tap);
    advanceTime(stores, 5 * SECOND);

    toast.action.onPress();
    advanceTime(stores, 2 * SECOND);

    expect(readPossessionMs(stores)).toEqual(expected);
  });

  test('names the length of the spell', () => {
    expect(getToastOfTap(startIdleGame(15 * MINUTE), tapPass).message).toBe('15 min with no tap');
  });

  test('is not offered under 3 minutes', () => {
    expect(getToastOfTap(startIdleGame(3 * MINUTE - 1), tapPass)).toBeNull();
  });

  test('is not offered when the 6-hour cap opens the sheet', () => {
    expect(getToastOfTap(startIdleGame(7 * HOUR), tapPass)).toBeNull();
  });

  test('and its tap read nothing from the database', async () => {
    const stores = startIdleGame(HOUR);

    const statements = await recordStatements(stores.database, () =>
      getToastOfTap(stores, tapPass),
    );

    expect(statements.filter(({ sql }) => sql.includes('SELECT'))).toEqual([]);
  });
});
