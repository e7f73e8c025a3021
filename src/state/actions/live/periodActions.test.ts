import { readEventTimes } from '../../../../test/support/clockSteps';
import { HOUR, MINUTE } from '../../../../test/support/createTestPhone';
import {
  advanceTime,
  getLiveGame,
  holdPossession,
  readPossessionMs,
  readRecord,
  recordEvents,
  startTestGame,
} from '../../../../test/support/storeSteps';
import { findInconsistency } from '../../../domain/game/consistency';
import { getPoints } from '../../../domain/game/score';
import { incrementCount } from '../corrections/correctionActions';
import { endLiveGame, endLivePeriod, resumePossession } from './liveActions';
import {
  returnToPreviousPeriod,
  setRegulationPeriodCount,
  setTimePlayed,
  startLivePeriod,
} from './periodActions';

const FIVE_SETS = { scoringSystemId: 'volleyball', regulationPeriodCount: 5 };

/** Tracks and ends `periodCount` periods of 10 minutes, each of which starts with an event. */
function recordPeriods(stores, periodCount, type = 'goal') {
  for (let index = 0; index < periodCount; index += 1) {
    recordEvents(stores, 1, type);
    advanceTime(stores, 10 * MINUTE);
    endLivePeriod(stores);
  }
}

describe('setting the time played', () => {
  function setLiveTimePlayed(stores, period, playedMs) {
    setTimePlayed(stores, getLiveGame(stores).id, period, playedMs);
  }

  test('moves the times of the events of the period', () => {
    const stores = startTestGame();
    recordEvents(stores, 1, 'goal');
    advanceTime(stores, 2 * MINUTE);

    setLiveTimePlayed(stores, 1, 12 * MINUTE);

    expect(readEventTimes(stores)).toEqual(['1st 10:00']);
  });

  test('changes no possession time', () => {
    const stores = startTestGame();
    holdPossession(stores, 1, MINUTE);

    setLiveTimePlayed(stores, 1, 12 * MINUTE);

    expect(readPossessionMs(stores)).toEqual({ 1: MINUTE, 2: 0 });
  });

  test('starts a period that has not started', () => {
    const stores = startTestGame();

    setLiveTimePlayed(stores, 1, 12 * MINUTE);
    recordEvents(stores, 1, 'goal');

    expect(readEventTimes(stores)).toEqual(['1st 12:00']);
  });

  test('cannot move the start past the first event', () => {
    const stores = startTestGame();
    startLivePeriod(stores);
    advanceTime(stores, 5 * MINUTE);
    recordEvents(stores, 1, 'goal');
    advanceTime(stores, 2 * MINUTE);

    setLiveTimePlayed(stores, 1, MINUTE);

    expect(readEventTimes(stores)).toEqual(['1st 0:00']);
  });

  test('cannot move the start before the last event of the previous period', () => {
    const stores = startTestGame();
    recordPeriods(stores, 1);
    recordEvents(stores, 1, 'goal');

    setLiveTimePlayed(stores, 2, HOUR);

    expect(readEventTimes(stores)).toEqual(['1st 0:00', '2nd 10:00']);
  });

  test('is not limited by a half that was ended with no tap', () => {
    const stores = startTestGame();
    endLivePeriod(stores);
    recordEvents(stores, 1, 'goal');

    setLiveTimePlayed(stores, 2, 20 * MINUTE);

    expect(readEventTimes(stores)).toEqual(['2nd 20:00']);
    expect(findInconsistency(readRecord(stores))).toBeNull();
  });

  test('of an ended period counts back from its end', () => {
    const stores = startTestGame();
    recordPeriods(stores, 1);
    advanceTime(stores, HOUR);
    endLiveGame(stores);

    setLiveTimePlayed(stores, 1, 30 * MINUTE);

    expect(readEventTimes(stores)).toEqual(['1st 20:00']);
  });
});

describe('returning to the previous period', () => {
  function returnFromPeriod(stores, period) {
    returnToPreviousPeriod(stores, getLiveGame(stores).id, period);
  }

  test.each([
    ['End half', 1, '1st 11:00'],
    ['Overtime', 2, '2nd 11:00'],
  ])('after %s continues its clock', (_description, periodCount, expectedTime) => {
    const stores = startTestGame();
    recordPeriods(stores, periodCount);
    advanceTime(stores, MINUTE);

    returnFromPeriod(stores, periodCount + 1);
    recordEvents(stores, 1, 'goal');

    expect(readEventTimes(stores).at(-1)).toBe(expectedTime);
  });

  test('takes the events along', () => {
    const stores = startTestGame();
    recordPeriods(stores, 1);
    recordEvents(stores, 2, 'goal');

    returnFromPeriod(stores, 2);

    expect(readEventTimes(stores)).toEqual(['1st 0:00', '1st 10:00']);
    expect(getPoints(getLiveGame(stores), 1)).toEqual({ 1: 1, 2: 1 });
  });

  test('takes the running possession along', () => {
    const stores = startTestGame();
    recordPeriods(stores, 1);
    holdPossession(stores, 2, MINUTE);

    returnFromPeriod(stores, 2);

    expect(readRecord(stores).segments).toMatchObject([{ period: 1, endedAt: null }]);
  });

  test('lets Resume continue with the team that had the ball', () => {
    const stores = startTestGame();
    holdPossession(stores, 2, MINUTE);
    endLivePeriod(stores);

    returnFromPeriod(stores, 2);
    resumePossession(stores);

    expect(getLiveGame(stores).openSegment).toMatchObject({ side: 2, period: 1 });
  });

  test('that never started leaves it unstarted', () => {
    const stores = startTestGame();
    endLivePeriod(stores);

    returnFromPeriod(stores, 2);

    expect(getLiveGame(stores)).toMatchObject({ currentPeriod: 1, periods: [] });
  });

  test('from an ended period renumbers the later ones', () => {
    const stores = startTestGame();
    recordPeriods(stores, 2);
    recordEvents(stores, 1, 'goal');
    endLiveGame(stores);

    returnFromPeriod(stores, 2);

    expect(readEventTimes(stores)).toEqual(['1st 0:00', '1st 10:00', '2nd 0:00']);
  });

  test('twice acts once', () => {
    const stores = startTestGame();
    recordPeriods(stores, 2);

    returnFromPeriod(stores, 3);
    returnFromPeriod(stores, 3);

    expect(getLiveGame(stores).currentPeriod).toBe(2);
  });
});

describe('changing the number of periods', () => {
  test('turns an overtime into a regulation period', () => {
    const stores = startTestGame();
    recordPeriods(stores, 3);

    setRegulationPeriodCount(stores, getLiveGame(stores).id, 4);

    expect(readEventTimes(stores).at(-1)).toBe('3rd 0:00');
  });

  test('is refused below the number of sets played', () => {
    const stores = startTestGame(FIVE_SETS);
    recordPeriods(stores, 4, 'point');

    setRegulationPeriodCount(stores, getLiveGame(stores).id, 3);

    expect(getLiveGame(stores).regulationPeriodCount).toBe(5);
  });

  test('is refused below a later period to which an event was added', () => {
    const stores = startTestGame();
    incrementCount(stores, getLiveGame(stores).id, { side: 1, type: 'goal' }, 2);

    setRegulationPeriodCount(stores, getLiveGame(stores).id, 1);

    expect(getLiveGame(stores).regulationPeriodCount).toBe(2);
  });

  test('leaves no set after the last one', () => {
    const stores = startTestGame(FIVE_SETS);
    recordPeriods(stores, 3, 'point');

    setRegulationPeriodCount(stores, getLiveGame(stores).id, 3);

    expect(getLiveGame(stores).currentPeriod).toBe(3);
  });
});
