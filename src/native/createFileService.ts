import {
  errorCodes,
  isErrorWithCode,
  pick,
  releaseSecureAccess,
  saveDocuments,
} from '@react-native-documents/picker';
import type { FileService, PickedFile, TextFile } from '../services/files';
import { writeTextExport } from './exportFiles';
import type { Spec as FileSystemModule } from './specs/NativeFileSystem';

export function createFileService(fileSystem: FileSystemModule): FileService {
  // iOS keeps a picked file's security scope open until it is released. The caller may never read
  // the file, so the next pick releases it.
  let lastPickedUri: string | null = null;

  return {
    async saveFile(file: TextFile): Promise<boolean> {
      try {
        const uri = await writeTextExport(fileSystem, file);
        return await showSaveDialog(uri, file);
      } finally {
        // A failed cleanup must not replace the result of the save. The next export repeats it.
        await fileSystem.clearExportDirectory().catch(() => undefined);
      }
    },

    async pickFile(): Promise<PickedFile | null> {
      if (lastPickedUri !== null) {
        await releaseSecureAccess([lastPickedUri]);
        lastPickedUri = null;
      }

      // 'open' reads the file where it is; 'import' would copy it first, whatever its size. There
      // is no type filter, because chat and storage apps often label JSON as binary data.
      const documents = await catchCancellation(pick({ mode: 'open' }));
      if (documents === null) {
        return null;
      }

      const [{ uri, size }] = documents;
      lastPickedUri = uri;
      return {
        sizeBytes: size ?? (await fileSystem.getFileSize(uri)),
        readText: () => fileSystem.readTextFile(uri),
        readPrefix: (byteCount) => fileSystem.readTextPrefix(uri, byteCount),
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
