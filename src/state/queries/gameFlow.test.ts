import { MINUTE, SECOND } from '../../../test/support/createTestPhone';
import {
  advanceTime,
  getLiveGame,
  holdPossession,
  readRecord,
  recordEvents,
  startTestGame,
} from '../../../test/support/storeSteps';
import { SIDES } from '../../domain/game/sides';
import { calculatePossessionByInterval } from '../../domain/statistics/gameFlow';
import { incrementCount } from '../actions/corrections/correctionActions';
import { endLivePeriod, pausePossession } from '../actions/live/liveActions';
import { undoLastEvent } from '../actions/live/undoActions';
import { readLiveTimestamp } from '../clock';

function readIntervals(stores) {
  const flows = calculatePossessionByInterval(readRecord(stores), readLiveTimestamp(stores));
  return flows.flatMap(({ intervals }) => intervals);
}

test("a bar is team 1's time minus team 2's, over the interval's length", () => {
  const stores = startTestGame();
  holdPossession(stores, 1, 45 * SECOND);
  holdPossession(stores, 2, 105 * SECOND);
  pausePossession(stores);

  expect(readIntervals(stores).map(({ balance }) => balance)).toEqual([0.5, -1, -0.5]);
});

test('a game without a tap has no bars', () => {
  expect(readIntervals(startTestGame())).toEqual([]);
});

test.each([
  ['a 5-minute game', [5], 5, 1],
  ['48 minutes', [24, 24], 48, 1],
  ['49 minutes', [24, 25], 25, 2],
  ['two halves', [45, 45], 46, 2],
  ['extra time', [45, 45, 15, 15], 40, 3],
  ['12 periods', Array(12).fill(20), 48, 5],
])(
  '%s uses the shortest whole minutes that give at most 48 bars',
  (_name, periodMinutes, barCount, barMinutes) => {
    const stores = startTestGame();
    for (const minutes of periodMinutes) {
      holdPossession(stores, 1, minutes * MINUTE);
      endLivePeriod(stores);
    }

    const lengths = readIntervals(stores).map(
      ({ startMinute, endMinute }) => endMinute - startMinute,
    );

    expect(lengths).toEqual(Array(barCount).fill(barMinutes));
  },
);

test.each([
  [60, 31],
  [61, 2],
  [3 * 24 * 60, 2],
])('two minutes of play around a gap of %i minutes take %i bars', (gapMinutes, barCount) => {
  const stores = startTestGame();
  holdPossession(stores, 1, MINUTE);
  pausePossession(stores);
  advanceTime(stores, gapMinutes * MINUTE);
  holdPossession(stores, 2, MINUTE);

  expect(readIntervals(stores)).toHaveLength(barCount);
});

test('each of 80 goals is marked once, in its own interval', () => {
  const stores = startTestGame();
  for (let minute = 0; minute < 40; minute += 1) {
    for (const side of SIDES) {
      recordEvents(stores, side, 'goal');
      holdPossession(stores, side, 30 * SECOND);
    }
  }

  const scoreCounts = readIntervals(stores).map((interval) => interval.scoreCounts);

  expect(scoreCounts).toEqual(Array(40).fill({ 1: 1, 2: 1 }));
});

test('goals that were undone or added later are not marked', () => {
  const stores = startTestGame();
  holdPossession(stores, 1, SECOND);
  recordEvents(stores, 1, 'goal');
  undoLastEvent(stores);
  incrementCount(stores, getLiveGame(stores).id, { side: 2, type: 'goal' }, 1);

  expect(readIntervals(stores)).toMatchObject([{ scoreCounts: { 1: 0, 2: 0 } }]);
});
