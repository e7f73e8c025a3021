import { createFileSystemMock } from '../../test/support/createFileSystemMock';
import { writeBase64Export, writeTextExport } from './exportFiles';

const CSV_FILE = { fileName: 'totals.csv', mimeType: 'text/csv', text: 'team,goals' } as const;

function createFileSystem(existingFileNames: string[] = []) {
  const fileNames = new Set(existingFileNames);
  function writeFile(fileName: string) {
    fileNames.add(fileName);
    return Promise.resolve(`file:///exports/${fileName}`);
  }
  return {
    fileNames,
    ...createFileSystemMock(),
    clearExportDirectory: () => Promise.resolve(fileNames.clear()),
    writeTextFile: jest.fn(writeFile),
    writeBase64File: jest.fn(writeFile),
  };
}

test('a text export replaces the previous export', async () => {
  const fileSystem = createFileSystem(['summary.png']);

  await writeTextExport(fileSystem, CSV_FILE);

  expect([...fileSystem.fileNames]).toEqual(['totals.csv']);
});

test('a binary export replaces the previous export', async () => {
  const fileSystem = createFileSystem(['totals.csv']);

  await writeBase64Export(fileSystem, 'summary.png', 'iVBORw==');

  expect([...fileSystem.fileNames]).toEqual(['summary.png']);
});

test('a leading byte-order mark is passed as a flag', async () => {
  const fileSystem = createFileSystem();

  await writeTextExport(fileSystem, { ...CSV_FILE, text: '\uFEFFteam,goals' });

  expect(fileSystem.writeTextFile).toHaveBeenCalledWith('totals.csv', 'team,goals', true);
});

test('text without a byte-order mark is passed unchanged', async () => {
  const fileSystem = createFileSystem();

  await writeTextExport(fileSystem, CSV_FILE);

  expect(fileSystem.writeTextFile).toHaveBeenCalledWith('totals.csv', 'team,goals', false);
});
