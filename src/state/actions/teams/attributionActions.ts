import { selectEvent } from '../../../database/queries/eventQueries';
import { writeNewPlayer } from '../../../database/queries/rosterWrites';
import type { EventType, StatEvent } from '../../../domain/game/events';
import type { Game } from '../../../domain/game/game';
import type { GameChange, GameTransition } from '../../../domain/game/gameChange';
import {
  assignPlayer,
  assignScoreKind,
  type PlayerField,
} from '../../../domain/players/attribution';
import type { PlayerDetails } from '../../../domain/players/player';
import { addPlayerSport } from '../../../domain/players/roster';
import { playHaptic } from '../../feedback';
import type { Stores } from '../../stores';
import { changeGame } from '../../writes/gameChanges';
import { changeGameAndReload } from '../../writes/reloadStores';

// Each action returns the changed event, or null if its write failed or the event was removed.

interface EventKey {
  gameId: string;
  sequence: number;
}

/** Returns null for an event that is voided. */
export function readEvent({ database }: Stores, { gameId, sequence }: EventKey): StatEvent | null {
  return selectEvent(database, gameId, sequence);
}

function createEventTransition(
  stores: Stores,
  key: EventKey,
  getChange: (game: Game, event: StatEvent) => GameChange,
): GameTransition {
  return (game) => {
    const event = readEvent(stores, key);
    return event ? getChange(game, event) : { game };
  };
}

function confirmChange(stores: Stores, change: GameChange | null | undefined): StatEvent | null {
  const event = change?.events?.[0] ?? null;
  if (event) {
    playHaptic(stores, 'stat');
  }
  return event;
}

/** A null `playerId` clears the field. */
export function setEventPlayer(
  stores: Stores,
  key: EventKey,
  field: PlayerField,
  playerId: string | null,
): StatEvent | null {
  const change = changeGame(
    stores,
    key.gameId,
    createEventTransition(stores, key, (game, event) => assignPlayer(game, event, field, playerId)),
  );
  if (change && playerId !== null) {
    stores.rosterStore.setState((rosters) => addPlayerSport(rosters, playerId, change.game));
  }
  return confirmChange(stores, change);
}

/** Adds a player to the event's team and gives them the event, in one transaction. */
export function setEventNewPlayer(
  stores: Stores,
  key: EventKey,
  field: PlayerField,
  details: PlayerDetails,
): StatEvent | null {
  const transition = createEventTransition(stores, key, (game, event) => {
    const id = stores.services.createId();
    const teamName = game.teams[event.side].name;
    writeNewPlayer(stores.database, { ...details, id, teamName, isRetired: false });
    return assignPlayer(game, event, field, id);
  });
  return confirmChange(stores, changeGameAndReload(stores, key.gameId, transition));
}

export function setScoreKind(stores: Stores, key: EventKey, type: EventType): StatEvent | null {
  const transition = createEventTransition(stores, key, (game, event) =>
    assignScoreKind(game, event, type),
  );
  return confirmChange(stores, changeGame(stores, key.gameId, transition));
}
