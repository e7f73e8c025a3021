import type { Inconsistency } from '../../domain/game/consistency';

export type BackupProblem =
  | { kind: 'empty' | 'notJson' | 'notUtf8' | 'truncated' | 'otherJson' | 'newerFormat' }
  | { kind: 'fileTooLarge' | 'historyTooLarge'; sizeBytes: number }
  | { kind: 'invalidHeader'; path: string }
  | { kind: 'invalidField'; gameNumber: number; path: string }
  | { kind: 'duplicateId'; gameNumber: number }
  | { kind: 'inconsistentGame'; gameNumber: number; inconsistency: Inconsistency };

/** A backup that cannot be read or written. The screen turns `problem` into the user's message. */
export class BackupError extends Error {
  readonly problem: BackupProblem;

  constructor(problem: BackupProblem) {
    super(`Backup rejected: ${JSON.stringify(problem)}`);
    this.problem = problem;
  }
}
