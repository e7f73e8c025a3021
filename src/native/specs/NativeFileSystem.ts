import { TurboModuleRegistry, type TurboModule } from 'react-native';

/**
 * Writes only to the export directory, a subdirectory of the app's cache. Text moves in chunks,
 * because a string is copied several times between JavaScript and the file. A read that blocks
 * delays no other call.
 */
export interface Spec extends TurboModule {
  clearExportDirectory(): Promise<void>;
  /**
   * Appends `text` as UTF-8, after U+FEFF if `hasByteOrderMark` is true. Creates the file if it
   * does not exist, and resolves to its percent-encoded `file://` URI.
   */
  appendText(fileName: string, text: string, hasByteOrderMark: boolean): Promise<string>;
  /** Appends the decoded bytes and resolves like `appendText`. */
  appendBase64(fileName: string, base64: string): Promise<string>;
  /** Opens a `file://` or `content://` URI for reading and resolves to its handle. */
  openFile(uri: string): Promise<number>;
  /**
   * Decodes the next `byteCount` bytes as UTF-8, and up to 3 more to complete the last character.
   * Invalid bytes become U+FFFD. Resolves to an empty string at the end of the file.
   */
  readTextChunk(handle: number, byteCount: number): Promise<string>;
  /** Call it once for each handle, when no read of that handle is pending. */
  closeFile(handle: number): void;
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
