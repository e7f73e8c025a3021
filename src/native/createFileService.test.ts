import { pick, releaseSecureAccess, saveDocuments } from '@react-native-documents/picker';
import { createFileSystemMock } from '../../test/support/createFileSystemMock';
import { createExportDirectory } from './createExportDirectory';
import { createFileService } from './createFileService';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
  pick: jest.fn(),
  releaseSecureAccess: jest.fn(),
  saveDocuments: jest.fn(),
}));

const BACKUP_FILE = { fileName: 'backup.json', mimeType: 'application/json', text: '{}' } as const;
const EXPORT_URI = 'file:///exports/backup.json';
const DOCUMENT_URI = 'content://documents/1';

const pickMock = pick as jest.Mock;
const saveDocumentsMock = saveDocuments as jest.Mock;
const fileSystem = createFileSystemMock();
const exportDirectory = createExportDirectory(fileSystem);

function buildPickerError(code: string) {
  return Object.assign(new Error(code), { code });
}

beforeEach(() => {
  jest.clearAllMocks();
  fileSystem.files.set(DOCUMENT_URI, Buffer.from('{"games":[]}'));
  pickMock.mockResolvedValue([{ uri: DOCUMENT_URI, size: 2048 }]);
  saveDocumentsMock.mockResolvedValue([{ uri: DOCUMENT_URI, error: null }]);
});

describe('saveFile', () => {
  const fileService = createFileService(fileSystem, exportDirectory);

  test('saves a copy of the written file', async () => {
    const isSaved = await fileService.saveFile(BACKUP_FILE);

    expect(isSaved).toBe(true);
    expect(saveDocumentsMock).toHaveBeenCalledWith({
      sourceUris: [EXPORT_URI],
      fileName: 'backup.json',
      mimeType: 'application/json',
      copy: true,
    });
  });

  test('resolves to false on cancel', async () => {
    saveDocumentsMock.mockRejectedValue(buildPickerError('OPERATION_CANCELED'));

    await expect(fileService.saveFile(BACKUP_FILE)).resolves.toBe(false);
  });

  test('rejects when the result reports a failed write', async () => {
    saveDocumentsMock.mockResolvedValue([{ uri: DOCUMENT_URI, error: 'No data was copied' }]);

    await expect(fileService.saveFile(BACKUP_FILE)).rejects.toThrow('No data was copied');
  });

  test('deletes the written file after the dialog closes', async () => {
    saveDocumentsMock.mockImplementation(() => {
      fileSystem.clearExportDirectory.mockClear();
      return Promise.reject(buildPickerError('OPERATION_CANCELED'));
    });

    await fileService.saveFile(BACKUP_FILE);

    expect(fileSystem.clearExportDirectory).toHaveBeenCalledTimes(1);
  });

  test('resolves to true when only the cleanup fails', async () => {
    fileSystem.clearExportDirectory
      .mockResolvedValueOnce(undefined)
      .mockRejectedValueOnce(new Error('Could not delete exports'));

    await expect(fileService.saveFile(BACKUP_FILE)).resolves.toBe(true);
  });
});

describe('pickFile', () => {
  test('reports the size without reading the file', async () => {
    const pickedFile = await createFileService(fileSystem, exportDirectory).pickFile();

    expect(pickedFile?.sizeBytes).toBe(2048);
    expect(fileSystem.openFile).not.toHaveBeenCalled();
  });

  test('measures the file when the picker reports no size', async () => {
    pickMock.mockResolvedValue([{ uri: DOCUMENT_URI, size: null }]);
    fileSystem.getFileSize.mockResolvedValue(4096);

    const pickedFile = await createFileService(fileSystem, exportDirectory).pickFile();

    expect(pickedFile?.sizeBytes).toBe(4096);
  });

  test('reads the picked file without copying it', async () => {
    const pickedFile = await createFileService(fileSystem, exportDirectory).pickFile();

    await pickedFile?.readText();

    expect(pickMock).toHaveBeenCalledWith({ mode: 'open' });
    expect(fileSystem.openFile).toHaveBeenCalledWith(DOCUMENT_URI);
  });

  test('reads a prefix of the picked file', async () => {
    const pickedFile = await createFileService(fileSystem, exportDirectory).pickFile();

    await expect(pickedFile?.readPrefix(8)).resolves.toBe('{"games"');
  });

  test('releases the previous file at the next pick', async () => {
    const fileService = createFileService(fileSystem, exportDirectory);
    await fileService.pickFile();
    pickMock.mockResolvedValue([{ uri: 'content://documents/2', size: 2048 }]);

    await fileService.pickFile();

    expect(releaseSecureAccess).toHaveBeenCalledTimes(1);
    expect(releaseSecureAccess).toHaveBeenCalledWith([DOCUMENT_URI]);
  });

  test('resolves to null on cancel', async () => {
    pickMock.mockRejectedValue(buildPickerError('OPERATION_CANCELED'));

    await expect(createFileService(fileSystem, exportDirectory).pickFile()).resolves.toBeNull();
  });

  test('rejects on any other picker error', async () => {
    pickMock.mockRejectedValue(buildPickerError('NULL_PRESENTER'));

    await expect(createFileService(fileSystem, exportDirectory).pickFile()).rejects.toThrow(
      'NULL_PRESENTER',
    );
  });
});

describe('a stalled read', () => {
  async function startStalledRead() {
    const fileService = createFileService(fileSystem, exportDirectory);
    let resolveChunk;
    const chunk = new Promise((resolve) => (resolveChunk = resolve));
    const pickedFile = await fileService.pickFile();
    fileSystem.readTextChunk.mockReturnValueOnce(chunk);
    const stalledText = pickedFile.readText();
    await fileSystem.openFile.mock.results[0].value;
    return { fileService, stalledText, resolveChunk };
  }

  test('does not block the next read', async () => {
    const { fileService } = await startStalledRead();

    const pickedFile = await fileService.pickFile();

    await expect(pickedFile?.readText()).resolves.toBe('{"games":[]}');
  });

  test('does not block a save', async () => {
    const { fileService } = await startStalledRead();

    await expect(fileService.saveFile(BACKUP_FILE)).resolves.toBe(true);
  });

  test('is aborted by the next pick', async () => {
    const { fileService, stalledText, resolveChunk } = await startStalledRead();

    await fileService.pickFile();
    resolveChunk('{');

    await expect(stalledText).rejects.toThrow('aborted');
  });
});
