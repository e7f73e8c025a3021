import type { HostInstance } from 'react-native';

export interface TextFile {
  /** A file name with its extension and no directory. */
  fileName: string;
  mimeType: 'application/json' | 'text/csv';
  /** Written as UTF-8. A leading U+FEFF is written as a byte-order mark. */
  text: string;
}

export interface ViewCapture {
  /** A mounted view with `collapsable={false}` and an opaque background. */
  view: HostInstance;
  /** A file name that ends in `.png`. */
  fileName: string;
  /** The size of the PNG in pixels, in the view's aspect ratio. */
  pixelWidth: number;
  pixelHeight: number;
}

/** Opens the system share sheet. Each method also resolves on cancel, and rejects on failure. */
export interface ShareService {
  shareText(text: string): Promise<void>;
  shareFile(file: TextFile): Promise<void>;
  shareView(capture: ViewCapture): Promise<void>;
}

export interface PickedFile {
  sizeBytes: number;
  /** Decodes the file as UTF-8. Invalid bytes become U+FFFD. */
  readText(): Promise<string>;
  /** Decodes only the first `byteCount` bytes. A character that they split may become U+FFFD. */
  readPrefix(byteCount: number): Promise<string>;
}

/** Opens the system save and open dialogs. Each method rejects on failure. */
export interface FileService {
  /** Resolves to false on cancel. */
  saveFile(file: TextFile): Promise<boolean>;
  /** Resolves to null on cancel. Does not read the file. */
  pickFile(): Promise<PickedFile | null>;
}
