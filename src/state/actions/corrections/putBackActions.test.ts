import { MINUTE, SECOND, START_TIME } from '../../../../test/support/createTestPhone';
import {
  changeEventAt,
  changeSegmentAt,
  pressToastAction,
  readTimelessRecord,
  recordAssistedGoal,
  recordPasses,
} from '../../../../test/support/repairSteps';
import {
  advanceTime,
  AUTOMATIC_POSSESSION,
  getLiveGame,
  holdPossession,
  readPossessionMs,
  readRecord,
  recordEvents,
  relaunchStores,
  startTestGame,
} from '../../../../test/support/storeSteps';
import { listIdleSpells } from '../../../domain/checks/idleSpells';
import { getScore, isDecidedAfterRegulation } from '../../../domain/game/score';
import { getPeriodStart } from '../../../domain/periods/periods';
import { endLiveGame, endLivePeriod, pausePossession, setPossession } from '../live/liveActions';
import { startLivePeriod } from '../live/periodActions';
import { undoLastEvent } from '../live/undoActions';
import { removeIdleTime } from './checkActions';
import {
  editTimelineSegment,
  removeTimelineEvent,
  removeTimelineSegment,
} from './correctionActions';
import { putBackEvent, putBackSegment } from './putBackActions';

describe('Put back straight after Undo restores the whole game', () => {
  const passForOwls = (stores) => recordEvents(stores, 2, 'passComplete');
  const passForHawks = (stores) => recordEvents(stores, 1, 'passComplete');

  test.each([
    ['a goal with players that started the period', [recordAssistedGoal]],
    ['a pass that started the game', [passForOwls]],
    ['a pass that took possession', [passForHawks, passForOwls]],
    ['a pass that ended a pause', [passForHawks, pausePossession, passForOwls]],
    ['a pass that took possession before Pause', [passForHawks, passForOwls, pausePossession]],
    ['a pass that took possession before the break', [passForHawks, passForOwls, endLivePeriod]],
    ['the only pass of an ended period', [passForOwls, endLivePeriod]],
    ['a pass that started the 2nd half', [passForHawks, endLivePeriod, passForOwls]],
  ])('for %s', (_description, steps) => {
    const stores = startTestGame(AUTOMATIC_POSSESSION);
    for (const runStep of steps) {
      runStep(stores);
      advanceTime(stores, 10 * SECOND);
    }
    const expected = readTimelessRecord(stores);
    undoLastEvent(stores);
    advanceTime(stores, 5 * SECOND);

    pressToastAction(stores);

    expect(readTimelessRecord(stores)).toEqual(expected);
  });
});

describe('putting back an undone pass after the game has moved on', () => {
  let stores;

  // Hawks pass at 0:00 and Owls at 0:10. That pass is undone at 0:20.
  beforeEach(() => {
    stores = recordPasses(1, 2);
    undoLastEvent(stores);
    stores = relaunchStores(stores);
  });

  function putBackPassLater() {
    advanceTime(stores, 5 * SECOND);
    changeEventAt(stores, 1, putBackEvent);
  }

  test('gives its team the ball again if nothing else was tapped', () => {
    putBackPassLater();

    expect(readPossessionMs(stores)).toEqual({ 1: 10 * SECOND, 2: 15 * SECOND });
  });

  test("gives its team the time up to the other team's next pass", () => {
    recordEvents(stores, 1, 'passComplete');

    putBackPassLater();

    expect(readPossessionMs(stores)).toEqual({ 1: 15 * SECOND, 2: 10 * SECOND });
  });

  test('leaves a later possession alone', () => {
    pausePossession(stores);
    setPossession(stores, 1);

    putBackPassLater();

    expect(getLiveGame(stores)).toMatchObject({
      possessionSide: 1,
      possessionMs: { 1: 10 * SECOND, 2: 10 * SECOND },
    });
  });
});

describe('a removed event', () => {
  test('the wrong goal, removed from a finished game, is put back with its time and players', () => {
    const stores = startTestGame();
    holdPossession(stores, 1, MINUTE);
    recordAssistedGoal(stores);
    endLiveGame(stores);
    const expected = readTimelessRecord(stores);
    changeEventAt(stores, 0, removeTimelineEvent);

    changeEventAt(stores, 0, putBackEvent);

    expect(readTimelessRecord(stores)).toEqual(expected);
  });

  test('counts once when it is put back twice', () => {
    const stores = startTestGame();
    recordEvents(stores, 1, 'goal');
    undoLastEvent(stores);

    changeEventAt(stores, 0, putBackEvent);
    changeEventAt(stores, 0, putBackEvent);

    expect(getScore(getLiveGame(stores))).toEqual({ 1: 1, 2: 0 });
  });

  test('restores the start of a period that an earlier removed event had started', () => {
    const stores = startTestGame();
    recordEvents(stores, 1, 'shotMiss');
    advanceTime(stores, MINUTE);
    recordEvents(stores, 1, 'goal');
    changeEventAt(stores, 0, removeTimelineEvent);
    changeEventAt(stores, 1, removeTimelineEvent);

    pressToastAction(stores);

    expect(getPeriodStart(getLiveGame(stores), 1)).toBe(START_TIME);
  });

  test.each([
    ['a tap', false, (stores) => setPossession(stores, 1)],
    ['the user', true, startLivePeriod],
  ])('from before a start made by %s has isCorrection %p', (_description, isCorrection, start) => {
    const stores = startTestGame();
    recordEvents(stores, 1, 'goal');
    undoLastEvent(stores);
    advanceTime(stores, MINUTE);
    start(stores);

    changeEventAt(stores, 0, putBackEvent);

    expect(readRecord(stores).events).toMatchObject([{ isVoided: false, isCorrection }]);
  });

  test('restores the overtime that End Game dropped without it', () => {
    const stores = startTestGame({ regulationPeriodCount: 1 });
    recordEvents(stores, 1, 'shotMiss');
    endLivePeriod(stores);
    recordEvents(stores, 1, 'goal');
    undoLastEvent(stores);
    endLiveGame(stores);

    changeEventAt(stores, 1, putBackEvent);

    expect(isDecidedAfterRegulation(getLiveGame(stores))).toBe(true);
  });
});

describe('a removed segment', () => {
  let stores;

  beforeEach(() => {
    stores = startTestGame();
    holdPossession(stores, 1, 30 * SECOND);
    holdPossession(stores, 2, 10 * SECOND);
    pausePossession(stores);
  });

  test('is put back as it was, with the team that resumes', () => {
    const expected = readTimelessRecord(stores);
    changeSegmentAt(stores, 1, removeTimelineSegment);

    pressToastAction(stores);

    expect(readTimelessRecord(stores)).toEqual(expected);
  });

  test('restarts the period that lost its last segment', () => {
    const expected = readTimelessRecord(stores);
    changeSegmentAt(stores, 0, removeTimelineSegment);
    changeSegmentAt(stores, 1, removeTimelineSegment);

    changeSegmentAt(stores, 1, putBackSegment);
    changeSegmentAt(stores, 0, putBackSegment);

    expect(readTimelessRecord(stores)).toEqual(expected);
  });

  test.each([
    [34, 6],
    [40, 0],
  ])('after the one before it grew to %i s regains %i s', (firstSeconds, secondSeconds) => {
    changeSegmentAt(stores, 1, removeTimelineSegment);
    changeSegmentAt(stores, 0, editTimelineSegment, { side: 1, durationMs: firstSeconds * SECOND });

    changeSegmentAt(stores, 1, putBackSegment);

    expect(readPossessionMs(stores)).toEqual({
      1: firstSeconds * SECOND,
      2: secondSeconds * SECOND,
    });
  });

  test('that was idle time is put back between the parts of its possession', () => {
    holdPossession(stores, 1, SECOND);
    recordEvents(stores, 1, 'shotMiss');
    advanceTime(stores, 5 * MINUTE);
    recordEvents(stores, 1, 'goal');
    const record = readRecord(stores);
    const expected = readPossessionMs(stores);
    removeIdleTime(stores, record.game.id, listIdleSpells(record, record.game.updatedAt));

    changeSegmentAt(stores, 3, putBackSegment);

    expect(readPossessionMs(stores)).toEqual(expected);
  });
});

test('putting back the last possession of an ended last period gives nobody the ball', () => {
  const stores = startTestGame({ regulationPeriodCount: 1 });
  holdPossession(stores, 1, SECOND);
  endLivePeriod(stores);
  endLiveGame(stores);
  changeSegmentAt(stores, 0, removeTimelineSegment);

  pressToastAction(stores);

  expect(getLiveGame(stores).possessionSide).toBeNull();
});
