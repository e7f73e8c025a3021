import { buildEventCounts } from '../../../../test/support/builders';
import { MINUTE, SECOND } from '../../../../test/support/createTestPhone';
import {
  changeEventAt,
  changeSegmentAt,
  recordAssistedGoal,
} from '../../../../test/support/repairSteps';
import {
  advanceTime,
  getLiveGame,
  holdPossession,
  readPossessionMs,
  readRecord,
  readStatistics,
  recordEvents,
  startTestGame,
} from '../../../../test/support/storeSteps';
import { listIdleSpells } from '../../../domain/checks/idleSpells';
import { getEventCounts } from '../../../domain/game/eventCounts';
import { getProgressLabel } from '../../../domain/game/gameStatus';
import { readLiveTimestamp } from '../../clock';
import { endLivePeriod, pausePossession } from '../live/liveActions';
import {
  editTimelineEvent,
  editTimelineSegment,
  removeTimelineEvent,
  removeTimelineSegment,
} from './correctionActions';

describe('an event in the timeline', () => {
  test.each([
    ['moves to the other team', { side: 2, type: 'goal' }],
    ['becomes a miss', { side: 1, type: 'shotMiss' }],
  ])('an early goal %s and later events are untouched', (_description, input) => {
    const stores = startTestGame();
    recordEvents(stores, 1, 'goal', 'passComplete', 'goal');
    advanceTime(stores, MINUTE);
    const [earlyGoal, ...laterEvents] = readRecord(stores).events;

    editTimelineEvent(stores, getLiveGame(stores).id, earlyGoal.sequence, input);

    expect(readRecord(stores).events).toEqual([{ ...earlyGoal, ...input }, ...laterEvents]);
  });

  test.each([
    [{ side: 2 }, []],
    [{ type: 'ownGoal' }, []],
    [{ type: 'passComplete' }, []],
    [{ type: 'shotOnNet' }, ['playerId']],
    [{ type: 'emptyNetGoal' }, ['playerId', 'assistPlayerId']],
    [{ period: 2 }, ['playerId', 'assistPlayerId']],
  ])('an assisted goal corrected to %j keeps %j', (correction, keptFields) => {
    const stores = startTestGame();
    recordAssistedGoal(stores);

    changeEventAt(stores, 0, editTimelineEvent, correction);

    const [event] = readRecord(stores).events;
    expect(['playerId', 'assistPlayerId'].filter((field) => event[field] !== null)).toEqual(
      keptFields,
    );
  });

  test('it counts in the period to which it moves, as a correction', () => {
    const stores = startTestGame();
    recordEvents(stores, 1, 'goal');

    changeEventAt(stores, 0, editTimelineEvent, { period: 2 });

    expect(readRecord(stores)).toMatchObject({
      game: { periodCounts: [buildEventCounts(), buildEventCounts({ goal: 1 })] },
      events: [{ period: 2, isCorrection: true }],
    });
  });

  test('moving a goal logged at half-time to the 1st half returns to the break', () => {
    const stores = startTestGame();
    endLivePeriod(stores);
    recordEvents(stores, 1, 'goal');

    changeEventAt(stores, 0, editTimelineEvent, { period: 1 });

    expect(getProgressLabel(getLiveGame(stores))).toBe('Half-time');
  });

  test('removing it twice lowers the count once', () => {
    const stores = startTestGame();
    recordEvents(stores, 1, 'goal', 'goal');
    const { game, events } = readRecord(stores);

    removeTimelineEvent(stores, game.id, events[0].sequence);
    removeTimelineEvent(stores, game.id, events[0].sequence);

    expect(getEventCounts(getLiveGame(stores))[1].goal).toBe(1);
  });
});

describe('a segment in the timeline', () => {
  function recordTwoPossessions() {
    const stores = startTestGame();
    holdPossession(stores, 1, 30 * SECOND);
    holdPossession(stores, 2, 10 * SECOND);
    return stores;
  }

  function editSegmentAt(stores, index, correction) {
    changeSegmentAt(stores, index, editTimelineSegment, correction);
  }

  test('shortening a clock left running through a 10-minute half-time restores the split', () => {
    const stores = recordTwoPossessions();
    advanceTime(stores, 10 * MINUTE);
    holdPossession(stores, 1, 10 * SECOND);

    editSegmentAt(stores, 1, { side: 2, durationMs: 10 * SECOND });

    expect(readStatistics(stores)).toMatchObject({
      1: { possessionPct: 80 },
      2: { possessionPct: 20 },
    });
  });

  test.each([
    ['can be given to the other team', { side: 2, durationMs: 30_000 }, { 1: 0, 2: 40_000 }],
    ['lasts at least 1 second', { side: 1, durationMs: 0 }, { 1: 1000, 2: 10_000 }],
    ['cannot overlap the next one', { side: 1, durationMs: 35_000 }, { 1: 30_000, 2: 10_000 }],
  ])('it %s', (_description, correction, expected) => {
    const stores = recordTwoPossessions();

    editSegmentAt(stores, 0, correction);

    expect(readPossessionMs(stores)).toEqual(expected);
  });

  test('0:03 typed for 0:30 can be put right', () => {
    const stores = recordTwoPossessions();
    editSegmentAt(stores, 0, { side: 1, durationMs: 3 * SECOND });

    editSegmentAt(stores, 0, { side: 1, durationMs: 30 * SECOND });

    expect(readPossessionMs(stores)[1]).toBe(30 * SECOND);
  });

  test.each([
    ['the present', () => {}, 22],
    ['the end of its period', endLivePeriod, 15],
  ])('the last one can be lengthened up to %s', (_description, runStep, expectedSeconds) => {
    const stores = recordTwoPossessions();
    pausePossession(stores);
    advanceTime(stores, 5 * SECOND);
    runStep(stores);
    advanceTime(stores, 7 * SECOND);

    editSegmentAt(stores, 1, { side: 2, durationMs: MINUTE });

    expect(readPossessionMs(stores)[2]).toBe(expectedSeconds * SECOND);
  });

  test.each([
    ['a typed length raises no idle check', 5 * MINUTE, 0],
    ['an unchanged length still raises its idle check', 8 * MINUTE, 1],
  ])('%s', (_description, durationMs, spellCount) => {
    const stores = startTestGame();
    holdPossession(stores, 1, 8 * MINUTE);
    pausePossession(stores);

    editSegmentAt(stores, 0, { side: 1, durationMs });
    holdPossession(stores, 2, SECOND);

    expect(listIdleSpells(readRecord(stores), readLiveTimestamp(stores))).toHaveLength(spellCount);
  });

  test('removing the last one before a pause lets the team before it resume', () => {
    const stores = recordTwoPossessions();
    pausePossession(stores);

    changeSegmentAt(stores, 1, removeTimelineSegment);

    expect(getLiveGame(stores).possessionSide).toBe(1);
  });

  test.each([
    ['a closed one takes its time away', 0, { 1: 0, 2: 10_000 }],
    ['the open one does nothing', 1, { 1: 30_000, 2: 10_000 }],
  ])('removing %s', (_description, index, expected) => {
    const stores = recordTwoPossessions();
    const { game, segments } = readRecord(stores);

    removeTimelineSegment(stores, game.id, segments[index].sequence);

    expect(readPossessionMs(stores)).toEqual(expected);
  });

  test.each([
    ['a pause', 1, pausePossession],
    ['a break', null, endLivePeriod],
  ])(
    'giving the last one before %s to team 1 leaves possession with %p',
    (_description, expected, stopClock) => {
      const stores = recordTwoPossessions();
      stopClock(stores);

      editSegmentAt(stores, 1, { side: 1, durationMs: 10 * SECOND });

      expect(getLiveGame(stores).possessionSide).toBe(expected);
    },
  );

  test('reassigning an earlier one during a pause keeps the team in possession', () => {
    const stores = recordTwoPossessions();
    pausePossession(stores);
    holdPossession(stores, 2, SECOND);
    pausePossession(stores);

    editSegmentAt(stores, 1, { side: 1, durationMs: 10 * SECOND });

    expect(getLiveGame(stores).possessionSide).toBe(2);
  });
});
