import {
  errorCodes,
  isErrorWithCode,
  pick,
  releaseSecureAccess,
  saveDocuments,
} from '@react-native-documents/picker';
import type { FileService, PickedFile, TextFile } from '../services/files';
import type { ExportDirectory } from './createExportDirectory';
import type { Spec as FileSystemModule } from './specs/NativeFileSystem';
import { readTextFile, readTextPrefix } from './textFileReader';

export function createFileService(
  fileSystem: FileSystemModule,
  exportDirectory: ExportDirectory,
): FileService {
  // The caller may never read a picked file, or stop waiting for a stalled read. So the next pick
  // aborts the read and releases the file's security scope, which iOS otherwise keeps open.
  let lastPick: { uri: string; abortController: AbortController } | null = null;

  return {
    async saveFile(file: TextFile): Promise<boolean> {
      try {
        const uri = await exportDirectory.writeTextFile(file);
        return await showSaveDialog(uri, file);
      } finally {
        // A failed cleanup must not replace the result of the save. The next export repeats it.
        await exportDirectory.deleteFiles().catch(() => undefined);
      }
    },

    async pickFile(): Promise<PickedFile | null> {
      if (lastPick !== null) {
        lastPick.abortController.abort();
        await releaseSecureAccess([lastPick.uri]);
        lastPick = null;
      }

      // 'open' reads the file where it is; 'import' would copy it first, whatever its size. There
      // is no type filter, because chat and storage apps often label JSON as binary data.
      const documents = await catchCancellation(pick({ mode: 'open' }));
      if (documents === null) {
        return null;
      }

      const [{ uri, size }] = documents;
      const abortController = new AbortController();
      lastPick = { uri, abortController };
      return {
        sizeBytes: size ?? (await fileSystem.getFileSize(uri)),
        readText: () => readTextFile(fileSystem, uri, abortController.signal),
        readPrefix: (byteCount) => readTextPrefix(fileSystem, uri, byteCount),
      };
    },
  };
}

async function showSaveDialog(uri: string, { fileName, mimeType }: TextFile): Promise<boolean> {
  const documents = await catchCancellation(
    saveDocuments({ sourceUris: [uri], fileName, mimeType, copy: true }),
  );
  if (documents === null) {
    return false;
  }

  // On Android the picker reports some failed writes in the result instead of rejecting.
  const [{ error }] = documents;
  if (error) {
    throw new Error(`Could not save ${fileName}: ${error}`);
  }
  return true;
}

/** Resolves to null when the user cancels the dialog. */
async function catchCancellation<Result>(dialogResult: Promise<Result>): Promise<Result | null> {
  try {
    return await dialogResult;
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}
