import { PixelRatio, Platform, type HostInstance } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { createFileSystemMock } from '../../test/support/createFileSystemMock';
import { createExportDirectory } from './createExportDirectory';
import { createShareService } from './createShareService';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const CAPTURE = {
  view: {} as HostInstance,
  fileName: 'summary.png',
  pixelWidth: 1080,
  pixelHeight: 1350,
};

const fileSystem = createFileSystemMock();
const shareService = createShareService(fileSystem, createExportDirectory(fileSystem));

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(captureRef).mockResolvedValue('iVBORw==');
});

afterEach(() => {
  jest.restoreAllMocks();
});

test('shareFile shares the written file with its MIME type', async () => {
  await shareService.shareFile({ fileName: 'totals.csv', mimeType: 'text/csv', text: 'team' });

  expect(fileSystem.shareFile).toHaveBeenCalledWith('file:///exports/totals.csv', 'text/csv');
});

test('shareView shares the capture as a PNG file', async () => {
  await shareService.shareView(CAPTURE);

  expect(fileSystem.appendBase64).toHaveBeenCalledWith('summary.png', 'iVBORw==');
  expect(fileSystem.shareFile).toHaveBeenCalledWith('file:///exports/summary.png', 'image/png');
});

test.each([
  { platform: 'ios', unit: 'points', expectedSize: { width: 360, height: 450 } },
  { platform: 'android', unit: 'pixels', expectedSize: { width: 1080, height: 1350 } },
] as const)('the capture size is in $unit on $platform', async ({ platform, expectedSize }) => {
  jest.replaceProperty(Platform, 'OS', platform);
  jest.spyOn(PixelRatio, 'get').mockReturnValue(3);

  await shareService.shareView(CAPTURE);

  expect(captureRef).toHaveBeenCalledWith(CAPTURE.view, expect.objectContaining(expectedSize));
});

test('a failed write rejects without opening the share sheet', async () => {
  fileSystem.appendBase64.mockRejectedValueOnce(new Error('No space left on device'));

  await expect(shareService.shareView(CAPTURE)).rejects.toThrow('No space left on device');

  expect(fileSystem.shareFile).not.toHaveBeenCalled();
});
