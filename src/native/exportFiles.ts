import type { TextFile } from '../services/files';
import type { Spec as FileSystemModule } from './specs/NativeFileSystem';

const BYTE_ORDER_MARK = '\uFEFF';

/** Replaces the previous export with a text file and resolves to its URI. */
export async function writeTextExport(
  fileSystem: FileSystemModule,
  { fileName, text }: TextFile,
): Promise<string> {
  // On iOS, React Native drops a leading U+FEFF from string arguments, so it is passed as a flag.
  const hasByteOrderMark = text.startsWith(BYTE_ORDER_MARK);
  const body = hasByteOrderMark ? text.slice(BYTE_ORDER_MARK.length) : text;
  await fileSystem.clearExportDirectory();
  return fileSystem.writeTextFile(fileName, body, hasByteOrderMark);
}

/** Replaces the previous export with a binary file and resolves to its URI. */
export async function writeBase64Export(
  fileSystem: FileSystemModule,
  fileName: string,
  base64: string,
): Promise<string> {
  await fileSystem.clearExportDirectory();
  return fileSystem.writeBase64File(fileName, base64);
}
