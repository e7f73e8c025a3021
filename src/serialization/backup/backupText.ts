import type { PickedFile } from '../../services/files';
import { waitUnlessAborted, type Task } from '../task';
import { BackupError } from './BackupError';
import { BACKUP_FORMAT, MAX_BACKUP_BYTES } from './backupFormat';

const PREFIX_BYTES = 4096;
const SIGNATURE = new RegExp(`"format"\\s*:\\s*"${BACKUP_FORMAT}"`);
/** Also matches a prefix that ends before the first key. RTF starts with `{\`, and does not match. */
const JSON_OBJECT_START = /^($|\{\s*($|["}]))/;
const OTHER_JSON_START = /^(\[|null$)/;

/** Throws unless the file that starts with `prefix` can be a backup. */
function checkPrefix(prefix: string): void {
  // trim() also removes a byte-order mark.
  const text = prefix.trim();
  if (JSON_OBJECT_START.test(text)) {
    return;
  }
  // Decoded as UTF-8, UTF-16 has a NUL beside each ASCII character.
  if (!SIGNATURE.test(text) && SIGNATURE.test(text.replaceAll('\0', ''))) {
    throw new BackupError({ kind: 'notUtf8' });
  }
  throw new BackupError({ kind: OTHER_JSON_START.test(text) ? 'otherJson' : 'notJson' });
}

/**
 * Returns the text of a file that has a backup's signature, and parses nothing. The size and the
 * start are checked before the rest is read. Rejects with a BackupError.
 */
export async function readBackupText(file: PickedFile, task: Task): Promise<string> {
  if (file.sizeBytes > MAX_BACKUP_BYTES) {
    throw new BackupError({ kind: 'fileTooLarge', sizeBytes: file.sizeBytes });
  }
  checkPrefix(await waitUnlessAborted(file.readPrefix(PREFIX_BYTES), task));
  const text = (await waitUnlessAborted(file.readText(), task)).trim();
  if (text === '') {
    throw new BackupError({ kind: 'empty' });
  }
  // A tool that sorts the keys can move the signature anywhere.
  if (!SIGNATURE.test(text)) {
    throw new BackupError({ kind: text.endsWith('}') ? 'otherJson' : 'truncated' });
  }
  return text;
}
