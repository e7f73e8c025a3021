import type { Spec as FileSystemModule } from './specs/NativeFileSystem';

export const READ_CHUNK_BYTES = 512 * 1024;

/** Rejects before the next chunk once `signal` is aborted. */
export function readTextFile(
  fileSystem: FileSystemModule,
  uri: string,
  signal: AbortSignal,
): Promise<string> {
  return runWithOpenFile(fileSystem, uri, async (handle) => {
    const chunks: string[] = [];
    while (!signal.aborted) {
      const chunk = await fileSystem.readTextChunk(handle, READ_CHUNK_BYTES);
      if (chunk === '') {
        return chunks.join('');
      }
      chunks.push(chunk);
    }
    throw new Error(`The read of ${uri} was aborted`);
  });
}

export function readTextPrefix(
  fileSystem: FileSystemModule,
  uri: string,
  byteCount: number,
): Promise<string> {
  return runWithOpenFile(fileSystem, uri, (handle) => fileSystem.readTextChunk(handle, byteCount));
}

async function runWithOpenFile(
  fileSystem: FileSystemModule,
  uri: string,
  readText: (handle: number) => Promise<string>,
): Promise<string> {
  const handle = await fileSystem.openFile(uri);
  try {
    return await readText(handle);
  } finally {
    fileSystem.closeFile(handle);
  }
}
