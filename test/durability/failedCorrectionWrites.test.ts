import {
  decrementCount,
  editTimelineEvent,
  editTimelineSegment,
  incrementCount,
  removeTimelineEvent,
  removeTimelineSegment,
} from '../../src/state/actions/corrections/correctionActions';
import { putBackEvent, putBackSegment } from '../../src/state/actions/corrections/putBackActions';
import {
  changeGameSetup,
  setGameDate,
  setShootout,
  startGame,
} from '../../src/state/actions/gameActions';
import { undoLastEvent } from '../../src/state/actions/live/undoActions';
import { buildSetup, buildTeams } from '../support/builders';
import { SECOND } from '../support/createTestPhone';
import {
  createTwoGameFixture,
  describeFailedWrites,
  launchRepeatableStores,
} from '../support/failedWrites';
import { getLiveGame, getToast, recordEvents } from '../support/storeSteps';

const GOAL = { side: 1, type: 'goal' };

describeFailedWrites({
  'a + stepper': ({ stores, gameId }) => incrementCount(stores, gameId, GOAL, null),
  'a − stepper': ({ stores, gameId }) => decrementCount(stores, gameId, GOAL, null),
  'editing an event': ({ stores, gameId, event }) =>
    editTimelineEvent(stores, gameId, event.sequence, { side: 2, period: 2 }),
  'removing an event': ({ stores, gameId, event }) =>
    removeTimelineEvent(stores, gameId, event.sequence),
  'editing a segment': ({ stores, gameId, segment }) =>
    editTimelineSegment(stores, gameId, segment.sequence, { side: 2, durationMs: SECOND }),
  'removing a segment': ({ stores, gameId, segment }) =>
    removeTimelineSegment(stores, gameId, segment.sequence),
  'renaming a team in one game': ({ stores, gameId }) =>
    changeGameSetup(stores, gameId, { teams: buildTeams('Eagles') }),
  'changing the sport': ({ stores, gameId }) => changeGameSetup(stores, gameId, { sport: 'Polo' }),
  'joining a new competition': ({ stores, gameId }) =>
    changeGameSetup(stores, gameId, { competition: 'Cup' }),
  'changing the date': ({ stores, gameId }) => setGameDate(stores, gameId, '2024-10-05T10:00:00'),
  'entering a shootout': ({ stores, gameId }) => setShootout(stores, gameId, { 1: 4, 2: 3 }),
});

describeFailedWrites(
  {
    'putting back an event': ({ stores, gameId, event }) =>
      putBackEvent(stores, gameId, event.sequence),
    'putting back a segment': ({ stores, gameId, segment }) =>
      putBackSegment(stores, gameId, segment.sequence),
    'Put back after Undo': ({ putBack }) => putBack(),
    'a + stepper after its −': ({ stores, gameId, decrements }) =>
      incrementCount(stores, gameId, GOAL, null, decrements),
  },
  () => {
    const fixture = createTwoGameFixture();
    const { stores, gameId, segment } = fixture;
    const decrements = [];
    decrementCount(stores, gameId, GOAL, null, decrements);
    removeTimelineSegment(stores, gameId, segment.sequence);
    undoLastEvent(stores);
    return { ...fixture, decrements, putBack: getToast(stores).action.onPress };
  },
);

describeFailedWrites(
  {
    'changing the scoring system': ({ stores }) =>
      changeGameSetup(stores, getLiveGame(stores).id, { scoringSystemId: 'basketball' }),
  },
  () => {
    const stores = launchRepeatableStores();
    startGame(stores, buildSetup());
    recordEvents(stores, 1, 'goal');
    undoLastEvent(stores);
    return { stores };
  },
);
