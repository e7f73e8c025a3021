import { pick, releaseSecureAccess, saveDocuments } from '@react-native-documents/picker';
import { createFileSystemMock } from '../../test/support/createFileSystemMock';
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

function buildPickerError(code: string) {
  return Object.assign(new Error(code), { code });
}

beforeEach(() => {
  jest.clearAllMocks();
  fileSystem.clearExportDirectory.mockResolvedValue(undefined);
  fileSystem.writeTextFile.mockResolvedValue(EXPORT_URI);
  pickMock.mockResolvedValue([{ uri: DOCUMENT_URI, size: 2048 }]);
  saveDocumentsMock.mockResolvedValue([{ uri: DOCUMENT_URI, error: null }]);
});

describe('saveFile', () => {
  const fileService = createFileService(fileSystem);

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
    const pickedFile = await createFileService(fileSystem).pickFile();

    expect(pickedFile?.sizeBytes).toBe(2048);
    expect(fileSystem.readTextFile).not.toHaveBeenCalled();
  });

  test('measures the file when the picker reports no size', async () => {
    pickMock.mockResolvedValue([{ uri: DOCUMENT_URI, size: null }]);
    fileSystem.getFileSize.mockResolvedValue(4096);

    const pickedFile = await createFileService(fileSystem).pickFile();

    expect(pickedFile?.sizeBytes).toBe(4096);
  });

  test('reads the picked file without copying it', async () => {
    const pickedFile = await createFileService(fileSystem).pickFile();

    await pickedFile?.readText();

    expect(pickMock).toHaveBeenCalledWith({ mode: 'open' });
    expect(fileSystem.readTextFile).toHaveBeenCalledWith(DOCUMENT_URI);
  });

  test('releases the previous file at the next pick', async () => {
    const fileService = createFileService(fileSystem);
    await fileService.pickFile();
    pickMock.mockResolvedValue([{ uri: 'content://documents/2', size: 2048 }]);

    await fileService.pickFile();

    expect(releaseSecureAccess).toHaveBeenCalledTimes(1);
    expect(releaseSecureAccess).toHaveBeenCalledWith([DOCUMENT_URI]);
  });

  test('resolves to null on cancel', async () => {
    pickMock.mockRejectedValue(buildPickerError('OPERATION_CANCELED'));

    await expect(createFileService(fileSystem).pickFile()).resolves.toBeNull();
  });

  test('rejects on any other picker error', async () => {
    pickMock.mockRejectedValue(buildPickerError('NULL_PRESENTER'));

    await expect(createFileService(fileSystem).pickFile()).rejects.toThrow('NULL_PRESENTER');
  });
});
