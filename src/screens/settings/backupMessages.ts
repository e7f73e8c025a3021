import { formatCount, joinDetails, joinWithAnd } from '../../domain/formatting/format';
import {
  convertToLocalDateTime,
  formatDateTime,
  type DateStyle,
} from '../../domain/formatting/formatDate';
import { isolateName } from '../../domain/teams/names';
import type { Backup } from '../../serialization/backup/backupFormat';
import type { RestoreResult } from '../../state/actions/files/restoreActions';
import { createRestoreSelection, type RestorePlan } from '../../state/actions/files/restorePlan';

/** Formats as "12 games, 30 players and 1 competition". Is empty when `selection` is. */
function formatSelection({ games, players, competitions }: Backup): string {
  const counts = { game: games.length, player: players.length, competition: competitions.length };
  return joinWithAnd(
    Object.entries(counts)
      .filter(([, count]) => count > 0)
      .map(([noun, count]) => formatCount(count, noun)),
  );
}

/** Names only the games, if there are any. */
export function formatSelectionBriefly(selection: Backup): string {
  const gameCount = selection.games.length;
  return gameCount > 0 ? formatCount(gameCount, 'game') : formatSelection(selection);
}

export function describeLastBackup(
  lastBackupAt: number | null,
  newerGameCount: number,
  dateStyle: DateStyle,
): string {
  if (lastBackupAt === null) {
    return 'No backup yet';
  }
  return joinDetails(
    `Last saved ${formatDateTime(convertToLocalDateTime(lastBackupAt), dateStyle)}`,
    newerGameCount === 0 ? 'Up to date' : formatCount(newerGameCount, 'newer game'),
  );
}

export function formatConflictCount(count: number): string {
  return count === 1 ? '1 game differs' : `${count} games differ`;
}

export function describeRestorePlan(plan: RestorePlan, dateStyle: DateStyle): string {
  const { savedAt, identicalCount, conflicts, alternativeNames } = plan;
  const additions = createRestoreSelection(plan, []);
  const addedText = formatSelection(additions);
  if (plan.games.length === 0 && addedText === '') {
    return 'This backup has no games in it.';
  }
  const sentences = [
    `From a backup saved on ${formatDateTime(convertToLocalDateTime(savedAt), dateStyle)}.`,
  ];
  if (addedText !== formatSelectionBriefly(additions)) {
    sentences.push(`It adds ${addedText}.`);
  }
  if (identicalCount > 0) {
    sentences.push(`This phone already has ${formatCount(identicalCount, 'game')} from it.`);
  }
  for (const { name } of additions.competitions) {
    if (alternativeNames.includes(name)) {
      sentences.push(
        `One competition becomes “${isolateName(name)}”, because yours with that name has other scoring.`,
      );
    }
  }
  if (conflicts.length === 0 && addedText !== '') {
    sentences.push('Nothing here will be replaced.');
  }
  return sentences.join(' ');
}

export function describeStoppedRestore(
  { restoredCount, stopCause }: RestoreResult,
  totalCount: number,
): string {
  const progress = `Restored ${restoredCount} of ${formatCount(totalCount, 'game')}.`;
  switch (stopCause) {
    case 'cancelled':
      return `${progress} Restore the same backup again to add the rest.`;
    case 'storageFull':
      return `${progress} This phone is out of storage. Free some space, then restore the same backup to add the rest.`;
    default:
      return `${progress} The next one couldn’t be saved. Restore the same backup again to add the rest.`;
  }
}
