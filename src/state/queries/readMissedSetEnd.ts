import { selectGameRecord } from '../../database/queries/gameQueries';
import type { Game } from '../../domain/game/game';
import { findMissedSetEnd, type MissedSetEnd } from '../../domain/periods/missedSetEnd';
import { isPlayedInSets } from '../../domain/sports/scoringSystems';
import type { Stores } from '../stores';

/** Reads the events only of a game that is played in sets. */
export function readMissedSetEnd({ database }: Stores, game: Game): MissedSetEnd | null {
  const record = isPlayedInSets(game) ? selectGameRecord(database, game.id) : null;
  return record && findMissedSetEnd(record);
}
