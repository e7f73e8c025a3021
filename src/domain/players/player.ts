export interface Player {
  /** A UUID, which stays the same through a backup and a restore. */
  id: string;
  /** Compared with a game's team by `getNameKey`. */
  teamName: string;
  /** One to three digits. It is text because 0 and 00 differ. Null only if `name` is not. */
  shirtNumber: string | null;
  name: string | null;
  /** A retired player keeps their events and is no longer offered. */
  isRetired: boolean;
}
