import { describeSystemError } from '../../components/useSystemTask';
import { formatCount } from '../../domain/formatting/format';
import {
  convertToLocalDateTime,
  formatDate,
  type DateStyle,
} from '../../domain/formatting/formatDate';
import type { Inconsistency } from '../../domain/game/consistency';
import { BackupError, type BackupProblem } from '../../serialization/backup/BackupError';
import { MAX_BACKUP_BYTES } from '../../serialization/backup/backupFormat';
import type { RestorePlan, RestoreResult } from '../../state/actions/restoreActions';

const INCONSISTENCY_PHRASES: Record<Inconsistency, string> = {
  sharedColor: 'two teams with the same colour',
  stateMismatch: 'a status that doesn’t match its times',
  periodOrder: 'periods that are out of order',
  eventOrder: 'plays that are out of order',
  eventOutsidePeriod: 'a play outside its period',
  segmentDuration: 'a possession of an impossible length',
  segmentOverlap: 'possessions that overlap',
  segmentOutsidePeriod: 'a possession outside its period',
};

function formatMegabytes(sizeBytes: number): string {
  return `${Math.ceil(sizeBytes / 1_000_000)} MB`;
}

function describeProblem(problem: BackupProblem): string {
  const sizeLimit = formatMegabytes(MAX_BACKUP_BYTES);
  switch (problem.kind) {
    case 'empty':
      return 'This file is empty.';
    case 'notJson':
      return 'This isn’t a Team Stats backup. It may be a picture or another kind of file. A backup’s name ends in “.json”.';
    case 'truncated':
      return 'This file is incomplete or damaged. It may not have finished copying.';
    case 'otherJson':
      return 'This isn’t a Team Stats backup. It looks like another app’s data.';
    case 'newerFormat':
      return 'This backup is from a newer version of Team Stats. Update the app to restore it.';
    case 'fileTooLarge':
      return `This file is too large: ${formatMegabytes(problem.sizeBytes)}. A backup is ${sizeLimit} at most.`;
    case 'historyTooLarge':
      return `Your games come to ${formatMegabytes(problem.sizeBytes)}, and a backup holds ${sizeLimit} at most. Delete some games that an earlier backup already has.`;
    case 'invalidHeader':
      return `This backup is damaged: its “${problem.path}” is missing or wrong.`;
    case 'invalidField':
      return `This backup is damaged: in game ${problem.gameNumber}, “${problem.path}” is missing or wrong.`;
    case 'duplicateId':
      return `This backup is damaged: game ${problem.gameNumber} has the same id as an earlier game.`;
    case 'inconsistentGame':
      return `This backup is damaged: game ${problem.gameNumber} has ${INCONSISTENCY_PHRASES[problem.inconsistency]}.`;
  }
}

export function describeTransferError(error: unknown): string {
  return error instanceof BackupError
    ? `${describeProblem(error.problem)} Nothing was changed.`
    : describeSystemError(error);
}

function formatVerb(count: number, singular: string, plural: string): string {
  return count === 1 ? singular : plural;
}

function describeDifferences({ differingCount }: RestorePlan): string {
  if (differingCount === 0) {
    return '';
  }
  return ` ${differingCount} of those ${formatVerb(differingCount, 'differs', 'differ')} from the backup.`;
}

export function describeRestorePlan(plan: RestorePlan, dateStyle: DateStyle): string {
  const { savedAt, newRecords, existingCount } = plan;
  const source = `From a backup saved on ${formatDate(convertToLocalDateTime(savedAt), dateStyle)}.`;
  const areHere = `${formatVerb(existingCount, 'is', 'are')} already on this phone.${describeDifferences(plan)}`;
  if (newRecords.length === 0) {
    return existingCount === 0
      ? 'This backup has no games in it.'
      : `The ${formatCount(existingCount, 'game')} in this backup ${areHere} Nothing was replaced.`;
  }
  return `${source}${existingCount > 0 ? ` ${existingCount} more ${areHere}` : ''} Nothing here will be replaced.`;
}

export function describeInterruptedRestore(
  { restoredCount, failureCause }: RestoreResult,
  totalCount: number,
): string {
  const advice =
    failureCause === 'storageFull'
      ? 'This phone is out of storage. Free some space, then restore the same backup to add the rest.'
      : 'The next one couldn’t be saved. Restore the same backup again to add the rest.';
  return `Restored ${restoredCount} of ${formatCount(totalCount, 'game')}. ${advice}`;
}
