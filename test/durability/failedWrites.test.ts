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
} from '../../src/state/actions/liveActions';
import { setHapticsEnabled, setTheme } from '../../src/state/actions/settingsActions';
import { undoLastEvent } from '../../src/state/actions/undoActions';
import { buildSetup, buildTeams } from '../support/builders';
import { HOUR, SECOND } from '../support/createTestPhone';
import { createTwoGameFixture, describeFailedWrites } from '../support/failedWrites';
import { advanceTime, getIdleClockNotice, getLiveGame, recordEvents } from '../support/storeSteps';

const GOAL = { side: 1, type: 'goal' };

describeFailedWrites({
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
});

describeFailedWrites(
  {
    'the 6-hour cap': ({ stores }) => enforceSegmentCap(stores),
    'Resume after the 6-hour cap': ({ stores }) => resumePossession(stores),
  },
  () => {
    const fixture = createTwoGameFixture();
    advanceTime(fixture.stores, 6 * HOUR);
    return fixture;
  },
);
