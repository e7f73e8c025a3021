import type { Database } from './Database';
import type { DateTimePicker } from './DateTimePicker';
import type { BackHandler, Clock, Haptics, KeepAwake, Locale, SystemBars } from './device';
import type { FileService, ShareService } from './files';

/** Everything that differs between the phone, the browser preview and a test. */
export interface Services {
  /** Opens the connection and runs no SQL. Is called again after a failure or a remount. */
  openDatabase(): Database;
  /** Returns a new lowercase UUID. */
  createId(): string;
  /** Writes a handled error to the device's own log, for a developer. */
  logError(error: unknown): void;
  clock: Clock;
  locale: Locale;
  dateTimePicker: DateTimePicker;
  haptics: Haptics;
  keepAwake: KeepAwake;
  backHandler: BackHandler;
  systemBars: SystemBars;
  shareService: ShareService;
  fileService: FileService;
}
