/** Stands in for the NativeFileSystem TurboModule. */
export function createFileSystemMock() {
  return {
    clearExportDirectory: jest.fn(),
    writeTextFile: jest.fn(),
    writeBase64File: jest.fn(),
    readTextFile: jest.fn(),
    getFileSize: jest.fn(),
    shareFile: jest.fn(),
    shareText: jest.fn(),
  };
}
