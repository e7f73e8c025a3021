import { selectSettings } from '../../src/database/queries/settingsQueries';
import { getNameKey } from '../../src/domain/teams/names';
import {
  decrementCount,
  editTimelineEvent,
  editTimelineSegment,
  incrementCount,
  removeIdleTime,
  removeTimelineEvent,
  removeTimelineSegment,
} from '../../src/state/actions/correctionActions';
import { hideToast } from '../../src/state/actions/feedback';
import {
  changeGameSetup,
  removeAllGames,
  removeGame,
  renameTeam,
  reopenFinishedGame,
  startGame,
} from '../../src/state/actions/gameActions';
import {
  endLiveGame,
  endLivePeriod,
  enforceSegmentCap,
  pausePossession,
  recordEvent,
  resumePossession,
  setPossession,
  undoLastEvent,
} from '../../src/state/actions/liveActions';
import { setHapticsEnabled, setTheme } from '../../src/state/actions/settingsActions';
import { buildSetup, buildTeams } from '../support/builders';
import { HOUR, MINUTE, SECOND } from '../support/createTestPhone';
import { dumpDatabase, failStatement, recordStatements } from '../support/databaseProbes';
import {
  advanceTime,
  AUTOMATIC_POSSESSION,
  getIdleClockNotice,
  getLiveGame,
  getToast,
  launchTestStores,
  readAllRecords,
  recordEvents,
  SAVE_ERROR_TOAST,
} from '../support/storeSteps';

const GOAL = { side: 1, type: 'goal' };

/** Returns stores with a finished game and a running one, and the finished one's id and rows. */
function createFixture() {
  const stores = launchTestStores();
  for (let count = 0; count < 2; count += 1) {
    startGame(stores, buildSetup(AUTOMATIC_POSSESSION));
    recordEvents(stores, 1, 'goal', 'passComplete');
    advanceTime(stores, MINUTE);
    recordEvents(stores, 2, 'passComplete');
    advanceTime(stores, HOUR);
  }
  const [{ game, events, segments }] = readAllRecords(stores);
  return { stores, gameId: game.id, event: events[0], segment: segments[0] };
}

function captureState({ database, gameStore, settingsStore }) {
  return {
    rows: dumpDatabase(database),
    game: gameStore.getState(),
    settings: settingsStore.getState(),
  };
}

/** Returns every game without its random id, for a comparison between two databases. */
function readComparableState(stores) {
  const records = readAllRecords(stores).map((record) => ({
    ...record,
    game: { ...record.game, id: null },
  }));
  return { records, settings: selectSettings(stores.database) };
}

const ACTIONS = {
  'a stat tap': ({ stores }) => recordEvent(stores, GOAL),
  'a pass that takes possession': ({ stores }) => recordEvents(stores, 1, 'passComplete'),
  'a possession tap': ({ stores }) => setPossession(stores, 1),
  Pause: ({ stores }) => pausePossession(stores),
  Undo: ({ stores }) => undoLastEvent(stores),
  'ending a period': ({ stores }) => endLivePeriod(stores),
  'End Game': ({ stores }) => endLiveGame(stores),
  Start: ({ stores }) => startGame(stores, buildSetup({ teams: buildTeams('Foxes') })),
  Reopen: ({ stores, gameId }) => reopenFinishedGame(stores, gameId),
  'changing the sport': ({ stores, gameId }) => changeGameSetup(stores, gameId, { sport: 'Polo' }),
  'renaming a team': ({ stores }) => renameTeam(stores, getNameKey('Hawks'), 'Eagles'),
  'a + stepper': ({ stores, gameId }) => incrementCount(stores, gameId, GOAL, null),
  'a − stepper': ({ stores, gameId }) => decrementCount(stores, gameId, GOAL, null),
  'editing an event': ({ stores, gameId, event }) =>
    editTimelineEvent(stores, gameId, event.sequence, { ...GOAL, side: 2 }),
  'removing an event': ({ stores, gameId, event }) =>
    removeTimelineEvent(stores, gameId, event.sequence),
  'editing a segment': ({ stores, gameId, segment }) =>
    editTimelineSegment(stores, gameId, segment.sequence, { side: 2, durationMs: SECOND }),
  'removing a segment': ({ stores, gameId, segment }) =>
    removeTimelineSegment(stores, gameId, segment.sequence),
  'removing idle time': ({ stores }) => removeIdleTime(stores, getIdleClockNotice(stores)),
  'deleting a game': ({ stores }) => removeGame(stores, getLiveGame(stores).id),
  'deleting all games': ({ stores }) => removeAllGames(stores),
  'setting the theme': ({ stores }) => setTheme(stores, 'dark'),
  'switching haptics off': ({ stores }) => setHapticsEnabled(stores, false),
};

describe.each([
  ...Object.entries(ACTIONS).map(([name, runAction]) => [name, runAction, 0]),
  ['the 6-hour cap', ({ stores }) => enforceSegmentCap(stores), 6 * HOUR],
  ['Resume after the 6-hour cap', ({ stores }) => resumePossession(stores), 6 * HOUR],
])('%s', (_name, runAction, delayMs) => {
  function createDelayedFixture() {
    const fixture = createFixture();
    advanceTime(fixture.stores, delayMs);
    return fixture;
  }

  let reference;
  let statements;

  beforeEach(async () => {
    reference = createDelayedFixture();
    statements = await recordStatements(reference.stores.database, () => runAction(reference));
  });

  test('is one transaction', () => {
    const keywords = statements.map(({ sql }) => sql.split(' ')[0]).join(' ');

    expect(keywords).toMatch(/^BEGIN( SELECT| INSERT| UPDATE| DELETE)+ COMMIT$/);
  });

  test('shows the error and changes nothing, whichever statement fails', async () => {
    const fixture = createDelayedFixture();
    const { stores } = fixture;
    const initialState = captureState(stores);

    for (const index of statements.keys()) {
      hideToast(stores);
      await failStatement(stores.database, index, () => runAction(fixture));

      expect(getToast(stores)).toEqual(SAVE_ERROR_TOAST);
      expect(captureState(stores)).toEqual(initialState);
    }
  });

  test('has its usual result when repeated after a failed COMMIT', async () => {
    const fixture = createDelayedFixture();
    await failStatement(fixture.stores.database, statements.length - 1, () => runAction(fixture));

    runAction(fixture);

    expect(readComparableState(fixture.stores)).toEqual(readComparableState(reference.stores));
  });
});
