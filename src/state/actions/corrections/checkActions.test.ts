import { readOpenCheck } from '../../../../test/support/clockSteps';
import { MINUTE } from '../../../../test/support/createTestPhone';
import {
  getLiveGame,
  getToast,
  holdPossession,
  readRecord,
  recordEvents,
  relaunchStores,
  startTestGame,
} from '../../../../test/support/storeSteps';
import { createListing, getTracking } from '../../../domain/statistics/tracking';
import { readLiveTimestamp } from '../../clock';
import { endLiveGame } from '../live/liveActions';
import { answerShotsCheck, confirmScoreless } from './checkActions';
import { incrementCount } from './correctionActions';

describe('the check for missing shots', () => {
  function startWithMisses(missCount, setup = {}, type = 'shotMiss') {
    const stores = startTestGame(setup);
    recordEvents(stores, 1, ...Array(missCount).fill(type));
    return stores;
  }

  test('names the side that has only goals', () => {
    const stores = startWithMisses(4);
    recordEvents(stores, 1, 'shotOnNet');
    recordEvents(stores, 2, 'goal');

    expect(readOpenCheck(stores)).toEqual({ kind: 'missingShots', side: 2, opponentShotCount: 5 });
  });

  test('applies to the misses of another sport', () => {
    const stores = startWithMisses(5, { scoringSystemId: 'basketball' }, 'threePointerMiss');

    expect(readOpenCheck(stores)).toMatchObject({ kind: 'missingShots', side: 2 });
  });

  test('is not raised for four shots', () => {
    expect(readOpenCheck(startWithMisses(4))).toBeNull();
  });

  test('is not raised in the My team layout', () => {
    expect(readOpenCheck(startWithMisses(5, { buttonLayout: 'myTeam' }))).toBeNull();
  });

  test('is not raised once the other side has a miss', () => {
    const stores = startWithMisses(5);

    recordEvents(stores, 2, 'shotMiss');

    expect(readOpenCheck(stores)).toBeNull();
  });

  describe.each([true, false])('answered with isTracked %p', (isTracked) => {
    let stores;

    beforeEach(() => {
      stores = startWithMisses(5);
      answerShotsCheck(stores, getLiveGame(stores).id, 2, isTracked);
    });

    test('stays closed after a relaunch', () => {
      expect(readOpenCheck(relaunchStores(stores))).toBeNull();
    });

    test('is reopened by the Undo of its toast', () => {
      getToast(stores).action.onPress();

      expect(readOpenCheck(stores)).toMatchObject({ kind: 'missingShots' });
    });

    test('decides whether the shots were tracked', () => {
      const listing = createListing(readRecord(stores), readLiveTimestamp(stores));

      expect(getTracking(listing)[2].shots).toBe(isTracked);
    });
  });
});

describe('the check for a missing score', () => {
  function finishWithPossessionOnly() {
    const stores = startTestGame();
    holdPossession(stores, 1, MINUTE);
    endLiveGame(stores);
    return stores;
  }

  test('is raised for a finished game with possession and no event', () => {
    expect(readOpenCheck(finishWithPossessionOnly())).toEqual({ kind: 'missingScore' });
  });

  test('is not raised during the game', () => {
    const stores = startTestGame();

    holdPossession(stores, 1, MINUTE);

    expect(readOpenCheck(stores)).toBeNull();
  });

  test('is not raised for a game with no possession', () => {
    const stores = startTestGame();

    endLiveGame(stores);

    expect(readOpenCheck(stores)).toBeNull();
  });

  test.each([
    ['confirming 0–0', confirmScoreless],
    [
      'adding a goal',
      (stores, gameId) => incrementCount(stores, gameId, { side: 1, type: 'goal' }, null),
    ],
  ])('is closed by %s', (_description, answerCheck) => {
    const stores = finishWithPossessionOnly();

    answerCheck(stores, getLiveGame(stores).id);

    expect(readOpenCheck(stores)).toBeNull();
  });
});
