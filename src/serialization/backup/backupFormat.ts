import type { Competition } from '../../domain/competitions/competition';
import type { Player } from '../../domain/players/player';
import type { BackupGame } from './version2Schema';

export const BACKUP_FORMAT = 'team-stats-backup';
export const BACKUP_FORMAT_VERSION = 2;
export const MAX_BACKUP_BYTES = 100_000_000;

/** Everything in a backup but its games. */
export interface BackupHeader {
  /** Wall clock milliseconds. */
  savedAt: number;
  autoAskTeamNames: string[];
  competitions: Competition[];
  players: Player[];
}

/** A validated backup of any version. */
export interface Backup extends BackupHeader {
  games: BackupGame[];
}
