import {
  answerShotsCheck,
  confirmScoreless,
  keepIdleTime,
  markIdleTimeAsBreak,
  removeEndedIdleTime,
  removeIdleTime,
} from '../../src/state/actions/corrections/checkActions';
import { startGame } from '../../src/state/actions/gameActions';
import { endLivePeriod, setPossession } from '../../src/state/actions/live/liveActions';
import {
  returnToBreak,
  returnToPreviousPeriod,
  setRegulationPeriodCount,
  setTimePlayed,
  startLivePeriod,
} from '../../src/state/actions/live/periodActions';
import { buildSetup } from '../support/builders';
import { leaveClockRunning, readOpenCheck, sharePossession } from '../support/clockSteps';
import { HOUR, MINUTE } from '../support/createTestPhone';
import { describeFailedWrites, launchRepeatableStores } from '../support/failedWrites';
import { getLiveGame, recordEvents } from '../support/storeSteps';

/** Returns a game at half-time whose first half ends with an idle spell and a goal. */
function createHalfTimeFixture() {
  const stores = launchRepeatableStores();
  startGame(stores, buildSetup());
  sharePossession(stores, 1);
  leaveClockRunning(stores, 5 * MINUTE);
  recordEvents(stores, 1, 'goal');
  endLivePeriod(stores);
  return { stores, gameId: getLiveGame(stores).id, spells: readOpenCheck(stores).spells };
}

function createSecondHalfFixture() {
  const fixture = createHalfTimeFixture();
  setPossession(fixture.stores, 1);
  return fixture;
}

describeFailedWrites(
  {
    'starting a period': ({ stores }) => startLivePeriod(stores),
    'setting the time played': ({ stores, gameId }) => setTimePlayed(stores, gameId, 1, HOUR),
    'returning to a period': ({ stores, gameId }) => returnToPreviousPeriod(stores, gameId, 2),
    'changing the periods': ({ stores, gameId }) => setRegulationPeriodCount(stores, gameId, 4),
    'removing idle time': ({ stores, gameId, spells }) => removeIdleTime(stores, gameId, spells),
    'removing idle time from its toast': ({ stores, gameId, spells }) =>
      removeEndedIdleTime(stores, gameId, spells[0]),
    'keeping idle time': ({ stores, gameId, spells }) => keepIdleTime(stores, gameId, spells),
    'marking a break': ({ stores, gameId, spells }) =>
      markIdleTimeAsBreak(stores, gameId, spells[0]),
    'answering the shots check': ({ stores, gameId }) => answerShotsCheck(stores, gameId, 2, true),
    'confirming 0–0': ({ stores, gameId }) => confirmScoreless(stores, gameId),
  },
  createHalfTimeFixture,
);

describeFailedWrites(
  { 'returning to the break': ({ stores, gameId }) => returnToBreak(stores, gameId) },
  createSecondHalfFixture,
);
