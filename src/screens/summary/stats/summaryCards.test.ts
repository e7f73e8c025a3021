import { buildTotals } from '../../../../test/support/builders';
import { listPeriodMetricKeys, listSummaryCards } from './summaryCards';

test('a shots-only game has a Summary that leads with shots', () => {
  const cards = listSummaryCards(buildTotals({}, { shotMiss: 1 }), true);

  expect(cards).toEqual(['shooting', 'periods', 'possession', 'passing']);
});

test('a game with nothing tracked has only the three basic cards', () => {
  expect(listSummaryCards(buildTotals(), true)).toEqual(['possession', 'shooting', 'passing']);
});

test('cards with data come before cards without', () => {
  const cards = listSummaryCards(buildTotals({ passAttempt: 1 }, {}, { 1: 1, 2: 0 }), false);

  expect(cards).toEqual(['possession', 'passing', 'gameFlow', 'control', 'shooting']);
});

test('the table by period has goals and whatever any period tracked', () => {
  const periods = [{ statistics: buildTotals() }, { statistics: buildTotals({ passAttempt: 1 }) }];

  expect(listPeriodMetricKeys(periods)).toEqual(['goals', 'passPct']);
});
