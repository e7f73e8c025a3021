import { setEventNewPlayer } from '../../src/state/actions/teams/attributionActions';
import { runToastAction } from '../../src/state/feedback';
import { SECOND } from './createTestPhone';
import { getLatestEventKey } from './playerSteps';
import {
  advanceTime,
  AUTOMATIC_POSSESSION,
  getToast,
  readRecord,
  recordEvents,
  startTestGame,
} from './storeSteps';

export function pressToastAction(stores) {
  runToastAction(stores, getToast(stores));
}

/** Returns a game with automatic possession in which each of `sides` passed and 10 s elapsed. */
export function recordPasses(...sides) {
  const stores = startTestGame(AUTOMATIC_POSSESSION);
  for (const side of sides) {
    recordEvents(stores, side, 'passComplete');
    advanceTime(stores, 10 * SECOND);
  }
  return stores;
}

/** Logs a Hawks goal by Maya, assisted by Luca, and returns the event. */
export function recordAssistedGoal(stores) {
  recordEvents(stores, 1, 'goal');
  const key = getLatestEventKey(stores);
  setEventNewPlayer(stores, key, 'playerId', { shirtNumber: '7', name: 'Maya' });
  return setEventNewPlayer(stores, key, 'assistPlayerId', { shirtNumber: '10', name: 'Luca' });
}

/** Calls a Timeline action on the live game's event at `index`. */
export function changeEventAt(stores, index, action, ...parameters) {
  const { game, events } = readRecord(stores);
  action(stores, game.id, events.at(index).sequence, ...parameters);
}

/** Calls a Timeline action on the live game's segment at `index`. */
export function changeSegmentAt(stores, index, action, ...parameters) {
  const { game, segments } = readRecord(stores);
  action(stores, game.id, segments.at(index).sequence, ...parameters);
}

/** Returns a game's record without the fields that any write or tap changes. */
export function readTimelessRecord(stores, gameId) {
  const record = readRecord(stores, gameId);
  return {
    ...record,
    game: { ...record.game, updatedAt: null, lastTapAt: null, clockReference: null },
  };
}
