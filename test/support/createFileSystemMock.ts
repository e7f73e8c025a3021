import { StringDecoder } from 'node:string_decoder';

const EXPORT_DIRECTORY_URI = 'file:///exports/';

/** Stands in for the NativeFileSystem TurboModule. `files` maps each URI to its bytes. */
export function createFileSystemMock() {
  const files = new Map();
  const openFiles = new Map();
  let lastHandle = 0;

  function appendBytes(fileName, bytes) {
    const uri = EXPORT_DIRECTORY_URI + fileName;
    files.set(uri, Buffer.concat([files.get(uri) ?? Buffer.alloc(0), bytes]));
    return uri;
  }

  return {
    files,
    openFiles,
    clearExportDirectory: jest.fn(async () => {
      const exportUris = [...files.keys()].filter((uri) => uri.startsWith(EXPORT_DIRECTORY_URI));
      exportUris.forEach((uri) => files.delete(uri));
    }),
    appendText: jest.fn(async (fileName, text, hasByteOrderMark) => {
      // On iOS, React Native drops a leading U+FEFF from string arguments.
      const receivedText = text.replace(/^\uFEFF/, '');
      return appendBytes(fileName, Buffer.from((hasByteOrderMark ? '\uFEFF' : '') + receivedText));
    }),
    appendBase64: jest.fn(async (fileName, base64) =>
      appendBytes(fileName, Buffer.from(base64, 'base64')),
    ),
    openFile: jest.fn(async (uri) => {
      lastHandle += 1;
      openFiles.set(lastHandle, { unreadBytes: files.get(uri), decoder: new StringDecoder() });
      return lastHandle;
    }),
    readTextChunk: jest.fn(async (handle, byteCount) => {
      const file = openFiles.get(handle);
      const chunk = file.unreadBytes.subarray(0, byteCount);
      file.unreadBytes = file.unreadBytes.subarray(byteCount);
      return file.decoder.write(chunk);
    }),
    closeFile: jest.fn((handle) => openFiles.delete(handle)),
    getFileSize: jest.fn(),
    shareFile: jest.fn(),
    shareText: jest.fn(),
  };
}
