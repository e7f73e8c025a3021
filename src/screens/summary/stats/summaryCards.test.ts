import { readAnalysis, recordCounts, recordScores } from '../../../../test/support/analysisSteps';
import { BASKETBALL_SETUP, VOLLEYBALL_SETUP } from '../../../../test/support/builders';
import { sharePossession } from '../../../../test/support/clockSteps';
import { MINUTE } from '../../../../test/support/createTestPhone';
import { getLiveGame, holdPossession, startTestGame } from '../../../../test/support/storeSteps';
import { changeGameSetup } from '../../../state/actions/gameActions';
import { endLivePeriod } from '../../../state/actions/live/liveActions';
import { listPeriodMetrics, listSummaryCards } from './summaryCards';

function readCards(stores) {
  const analysis = readAnalysis(stores);
  return listSummaryCards(analysis, analysis.fullGame);
}

function startTwoPeriodGame(counts, setup = {}) {
  const stores = startTestGame(setup);
  recordCounts(stores, 1, counts);
  endLivePeriod(stores);
  recordCounts(stores, 2, counts);
  return stores;
}

test('a game with nothing tracked has only the three basic cards', () => {
  expect(readCards(startTestGame())).toEqual(['possession', 'shooting', 'passing']);
});

test('cards with data come before cards without', () => {
  expect(readCards(startTwoPeriodGame({ shotMiss: 1 }))).toEqual([
    'shooting',
    'periods',
    'possession',
    'passing',
  ]);
});

test.each([
  [
    [1, 2],
    ['possession', 'gameFlow', 'control', 'shooting', 'passing'],
  ],
  [[1], ['possession', 'shooting', 'passing']],
])('possession for the sides %j gives %j', (sides, expected) => {
  const stores = startTestGame();
  sides.forEach((side) => holdPossession(stores, side, MINUTE));

  expect(readCards(stores)).toEqual(expected);
});

test('a high-scoring game with only scores has no empty card', () => {
  const stores = startTwoPeriodGame({ twoPointer: 6 }, BASKETBALL_SETUP);

  expect(readCards(stores)).toEqual(['lineScore', 'lead', 'scoring', 'periods']);
});

test("a game in sets shows the first set's points", () => {
  const stores = startTestGame(VOLLEYBALL_SETUP);
  recordScores(stores, '1', 'point');

  expect(readCards(stores)).toEqual(['lineScore']);
});

test('the table by period offers the score and what was tracked', () => {
  const analysis = readAnalysis(startTwoPeriodGame({ shotOnNet: 1 }));

  expect(listPeriodMetrics(analysis).map(({ label }) => label)).toEqual(['Goals', 'Shots on net']);
});

test('possession from before a change to volleyball has no card', () => {
  const stores = startTestGame();
  sharePossession(stores, 1);

  changeGameSetup(stores, getLiveGame(stores).id, { sport: 'Volleyball' });

  expect(readCards(stores)).not.toContain('possession');
});
