import { toggleCounter } from '../../src/domain/setup/gameCounters';
import { removeGame, reopenFinishedGame, startGame } from '../../src/state/actions/gameActions';
import {
  changeLiveSetup,
  endLiveGame,
  endLivePeriod,
  enforceSegmentCap,
  pausePossession,
  recordEvent,
  resumePossession,
  setPossession,
} from '../../src/state/actions/live/liveActions';
import { undoLastEvent } from '../../src/state/actions/live/undoActions';
import { saveSettings, setHapticsEnabled, setTheme } from '../../src/state/actions/settingsActions';
import { buildSetup, buildTeams } from '../support/builders';
import { HOUR } from '../support/createTestPhone';
import { createTwoGameFixture, describeFailedWrites } from '../support/failedWrites';
import { advanceTime, getLiveGame, recordEvents } from '../support/storeSteps';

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
  'End Game with a shootout': ({ stores }) => endLiveGame(stores, { 1: 4, 2: 3 }),
  'Start in a new competition': ({ stores }) =>
    startGame(stores, buildSetup({ competition: 'Cup' })),
  'changing the layout': ({ stores }) => changeLiveSetup(stores, { buttonLayout: 'oneTeam' }),
  'adding a counter': ({ stores }) =>
    changeLiveSetup(stores, { counters: toggleCounter([], 'foul') }),
  'Swap sides': ({ stores }) => saveSettings(stores, { mirroredGameId: getLiveGame(stores).id }),
  'deleting a game': ({ stores }) => removeGame(stores, getLiveGame(stores).id),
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
