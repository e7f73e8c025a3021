import { buildSetup, VOLLEYBALL_SETUP } from '../../../../test/support/builders';
import { SECOND } from '../../../../test/support/createTestPhone';
import {
  describeFailedWrites,
  launchRepeatableStores,
} from '../../../../test/support/failedWrites';
import {
  advanceTime,
  getLiveGame,
  readRecord,
  recordEvents,
  startTestGame,
} from '../../../../test/support/storeSteps';
import { formatPeriodScore } from '../../../domain/formatting/formatScore';
import { findInconsistency } from '../../../domain/game/consistency';
import { findMissedSetEnd } from '../../../domain/periods/missedSetEnd';
import { startGame } from '../gameActions';
import { endLivePeriod, endSetWhereWon } from './liveActions';
import { undoLastEvent } from './undoActions';

function recordRallies(stores, side, count) {
  for (let index = 0; index < count; index += 1) {
    advanceTime(stores, 20 * SECOND);
    recordEvents(stores, side, 'point');
  }
}

/** Set 1 is won 25–23 and not ended. */
function startWonSet() {
  const stores = launchRepeatableStores();
  startGame(stores, buildSetup(VOLLEYBALL_SETUP));
  recordRallies(stores, 2, 23);
  recordRallies(stores, 1, 25);
  return stores;
}

/** Set 1 is won 25–23, and then gets the first four points of set 2. */
function startOverrunSet() {
  const stores = startWonSet();
  recordRallies(stores, 2, 3);
  recordRallies(stores, 1, 1);
  return { stores, gameId: getLiveGame(stores).id };
}

function readSetScores(stores) {
  return [1, 2].map((period) => formatPeriodScore(getLiveGame(stores), period));
}

test('the points after the winning one move to the next set', () => {
  const { stores, gameId } = startOverrunSet();

  endSetWhereWon(stores, gameId);

  expect(readSetScores(stores)).toEqual(['25–23', '1–3']);
});

test('the record stays consistent with an undone point between the sets', () => {
  const stores = startWonSet();
  recordRallies(stores, 1, 1);
  undoLastEvent(stores);
  recordRallies(stores, 2, 2);

  endSetWhereWon(stores, getLiveGame(stores).id);

  expect(findInconsistency(readRecord(stores))).toBeNull();
});

test('Undo then removes a point of the next set', () => {
  const { stores, gameId } = startOverrunSet();
  endSetWhereWon(stores, gameId);

  undoLastEvent(stores);

  expect(readSetScores(stores)).toEqual(['25–23', '0–3']);
});

test('a set whose last point won it has no missed end', () => {
  expect(findMissedSetEnd(readRecord(startWonSet()))).toBeNull();
});

test('a set is not won at 25–24', () => {
  const stores = startTestGame(VOLLEYBALL_SETUP);
  recordRallies(stores, 2, 24);
  recordRallies(stores, 1, 27);

  expect(findMissedSetEnd(readRecord(stores)).points).toEqual({ 1: 26, 2: 24 });
});

test('the last set has no missed end', () => {
  const stores = startTestGame(VOLLEYBALL_SETUP);
  endLivePeriod(stores);
  endLivePeriod(stores);
  recordRallies(stores, 1, 20);

  expect(findMissedSetEnd(readRecord(stores))).toBeNull();
});

describeFailedWrites(
  { 'ending a set where it was won': ({ stores, gameId }) => endSetWhereWon(stores, gameId) },
  startOverrunSet,
);
