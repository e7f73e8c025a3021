import { MINUTE } from '../../../../test/support/createTestPhone';
import { failStatement } from '../../../../test/support/databaseProbes';
import {
  changeEventAt,
  readTimelessRecord,
  recordAssistedGoal,
} from '../../../../test/support/repairSteps';
import {
  advanceTime,
  AUTOMATIC_POSSESSION,
  getLiveGame,
  readRecord,
  readStatistics,
  recordEvents,
  relaunchStores,
  startTestGame,
} from '../../../../test/support/storeSteps';
import { selectGameList } from '../../../database/queries/gameQueries';
import { getEventCounts } from '../../../domain/game/eventCounts';
import { getScore } from '../../../domain/game/score';
import { endLiveGame, endLivePeriod } from '../live/liveActions';
import { decrementCount, editTimelineEvent, incrementCount } from './correctionActions';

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

  test.each(['ownGoal', 'emptyNetGoal'])(
    '− on Goals voids an %s that is the latest goal',
    (type) => {
      const stores = startTestGame();
      recordEvents(stores, 1, 'goal', 'goal');
      changeEventAt(stores, 1, editTimelineEvent, { type });

      decrementCount(stores, getLiveGame(stores).id, TEAM_1_GOAL, null);

      expect(getEventCounts(getLiveGame(stores))[1]).toEqual({ goal: 1 });
    },
  );

  test('+ under Full game adds to the period in play, though a later one has an event', () => {
    const stores = startTestGame();
    incrementCount(stores, getLiveGame(stores).id, TEAM_1_GOAL, 2);

    incrementCount(stores, getLiveGame(stores).id, TEAM_1_GOAL, null);

    expect(readRecord(stores).events.at(-1).period).toBe(1);
  });
});

describe('+ after − under Full game', () => {
  let stores;
  let decrements;

  // Two 1st-half goals are that half's only taps. The 2nd half has started.
  beforeEach(() => {
    stores = startTestGame();
    decrements = [];
    recordEvents(stores, 1, 'goal');
    advanceTime(stores, MINUTE);
    recordAssistedGoal(stores);
    endLivePeriod(stores);
    recordEvents(stores, 2, 'shotMiss');
  });

  function pressSteps(...actions) {
    actions.forEach((action) =>
      action(stores, getLiveGame(stores).id, TEAM_1_GOAL, null, decrements),
    );
  }

  test.each([
    ['once', [decrementCount, incrementCount]],
    ['twice in a row', [decrementCount, decrementCount, incrementCount, incrementCount]],
  ])('%s leaves the game unchanged', (_description, actions) => {
    const expected = readTimelessRecord(stores);

    pressSteps(...actions);

    expect(readTimelessRecord(stores)).toEqual(expected);
  });

  test('adds a new event once each − has been reverted', () => {
    pressSteps(decrementCount, incrementCount, incrementCount);

    expect(readRecord(stores).events.at(-1)).toMatchObject({
      ...TEAM_1_GOAL,
      period: 2,
      isCorrection: true,
    });
  });

  test('still restores the event after a + that failed', async () => {
    const expected = readTimelessRecord(stores);
    pressSteps(decrementCount);
    await failStatement(stores.database, 1, () => pressSteps(incrementCount));

    pressSteps(incrementCount);

    expect(readTimelessRecord(stores)).toEqual(expected);
  });
});
