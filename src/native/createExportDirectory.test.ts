import { createFileSystemMock } from '../../test/support/createFileSystemMock';
import { createExportDirectory, WRITE_CHUNK_LENGTH } from './createExportDirectory';

const CSV_FILE = { fileName: 'totals.csv', mimeType: 'text/csv', text: 'team,goals' } as const;
const FULL_CHUNK = 'a'.repeat(WRITE_CHUNK_LENGTH);

let fileSystem;
let exportDirectory;

beforeEach(() => {
  fileSystem = createFileSystemMock();
  exportDirectory = createExportDirectory(fileSystem);
});

test('a text export replaces the previous export', async () => {
  await exportDirectory.writeBase64File('summary.png', 'iVBORw==');

  await exportDirectory.writeTextFile(CSV_FILE);

  expect([...fileSystem.files.keys()]).toEqual(['file:///exports/totals.csv']);
});

test('a binary export replaces the previous export', async () => {
  await exportDirectory.writeTextFile(CSV_FILE);

  await exportDirectory.writeBase64File('summary.png', 'iVBORw==');

  expect([...fileSystem.files.keys()]).toEqual(['file:///exports/summary.png']);
});

test.each([
  ['empty text', ''],
  ['text without a byte-order mark', 'team,goals'],
  ['a leading byte-order mark', '\uFEFFteam,goals'],
  ['text of exactly one chunk', FULL_CHUNK],
  ['text of several chunks', `${FULL_CHUNK}Ünïon${FULL_CHUNK}`],
  ['a surrogate pair across a chunk boundary', `${FULL_CHUNK.slice(1)}🦅`],
  ['U+FEFF at the start of a later chunk', `${FULL_CHUNK}\uFEFFb`],
])('%s is written unchanged', async (_title, text) => {
  const uri = await exportDirectory.writeTextFile({ ...CSV_FILE, text });

  expect(fileSystem.files.get(uri).equals(Buffer.from(text))).toBe(true);
});

test('no native call receives more than one chunk', async () => {
  await exportDirectory.writeTextFile({ ...CSV_FILE, text: `${FULL_CHUNK}${FULL_CHUNK}a` });

  const chunkLengths = fileSystem.appendText.mock.calls.map(([, text]) => text.length);
  expect(chunkLengths).toEqual([WRITE_CHUNK_LENGTH, WRITE_CHUNK_LENGTH, 1]);
});

test('concurrent exports of one file name do not interleave', async () => {
  const [, uri] = await Promise.all([
    exportDirectory.writeTextFile({ ...CSV_FILE, text: FULL_CHUNK.repeat(2) }),
    exportDirectory.writeTextFile(CSV_FILE),
  ]);

  expect(fileSystem.files.get(uri).equals(Buffer.from(CSV_FILE.text))).toBe(true);
});

test('a failure in a later chunk rejects the export', async () => {
  fileSystem.appendText
    .mockResolvedValueOnce('file:///exports/totals.csv')
    .mockRejectedValueOnce(new Error('No space left on device'));

  const result = exportDirectory.writeTextFile({ ...CSV_FILE, text: FULL_CHUNK.repeat(3) });

  await expect(result).rejects.toThrow('No space left on device');
});

test('an export succeeds after a failed one', async () => {
  fileSystem.appendText.mockRejectedValueOnce(new Error('No space left on device'));
  await Promise.allSettled([exportDirectory.writeTextFile(CSV_FILE)]);

  await expect(exportDirectory.writeTextFile(CSV_FILE)).resolves.toBe('file:///exports/totals.csv');
});
