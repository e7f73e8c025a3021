import type { TextFile } from '../services/files';
import type { Spec as FileSystemModule } from './specs/NativeFileSystem';

/** In UTF-16 code units. */
export const WRITE_CHUNK_LENGTH = 512 * 1024;

const BYTE_ORDER_MARK = '\uFEFF';
const HIGH_SURROGATE = /[\uD800-\uDBFF]/;

/** Holds one export at a time. Each write replaces the previous file and resolves to its own URI. */
export interface ExportDirectory {
  writeTextFile(file: TextFile): Promise<string>;
  writeBase64File(fileName: string, base64: string): Promise<string>;
  deleteFiles(): Promise<void>;
}

export function createExportDirectory(fileSystem: FileSystemModule): ExportDirectory {
  let lastOperation: Promise<unknown> = Promise.resolve();

  // Operations run one at a time, because a deletion between two chunks would truncate a file.
  function enqueueOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = lastOperation.then(operation, operation);
    lastOperation = result;
    return result;
  }

  return {
    writeTextFile: (file) =>
      enqueueOperation(async () => {
        await fileSystem.clearExportDirectory();
        return appendInChunks(fileSystem, file);
      }),
    writeBase64File: (fileName, base64) =>
      enqueueOperation(async () => {
        await fileSystem.clearExportDirectory();
        return fileSystem.appendBase64(fileName, base64);
      }),
    deleteFiles: () => enqueueOperation(() => fileSystem.clearExportDirectory()),
  };
}

async function appendInChunks(
  fileSystem: FileSystemModule,
  { fileName, text }: TextFile,
): Promise<string> {
  let uri: string;
  let offset = 0;
  do {
    const chunk = sliceChunk(text, offset);
    // On iOS, React Native drops a leading U+FEFF from string arguments, so it is passed as a flag.
    const hasByteOrderMark = chunk.startsWith(BYTE_ORDER_MARK);
    const body = hasByteOrderMark ? chunk.slice(BYTE_ORDER_MARK.length) : chunk;
    uri = await fileSystem.appendText(fileName, body, hasByteOrderMark);
    offset += chunk.length;
  } while (offset < text.length);
  return uri;
}

/** Keeps a surrogate pair in one chunk, because UTF-8 cannot encode half of one. */
function sliceChunk(text: string, offset: number): string {
  const endOffset = offset + WRITE_CHUNK_LENGTH;
  const isPairSplit = HIGH_SURROGATE.test(text.charAt(endOffset - 1));
  return text.slice(offset, isPairSplit ? endOffset - 1 : endOffset);
}
