import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** Writes only to the export directory, a subdirectory of the app's cache. */
export interface Spec extends TurboModule {
  clearExportDirectory(): Promise<void>;
  /** Writes `text` as UTF-8 and resolves to the percent-encoded `file://` URI. */
  writeTextFile(fileName: string, text: string, hasByteOrderMark: boolean): Promise<string>;
  /** Writes the decoded bytes and resolves to the percent-encoded `file://` URI. */
  writeBase64File(fileName: string, base64: string): Promise<string>;
  /** Decodes a `file://` or `content://` URI as UTF-8. Invalid bytes become U+FFFD. */
  readTextFile(uri: string): Promise<string>;
  /** Decodes at most the first `byteCount` bytes, like `readTextFile`. */
  readTextPrefix(uri: string, byteCount: number): Promise<string>;
  /** Resolves to the size in bytes without loading the file into memory. */
  getFileSize(uri: string): Promise<number>;
  /**
   * Opens the share sheet for a file in the export directory. Resolves when the sheet closes on
   * iOS, and when it opens on Android.
   */
  shareFile(uri: string, mimeType: string): Promise<void>;
  /**
   * Opens the share sheet for plain text and resolves like `shareFile`. React Native's own `Share`
   * stays pending on iOS when the user chooses an app and cancels there.
   */
  shareText(text: string): Promise<void>;
}

export const NativeFileSystem = TurboModuleRegistry.getEnforcing<Spec>('NativeFileSystem');
