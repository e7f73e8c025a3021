import { buildGame, buildSetup } from '../../../test/support/builders';
import { sharePossession } from '../../../test/support/clockSteps';
import { MINUTE, SECOND } from '../../../test/support/createTestPhone';
import { changeEventAt, changeSegmentAt, recordPasses } from '../../../test/support/repairSteps';
import {
  advanceTime,
  exportBackupText,
  getLiveGame,
  holdPossession,
  launchTestStores,
  readRecord,
  recordEvents,
  restoreBackupText,
  startTestGame,
} from '../../../test/support/storeSteps';
import { formatScoreParts } from '../../domain/formatting/formatScore';
import { createCounters } from '../../domain/setup/gameCounters';
import { formatEventTime } from '../../domain/timeline/timeline';
import { listTimelineFilters } from '../../domain/timeline/timelineFilters';
import { buildTimeline, getTimelineItemKey } from '../../domain/timeline/timelineItems';
import {
  editTimelineEvent,
  incrementCount,
  removeTimelineEvent,
  removeTimelineSegment,
} from '../actions/corrections/correctionActions';
import {
  endLiveGame,
  endLivePeriod,
  pausePossession,
  setPossession,
} from '../actions/live/liveActions';
import { startLivePeriod } from '../actions/live/periodActions';
import { undoLastEvent } from '../actions/live/undoActions';

function readItems(stores, kind) {
  return buildTimeline(readRecord(stores), 'shots').filter((item) => item.kind === kind);
}

/** Returns a divider as its text, and an event as its running score. */
function readScores(stores) {
  return buildTimeline(readRecord(stores), 'shots').map((item) =>
    item.kind === 'divider'
      ? `${item.title} ${item.score}`
      : formatScoreParts(item.score[1], item.score[2]),
  );
}

function readRowNames(stores, filter) {
  return buildTimeline(readRecord(stores), filter)
    .filter(({ kind }) => kind !== 'divider')
    .map(({ kind, event }) => event?.type ?? kind);
}

function readTimes(stores) {
  return readItems(stores, 'event').map(({ event }) => formatEventTime(getLiveGame(stores), event));
}

describe('the running score', () => {
  test('is listed newest first, under the score at each break', () => {
    const stores = startTestGame();
    recordEvents(stores, 1, 'goal');
    endLivePeriod(stores);
    recordEvents(stores, 2, 'goal');
    endLiveGame(stores);

    expect(readScores(stores)).toEqual(['Final 1–1', '1–1', 'Half-time 1–0', '1–0']);
  });

  test.each([
    ['rugbyUnion', ['tryScored', 'conversion'], '7–0'],
    ['gaelicFootball', ['goal', 'twoPointer'], '1-02 (5) – 0-00 (0)'],
    ['australianRules', ['goal', 'behind'], '1.1 (7) – 0.0 (0)'],
  ])('in %s after %j reads %s', (scoringSystemId, types, expected) => {
    const stores = startTestGame({ scoringSystemId });

    recordEvents(stores, 1, ...types);

    expect(readScores(stores).slice(0, 2)).toEqual([`1st half ${expected}`, expected]);
  });

  test('restarts in each set, and the result is in sets', () => {
    const stores = startTestGame({ scoringSystemId: 'volleyball', regulationPeriodCount: 3 });
    recordEvents(stores, 1, 'ace', 'kill');
    endLivePeriod(stores);
    recordEvents(stores, 1, 'point');
    endLiveGame(stores);

    expect(readScores(stores)).toEqual([
      'Final 2–0',
      'Set 2 1–0',
      '1–0',
      'Set 1 2–0',
      '2–0',
      '1–0',
    ]);
  });

  test('counts a correction from its own period on', () => {
    const stores = startTestGame();
    endLivePeriod(stores);
    recordEvents(stores, 2, 'goal');

    incrementCount(stores, getLiveGame(stores).id, { side: 1, type: 'goal' }, 1);

    expect(readScores(stores)).toEqual(['2nd half 1–1', '1–1', 'Half-time 1–0', '1–0']);
  });
});

describe('the dividers', () => {
  test('name each break, also of a period with no event', () => {
    const stores = startTestGame({ regulationPeriodCount: 4 });
    for (let count = 0; count < 4; count += 1) {
      endLivePeriod(stores);
    }
    startLivePeriod(stores);

    expect(readItems(stores, 'divider').map(({ title }) => title)).toEqual([
      'Overtime',
      'Full time',
      'End of 3rd quarter',
      'Half-time',
      'End of 1st quarter',
    ]);
  });

  test('include a shootout in the result', () => {
    const stores = startTestGame({ sport: 'Soccer' });
    recordEvents(stores, 1, 'shotMiss');

    endLiveGame(stores, { 1: 4, 2: 3 });

    expect(readScores(stores)[0]).toBe('Final 0–0 (4–3 pens)');
  });
});

describe('the filters', () => {
  test.each([
    ['main', ['corner', 'shotMiss', 'goal']],
    ['shots', ['shotMiss', 'goal']],
    ['passes', ['passAttempt', 'passComplete']],
    ['possession', ['segment']],
    ['removed', ['shotOnNet', 'segment']],
  ])('%s lists %j', (filter, expected) => {
    const stores = startTestGame({ counters: createCounters(['corner'], buildSetup()) });
    holdPossession(stores, 1, SECOND);
    setPossession(stores, 2);
    changeSegmentAt(stores, 0, removeTimelineSegment);
    recordEvents(
      stores,
      1,
      'goal',
      'shotMiss',
      'passComplete',
      'passAttempt',
      'corner',
      'shotOnNet',
    );
    undoLastEvent(stores);

    expect(readRowNames(stores, filter)).toEqual(expected);
  });

  test('Removed lists an undone pass without the possession that returns with it', () => {
    const stores = recordPasses(1, 2);

    undoLastEvent(stores);

    expect(readRowNames(stores, 'removed')).toEqual(['passComplete']);
  });

  test('Removed lists an event of a period that no longer has started', () => {
    const stores = startTestGame();
    endLivePeriod(stores);
    recordEvents(stores, 1, 'goal');

    undoLastEvent(stores);

    expect(readRowNames(stores, 'removed')).toEqual(['goal']);
  });

  test.each([
    ['goals', ['Goals and shots', 'Passes', 'Possession', 'Removed']],
    ['basketball', ['Scores and shots', 'Possession', 'Removed']],
    ['rugbyUnion', ['Scores and kicks', 'Possession', 'Removed']],
    ['ultimate', ['Goals', 'Passes', 'Possession', 'Removed']],
    ['volleyball', ['Points', 'Removed']],
  ])('of %s are %j', (scoringSystemId, expected) => {
    const options = listTimelineFilters(buildGame({ scoringSystemId }));

    expect(options.map(({ label }) => label)).toEqual(expected);
  });

  test('of a game with counters start with one that includes them', () => {
    const game = buildGame({ counters: createCounters(['corner'], buildSetup()) });

    expect(listTimelineFilters(game)[0]).toMatchObject({ value: 'main', label: 'Main plays' });
  });
});

describe("an event's time", () => {
  test('runs from the first tap and includes stoppages', () => {
    const stores = startTestGame();
    advanceTime(stores, 20 * MINUTE);
    holdPossession(stores, 1, MINUTE);
    pausePossession(stores);
    advanceTime(stores, 90 * SECOND);
    recordEvents(stores, 1, 'goal');

    expect(readTimes(stores)).toEqual(['2:30']);
  });

  test('starts at 0:00 in the second half', () => {
    const stores = startTestGame();
    holdPossession(stores, 1, 5 * MINUTE);
    endLivePeriod(stores);
    advanceTime(stores, 10 * MINUTE);
    recordEvents(stores, 2, 'shotMiss');

    expect(readTimes(stores)).toEqual(['0:00']);
  });

  test('reads "Added later" once it has moved to another period', () => {
    const stores = startTestGame();
    recordEvents(stores, 1, 'goal');

    changeEventAt(stores, 0, editTimelineEvent, { period: 2 });

    expect(readTimes(stores)).toEqual(['Added later']);
  });
});

test('a removed event and a removed segment of a restored game have different keys', async () => {
  const source = startTestGame();
  recordEvents(source, 1, 'goal');
  sharePossession(source, 1);
  changeEventAt(source, 0, removeTimelineEvent);
  changeSegmentAt(source, 0, removeTimelineSegment);
  const stores = launchTestStores();
  await restoreBackupText(stores, await exportBackupText(source));

  const [, ...rowKeys] = buildTimeline(readRecord(stores), 'removed').map(getTimelineItemKey);

  expect(new Set(rowKeys).size).toBe(2);
});
