import {
  leaveClockRunning,
  readOpenCheck,
  sharePossession,
} from '../../../../test/support/clockSteps';
import { HOUR, MINUTE } from '../../../../test/support/createTestPhone';
import {
  advanceTime,
  getIdleClockNotice,
  getLiveGame,
  getToast,
  holdPossession,
  readPossessionMs,
  readRecord,
  recordEvents,
  relaunchStores,
  startTestGame,
} from '../../../../test/support/storeSteps';
import { selectGameList } from '../../../database/queries/gameQueries';
import { getIdleRange } from '../../../domain/game/gameChange';
import { getDurationMs } from '../../../domain/game/possession';
import { endLiveGame, pausePossession, setPossession } from '../live/liveActions';
import { undoLastEvent } from '../live/undoActions';
import { keepIdleTime, removeIdleTime } from './checkActions';
import { putBackSegment } from './putBackActions';

/** Each side has 30 minutes, and then side 1's clock runs for each of `idleDurationsMs`. */
function startIdleGame(idleDurationsMs, setup = {}) {
  const stores = startTestGame(setup);
  sharePossession(stores, 30);
  for (const idleMs of idleDurationsMs) {
    pausePossession(stores);
    leaveClockRunning(stores, idleMs);
  }
  return stores;
}

function answerOpenCheck(stores, answerCheck) {
  answerCheck(stores, getLiveGame(stores).id, readOpenCheck(stores).spells);
}

function readSpellDurations(stores) {
  return readOpenCheck(stores)?.spells?.map(getDurationMs) ?? [];
}

describe('the check', () => {
  test.each([
    ['goals', 3 * MINUTE - 1, 0],
    ['goals', 3 * MINUTE, 1],
    ['americanFootball', 15 * MINUTE - 1, 0],
    ['americanFootball', 15 * MINUTE, 1],
  ])('in %s, after %i ms with no tap, has %i spells', (scoringSystemId, idleMs, expected) => {
    const stores = startIdleGame([idleMs], { scoringSystemId });

    expect(readSpellDurations(stores)).toHaveLength(expected);
  });

  test('is not raised while only one side has time', () => {
    const stores = startTestGame();

    leaveClockRunning(stores, HOUR);

    expect(readOpenCheck(stores)).toBeNull();
  });

  test('asks about the longer of two spells first', () => {
    const stores = startIdleGame([4 * MINUTE, 15 * MINUTE]);

    expect(readSpellDurations(stores)).toEqual([15 * MINUTE]);
  });

  test('asks about three spells at once', () => {
    const stores = startIdleGame([4 * MINUTE, 15 * MINUTE, 5 * MINUTE]);

    expect(readSpellDurations(stores)).toEqual([15 * MINUTE, 5 * MINUTE, 4 * MINUTE]);
  });

  test('separates a spell of hours from many shorter ones', () => {
    const stores = startIdleGame([30 * MINUTE, 30 * MINUTE, 3 * HOUR]);

    expect(readSpellDurations(stores)).toEqual([3 * HOUR]);
  });
});

describe('removing idle time', () => {
  test.each([
    ['Pause', pausePossession],
    ['a tap on the other team', (stores) => setPossession(stores, 2)],
    ['a stat tap', (stores) => recordEvents(stores, 1, 'shotMiss')],
  ])('after %s, a relaunch and End Game restores an even share', (_description, endSilence) => {
    const firstStores = startIdleGame([3 * HOUR]);
    endSilence(firstStores);
    const stores = relaunchStores(firstStores);
    endLiveGame(stores);

    answerOpenCheck(stores, removeIdleTime);

    expect(readRecord(stores).game.possessionMs).toEqual({ 1: 30 * MINUTE, 2: 30 * MINUTE });
  });

  test('voids only the part of the segment between two taps', () => {
    const stores = startTestGame();
    holdPossession(stores, 2, MINUTE);
    holdPossession(stores, 1, MINUTE);
    recordEvents(stores, 1, 'shotMiss');
    advanceTime(stores, 5 * MINUTE);
    recordEvents(stores, 1, 'goal');
    advanceTime(stores, 2 * MINUTE);
    pausePossession(stores);

    answerOpenCheck(stores, removeIdleTime);

    const parts = readRecord(stores).segments.slice(1);
    expect(parts.map((part) => [getDurationMs(part), part.isVoided])).toEqual([
      [MINUTE, false],
      [5 * MINUTE, true],
      [2 * MINUTE, false],
    ]);
  });

  test('covers several spells of one segment', () => {
    const stores = startIdleGame([4 * MINUTE]);
    for (const idleMs of [5 * MINUTE, 6 * MINUTE, MINUTE]) {
      recordEvents(stores, 1, 'shotMiss');
      advanceTime(stores, idleMs);
    }

    answerOpenCheck(stores, removeIdleTime);

    expect(readPossessionMs(stores)[1]).toBe(31 * MINUTE);
  });

  test('that is still running stops the clock, and covers the time taken to answer', () => {
    const stores = startIdleGame([HOUR]);
    const { spells } = readOpenCheck(stores);
    advanceTime(stores, MINUTE);

    removeIdleTime(stores, getLiveGame(stores).id, spells);
    advanceTime(stores, MINUTE);

    expect(readPossessionMs(stores)[1]).toBe(30 * MINUTE);
  });

  test('can be put back from the toast', () => {
    const stores = startIdleGame([4 * MINUTE, 5 * MINUTE, 6 * MINUTE]);
    answerOpenCheck(stores, removeIdleTime);

    getToast(stores).action.onPress();

    expect(readPossessionMs(stores)[1]).toBe(45 * MINUTE);
  });

  test('is asked about again once Timeline puts it back', () => {
    const stores = startIdleGame([HOUR]);
    answerOpenCheck(stores, removeIdleTime);
    const { game, segments } = readRecord(stores);

    putBackSegment(stores, game.id, segments.find((segment) => segment.isVoided).sequence);

    expect(readSpellDurations(stores)).toEqual([HOUR]);
  });

  test('twice acts once', () => {
    const stores = startIdleGame([HOUR]);
    const { spells } = readOpenCheck(stores);
    removeIdleTime(stores, getLiveGame(stores).id, spells);
    const record = readRecord(stores);

    removeIdleTime(stores, record.game.id, spells);

    expect(readRecord(stores)).toEqual(record);
  });
});

describe('keeping idle time', () => {
  test('closes the check, also after a relaunch', () => {
    const stores = startIdleGame([5 * MINUTE]);

    answerOpenCheck(stores, keepIdleTime);

    expect(readOpenCheck(relaunchStores(stores))).toBeNull();
  });

  test('changes no possession time', () => {
    const stores = startIdleGame([5 * MINUTE]);

    answerOpenCheck(stores, keepIdleTime);
    advanceTime(stores, MINUTE);

    expect(readPossessionMs(stores)[1]).toBe(36 * MINUTE);
  });

  test('does not cover a clock that is forgotten afterwards', () => {
    const stores = startIdleGame([5 * MINUTE]);
    answerOpenCheck(stores, keepIdleTime);

    advanceTime(stores, 3 * HOUR);

    expect(readSpellDurations(stores)).toEqual([3 * HOUR]);
  });

  test('in the sheet answers the check when the last tap was Undo', () => {
    const stores = startIdleGame([MINUTE]);
    recordEvents(stores, 1, 'goal', 'goal');
    advanceTime(stores, MINUTE);
    undoLastEvent(stores);
    advanceTime(stores, HOUR);
    endLiveGame(stores);

    keepIdleTime(stores, getLiveGame(stores).id, [getIdleRange(getIdleClockNotice(stores))]);

    expect(readOpenCheck(stores)).toBeNull();
  });
});

test.each([
  ['no answer', true, () => {}],
  ['Remove it', false, removeIdleTime],
  ['Keep it', false, keepIdleTime],
])(
  'after %s, a long spell keeps the game out of season possession: %p',
  (_answer, expected, answerCheck) => {
    const stores = startIdleGame([11 * MINUTE]);
    endLiveGame(stores);

    answerOpenCheck(stores, answerCheck);

    expect(selectGameList(stores.database).listings[0].hasLongIdleSpell).toBe(expected);
  },
);
