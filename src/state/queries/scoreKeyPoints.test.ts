import { readKeyPoints, recordScores } from '../../../test/support/analysisSteps';
import { BASKETBALL_SETUP, VOLLEYBALL_SETUP } from '../../../test/support/builders';
import { getLiveGame, startTestGame } from '../../../test/support/storeSteps';
import { incrementCount } from '../actions/corrections/correctionActions';
import { endLiveGame, endLivePeriod } from '../actions/live/liveActions';

/** Records the scores of each period and leaves the last period in play. */
function startGameWithScores(sidesByPeriod, setup = {}, type = 'goal') {
  const stores = startTestGame(setup);
  sidesByPeriod.forEach((sides, index) => {
    if (index > 0) {
      endLivePeriod(stores);
    }
    recordScores(stores, sides, type);
  });
  return stores;
}

function readAtFullTime(stores) {
  endLiveGame(stores);
  return readKeyPoints(stores);
}

test('a game with no event has no key point', () => {
  expect(readAtFullTime(startTestGame())).toEqual([]);
});

test('a 3–1 with only goals has no key point', () => {
  expect(readAtFullTime(startGameWithScores(['11', '21']))).toEqual([]);
});

describe('a comeback', () => {
  test.each([
    ['22111', ['Hawks came back from two goals down to win.']],
    ['1122', ['Owls came back from two goals down to draw.']],
    ['211', []],
    ['22112', []],
  ])('in the finished game %s gives %j', (sides, expected) => {
    expect(readAtFullTime(startGameWithScores([sides]))).toEqual(expected);
  });

  test('during a game claims no result', () => {
    expect(readKeyPoints(startGameWithScores(['22111']))).toEqual([
      'Hawks came back from two goals down to lead.',
    ]);
  });

  test('is not repeated as the score of its period', () => {
    expect(readAtFullTime(startGameWithScores(['22', '111']))).toEqual([
      'Hawks came back from two goals down to win.',
    ]);
  });

  test('is not repeated as the run that made it', () => {
    expect(readAtFullTime(startGameWithScores(['121222211111']))).toEqual([
      'Hawks came back from three goals down to win.',
    ]);
  });

  test('is not reported when a score was added later', () => {
    const stores = startGameWithScores(['2211']);
    incrementCount(stores, getLiveGame(stores).id, { side: 1, type: 'goal' }, 1);

    expect(readAtFullTime(stores)).toEqual([]);
  });

  test('in sets is within one set', () => {
    const stores = startGameWithScores(['2222111211121112', '12'], VOLLEYBALL_SETUP, 'point');

    expect(readKeyPoints(stores)).toEqual(['Hawks came back from four points down to win set 1.']);
  });

  test('of two scores is not reported in a high-scoring sport', () => {
    expect(readKeyPoints(startGameWithScores(['22111'], BASKETBALL_SETUP, 'twoPointer'))).toEqual(
      [],
    );
  });
});

describe('a run', () => {
  test('names its points and its period', () => {
    const stores = startGameWithScores(['121212111112'], BASKETBALL_SETUP, 'twoPointer');

    expect(readKeyPoints(stores)).toEqual([
      'Hawks scored 10 unanswered points in the 1st quarter.',
    ]);
  });

  test('of four scores is not reported', () => {
    expect(
      readKeyPoints(startGameWithScores(['121212111121'], BASKETBALL_SETUP, 'twoPointer')),
    ).toEqual([]);
  });

  test('that is the whole score is not reported', () => {
    expect(readKeyPoints(startGameWithScores(['1'.repeat(12)]))).toEqual([]);
  });
});

describe('a period', () => {
  test('that decided the game is reported', () => {
    expect(readAtFullTime(startGameWithScores(['12', '111']))).toEqual([
      'Hawks won the 2nd half by three goals to none.',
    ]);
  });

  test('that is like the other is not reported', () => {
    expect(readAtFullTime(startGameWithScores(['111', '111']))).toEqual([]);
  });

  test('that is in play is not reported', () => {
    expect(readKeyPoints(startGameWithScores(['12', '111']))).toEqual([]);
  });
});
