import { buildGame } from '../../../../test/support/builders';
import { HOUR, MINUTE, START_TIME } from '../../../../test/support/createTestPhone';
import {
  advanceTime,
  getLiveGame,
  recordEvents,
  startTestGame,
} from '../../../../test/support/storeSteps';
import {
  getLiveStatus,
  getProgressLabel,
  getShownClockStart,
} from '../../../domain/game/gameStatus';
import { endLivePeriod, pausePossession, setPossession } from './liveActions';

test('a game without a tap is not started', () => {
  expect(getLiveStatus(buildGame())).toEqual({ kind: 'waiting', label: '1st half · Not started' });
});

test.each([
  [1, 2, 'Half-time'],
  [2, 2, 'Break'],
  [1, 3, 'Break'],
  [1, 4, 'Break'],
  [2, 4, 'Half-time'],
])('after period %i of %i the status is %s', (period, regulationPeriodCount, label) => {
  const game = buildGame({
    state: 'paused',
    regulationPeriodCount,
    currentPeriod: period + 1,
    periods: Array(period).fill({ startedAt: START_TIME }),
  });

  expect(getLiveStatus(game)).toEqual({ kind: 'waiting', label });
});

test('the status is paused after Pause', () => {
  const stores = startTestGame();
  setPossession(stores, 1);

  pausePossession(stores);

  expect(getLiveStatus(getLiveGame(stores))).toEqual({
    kind: 'paused',
    label: '1st half · Paused',
  });
});

test('a game without possession is not paused in its second half', () => {
  const stores = startTestGame();
  recordEvents(stores, 1, 'goal');
  endLivePeriod(stores);
  advanceTime(stores, 10 * MINUTE);

  recordEvents(stores, 1, 'goal');

  expect(getLiveStatus(getLiveGame(stores))).toEqual({ kind: 'playing', label: '2nd half' });
});

test.each([
  [6 * HOUR - 1, START_TIME],
  [6 * HOUR, null],
])('%i ms after the last tap, the badge counts from %p', (idleMs, expected) => {
  const stores = startTestGame();
  recordEvents(stores, 1, 'goal');

  expect(getShownClockStart(getLiveGame(stores), START_TIME + idleMs)).toBe(expected);
});

test.each([
  [23, 'Set 1'],
  [24, 'Set 1 · Set point'],
])('at %i–0 the status of a set is "%s"', (pointCount, expected) => {
  const stores = startTestGame({ scoringSystemId: 'volleyball', regulationPeriodCount: 3 });

  recordEvents(stores, 1, ...Array(pointCount).fill('point'));

  expect(getLiveStatus(getLiveGame(stores)).label).toBe(expected);
});

test.each([
  ['In progress', { state: 'setup' }],
  ['Half-time', { state: 'paused', currentPeriod: 2, periods: [{ startedAt: START_TIME }] }],
  ['Final', { state: 'finished' }],
  ['Not played', { state: 'finished', isIncomplete: true }],
  ['Not finished', { state: 'finished', isIncomplete: true, periods: [{ startedAt: START_TIME }] }],
])('the progress label is "%s" for %j', (expected, fields) => {
  expect(getProgressLabel(buildGame(fields))).toBe(expected);
});
