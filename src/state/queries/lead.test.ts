import { readAnalysis, recordScores } from '../../../test/support/analysisSteps';
import { BASKETBALL_SETUP, VOLLEYBALL_SETUP } from '../../../test/support/builders';
import { getLiveGame, recordEvents, startTestGame } from '../../../test/support/storeSteps';
import { hasLeadChart, listLeads, summarizeLead } from '../../domain/statistics/lead';
import { incrementCount } from '../actions/corrections/correctionActions';
import { endLivePeriod } from '../actions/live/liveActions';
import { undoLastEvent } from '../actions/live/undoActions';

function readLeadSummary(stores) {
  const { game, leads } = readAnalysis(stores);
  return summarizeLead(game, leads);
}

function addGoalLater(stores, side, period) {
  incrementCount(stores, getLiveGame(stores).id, { side, type: 'goal' }, period);
}

test.each([
  [11, false],
  [12, true],
])('a game with %i scores has a lead chart: %p', (scoreCount, expected) => {
  const stores = startTestGame();
  recordScores(stores, '1'.repeat(scoreCount));

  expect(hasLeadChart(getLiveGame(stores))).toBe(expected);
});

test('each score moves the lead by its points', () => {
  const stores = startTestGame(BASKETBALL_SETUP);
  recordEvents(stores, 1, 'twoPointer', 'twoPointerMiss');
  recordEvents(stores, 2, 'threePointer');

  expect(listLeads(readAnalysis(stores).leads)).toEqual([0, 2, -1]);
});

test('an undone score does not move the lead', () => {
  const stores = startTestGame();
  recordScores(stores, '11');
  undoLastEvent(stores);

  expect(listLeads(readAnalysis(stores).leads)).toEqual([0, 1]);
});

test.each([
  ['11', 0],
  ['121', 0],
  ['122', 1],
  ['12211', 2],
])('the scores %s make %i lead changes', (sides, expected) => {
  const stores = startTestGame();
  recordScores(stores, sides);

  expect(readLeadSummary(stores).leadChangeCount).toBe(expected);
});

test('a side that never led has a biggest lead of 0', () => {
  const stores = startTestGame();
  recordScores(stores, '11122');

  expect(readLeadSummary(stores).biggestLead).toEqual({ 1: 3, 2: 0 });
});

test('a run continues into the next period', () => {
  const stores = startTestGame(BASKETBALL_SETUP);
  recordScores(stores, '1211', 'twoPointer');
  endLivePeriod(stores);
  recordScores(stores, '12', 'threePointer');

  expect(readLeadSummary(stores).longestRun[1]).toMatchObject({ points: 7, period: null });
});

describe('in sets', () => {
  let stores;
  beforeEach(() => {
    stores = startTestGame(VOLLEYBALL_SETUP);
    recordScores(stores, '1112', 'point');
    endLivePeriod(stores);
    recordScores(stores, '22', 'point');
  });

  test('the lead restarts', () => {
    expect(readLeadSummary(stores).biggestLead).toEqual({ 1: 3, 2: 2 });
  });

  test('a new set is not a lead change', () => {
    expect(readLeadSummary(stores).leadChangeCount).toBe(0);
  });

  test('a run ends with its set', () => {
    expect(readLeadSummary(stores).longestRun[2].points).toBe(2);
  });
});

describe('scores that were added later', () => {
  test('end their period in one step', () => {
    const stores = startTestGame();
    recordScores(stores, '1');
    [2, 2, 1].forEach((side) => addGoalLater(stores, side, 1));
    recordScores(stores, '1');

    expect(listLeads(readAnalysis(stores).leads)).toEqual([0, 1, 2, 1]);
  });

  test('extend no run', () => {
    const stores = startTestGame();
    recordScores(stores, '11');
    addGoalLater(stores, 1, 1);

    expect(readLeadSummary(stores).longestRun[1].points).toBe(2);
  });
});
