import { createFileSystemMock } from '../../test/support/createFileSystemMock';
import { READ_CHUNK_BYTES, readTextFile, readTextPrefix } from './textFileReader';

const URI = 'content://documents/1';
const LARGE_TEXT = `${'a'.repeat(READ_CHUNK_BYTES)}’${'b'.repeat(READ_CHUNK_BYTES)}`;

const { signal } = new AbortController();

function createFileSystem(text) {
  const fileSystem = createFileSystemMock();
  fileSystem.files.set(URI, Buffer.from(text));
  return fileSystem;
}

describe('readTextFile', () => {
  test('joins the chunks in order', async () => {
    const text = await readTextFile(createFileSystem(LARGE_TEXT), URI, signal);

    expect(text).toBe(LARGE_TEXT);
  });

  test('reads an empty file', async () => {
    await expect(readTextFile(createFileSystem(''), URI, signal)).resolves.toBe('');
  });

  test('closes the file', async () => {
    const fileSystem = createFileSystem('{}');

    await readTextFile(fileSystem, URI, signal);

    expect(fileSystem.openFiles.size).toBe(0);
  });

  test('closes the file when a chunk fails', async () => {
    const fileSystem = createFileSystem('{}');
    fileSystem.readTextChunk.mockRejectedValue(new Error('Input/output error'));

    await expect(readTextFile(fileSystem, URI, signal)).rejects.toThrow('Input/output error');

    expect(fileSystem.openFiles.size).toBe(0);
  });
});

describe('readTextPrefix', () => {
  test('requests only byteCount bytes', async () => {
    const fileSystem = createFileSystem(LARGE_TEXT);

    await readTextPrefix(fileSystem, URI, 64);

    expect(fileSystem.readTextChunk.mock.calls).toEqual([[expect.any(Number), 64]]);
  });

  test('closes the file', async () => {
    const fileSystem = createFileSystem(LARGE_TEXT);

    await readTextPrefix(fileSystem, URI, 64);

    expect(fileSystem.openFiles.size).toBe(0);
  });
});
