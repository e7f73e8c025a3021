import { describeSystemError } from '../../components/useSystemTask';
import type { Inconsistency } from '../../domain/game/consistency';
import { BackupError, type BackupProblem } from '../../serialization/backup/BackupError';
import { MAX_BACKUP_BYTES } from '../../serialization/backup/backupFormat';

const INCONSISTENCY_PHRASES: Record<Inconsistency, string> = {
  sharedColor: 'two teams with the same colour',
  stateMismatch: 'a status or score that isn’t possible',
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
    case 'notUtf8':
      return 'Another program saved this backup again as UTF-16 text. Use the original file, or save it as UTF-8.';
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
