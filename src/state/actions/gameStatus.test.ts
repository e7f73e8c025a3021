import { buildGame } from '../../../test/support/builders';
import { MINUTE, START_TIME } from '../../../test/support/createTestPhone';
import {
  advanceTime,
  getLiveGame,
  recordEvents,
  startTestGame,
} from '../../../test/support/storeSteps';
import { endLivePeriod, pausePossession, setPossession } from './liveActions';
import { getLiveStatus } from '../../domain/game/gameStatus';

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

  expect(getLiveStatus(getLiveGame(stores))).toEqual({
    kind: 'playing',
    label: '2nd half',
    periodStartedAt: START_TIME + 10 * MINUTE,
  });
});
