import { MINUTE, SECOND } from '../../../test/support/createTestPhone';
import {
  advanceTime,
  AUTOMATIC_POSSESSION,
  getLiveGame,
  holdPossession,
  readPossessionMs,
  readRecord,
  readStatistics,
  recordEvents,
  relaunchStores,
  startTestGame,
} from '../../../test/support/storeSteps';
import { selectGameList } from '../../database/queries/gameQueries';
import { getEventCounts } from '../../domain/game/eventCounts';
import { getScore } from '../../domain/game/score';
import {
  decrementCount,
  editTimelineEvent,
  editTimelineSegment,
  incrementCount,
  removeTimelineEvent,
  removeTimelineSegment,
} from './correctionActions';
import { endLiveGame, endLivePeriod, pausePossession } from './liveActions';

const TEAM_1_GOAL = { side: 1, type: 'goal' };

describe('a stepper', () => {
  /** Each half has two goals by team 1, then a miss by team 1 and a goal by team 2. */
  function recordTwoHalves() {
    const stores = startTestGame();
    for (let count = 0; count < 2; count += 1) {
      recordEvents(stores, 1, 'goal', 'goal', 'shotMiss');
      recordEvents(stores, 2, 'goal');
      endLivePeriod(stores);
    }
    return stores;
  }

  test.each([
    [1, 1],
    [null, 2],
  ])('+ with the period filter %p adds a correction to period %i', (filter, period) => {
    const stores = recordTwoHalves();

    incrementCount(stores, getLiveGame(stores).id, TEAM_1_GOAL, filter);

    expect(readRecord(stores).events.at(-1)).toMatchObject({
      ...TEAM_1_GOAL,
      period,
      isCorrection: true,
    });
  });

  test.each([
    [1, 1],
    [null, 5],
  ])('− with the period filter %p voids the latest match, at index %i', (filter, index) => {
    const stores = recordTwoHalves();

    decrementCount(stores, getLiveGame(stores).id, TEAM_1_GOAL, filter);

    const { events } = readRecord(stores);
    expect(events.filter(({ isVoided }) => isVoided)).toEqual([events[index]]);
  });

  test('− changes nothing at 0', () => {
    const stores = recordTwoHalves();
    const record = readRecord(stores);

    decrementCount(stores, record.game.id, { side: 2, type: 'shotMiss' }, null);

    expect(readRecord(stores)).toEqual(record);
  });

  test('+ neither starts the period nor takes automatic possession', () => {
    const stores = startTestGame(AUTOMATIC_POSSESSION);

    incrementCount(stores, getLiveGame(stores).id, { side: 1, type: 'passComplete' }, null);

    expect(getLiveGame(stores)).toMatchObject({ state: 'setup', periods: [] });
  });

  test('+ on a finished game changes its score in History and in Summary', () => {
    const stores = recordTwoHalves();
    endLiveGame(stores);

    incrementCount(relaunchStores(stores), getLiveGame(stores).id, TEAM_1_GOAL, null);

    expect(getScore(selectGameList(stores.database).listings[0])[1]).toBe(5);
    expect(readStatistics(stores)[1].goals).toBe(5);
  });
});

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
    const { game, segments } = readRecord(stores);
    editTimelineSegment(stores, game.id, segments[index].sequence, correction);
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
    ['cannot be lengthened', { side: 1, durationMs: 35_000 }, { 1: 30_000, 2: 10_000 }],
  ])('it %s', (_description, correction, expected) => {
    const stores = recordTwoPossessions();

    editSegmentAt(stores, 0, correction);

    expect(readPossessionMs(stores)).toEqual(expected);
  });

  test('shortening it to nothing removes it', () => {
    const stores = recordTwoPossessions();

    editSegmentAt(stores, 0, { side: 1, durationMs: 0 });

    expect(readRecord(stores).segments).toMatchObject([{ side: 2 }]);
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
