import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import type { ShareService, TextFile, ViewCapture } from '../services/files';
import type { ExportDirectory } from './createExportDirectory';
import type { Spec as FileSystemModule } from './specs/NativeFileSystem';

/**
 * A shared file stays in the cache until the next export, because the receiving app can read it
 * after the share sheet has closed.
 */
export function createShareService(
  fileSystem: FileSystemModule,
  exportDirectory: ExportDirectory,
): ShareService {
  return {
    async shareText(text: string): Promise<void> {
      await fileSystem.shareText(text);
    },

    async shareFile(file: TextFile): Promise<void> {
      const uri = await exportDirectory.writeTextFile(file);
      await fileSystem.shareFile(uri, file.mimeType);
    },

    async shareView(capture: ViewCapture): Promise<void> {
      const base64 = await captureBase64Png(capture);
      const uri = await exportDirectory.writeBase64File(capture.fileName, base64);
      await fileSystem.shareFile(uri, 'image/png');
    },
  };
}

function captureBase64Png({ view, pixelWidth, pixelHeight }: ViewCapture): Promise<string> {
  // view-shot reads `width` and `height` as points on iOS and as pixels on Android.
  const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
  return captureRef(view, {
    format: 'png',
    result: 'base64',
    width: pixelWidth / pixelsPerUnit,
    height: pixelHeight / pixelsPerUnit,
  });
}
