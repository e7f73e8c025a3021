import type { SportSetup } from '../teams/recordSport';

/** What the user types for a player. At least one field is not null. */
export interface PlayerDetails {
  /** One to three digits. It is text because 0 and 00 differ. */
  shirtNumber: string | null;
  name: string | null;
}

export interface Player extends PlayerDetails {
  /** A UUID, which stays the same through a backup and a restore. */
  id: string;
  /** Compared with a game's team by `getNameKey`. */
  teamName: string;
  /** A retired player keeps their events and is no longer offered. */
  isRetired: boolean;
}

/** A sport in which a player has an event or an assist. */
export interface PlayerSport extends SportSetup {
  playerId: string;
}

export interface Rosters {
  /** Every team's players, in the order in which they were added. */
  players: Player[];
  playerSports: PlayerSport[];
}
