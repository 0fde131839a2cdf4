import type { TimeOfDay } from './dates';
import type { Database } from './db/database';
import type { PlanItem, PlanRequest } from './planning/schema';

export interface Clock {
  getNow(): Date;
  /** Returns the IANA name of the current time zone, which can change while the app runs. */
  getTimeZone(): string;
}

export interface Locale {
  /** A BCP 47 tag such as `en-US`. */
  languageTag: string;
  /** 0 is Sunday and 6 is Saturday. */
  firstWeekday: number;
  uses24HourClock: boolean;
}

export type SqlValue = string | number | null;

export interface SqlConnection {
  executeScript(sql: string): Promise<void>;
  /** Returns each row as an array of values in column order. */
  executeStatement(sql: string, parameters: SqlValue[]): Promise<unknown[][]>;
  close(): Promise<void>;
}

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface NotificationContent {
  title: string;
  body: string;
  /** The checkpoint that a tap opens, or `null` for the daily reminder. */
  checkpointId: string | null;
}

export interface ScheduledNotification extends NotificationContent {
  id: string;
}

export interface Notifier {
  getPermissionStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Returns the system's notification ID. */
  scheduleNotification(fireAt: Date, content: NotificationContent): Promise<string>;
  /** Returns the system's notification ID. */
  scheduleDailyNotification(time: TimeOfDay, content: NotificationContent): Promise<string>;
  cancelNotification(id: string): Promise<void>;
  getScheduledNotifications(): Promise<ScheduledNotification[]>;
  dismissAllNotifications(): Promise<void>;
  /** Reports each tap once, including the one that launched the app. Returns the unsubscriber. */
  subscribeToTaps(listener: (checkpointId: string | null) => void): () => void;
}

export interface LocalPlanner {
  isAvailable(): Promise<boolean>;
  generatePlan(request: PlanRequest, signal: AbortSignal): Promise<PlanItem[]>;
}

export interface PhotoPicker {
  /** Reads the library permission without prompting. */
  getPermissionStatus(): Promise<PermissionStatus>;
  /** Returns the URIs of temporary copies, or an empty array if the user cancels. */
  pickPhotos(maxCount: number): Promise<string[]>;
  /** Returns an upright JPEG with no location metadata and no side above `maxSidePixels`. */
  encodePhoto(uri: string, maxSidePixels: number): Promise<Uint8Array>;
  /** Deletes the copies that picking and encoding leave in the cache. They can hold GPS tags. */
  deleteTemporaryFiles(): Promise<void>;
}

/** The app's private files. Every path is relative to the documents directory. */
export interface FileStore {
  /** Creates missing parent directories. */
  writeFile(path: string, bytes: Uint8Array): Promise<void>;
  /** Returns `null` if the file does not exist. */
  readFile(path: string): Promise<Uint8Array | null>;
  /** Does nothing if the file does not exist. */
  deleteFile(path: string): Promise<void>;
  /** Returns the path of each file in `directory`, or an empty array if it does not exist. */
  listFiles(directory: string): Promise<string[]>;
  /** Returns a URI for display. Never store it: the documents directory can move. */
  resolveUri(path: string): string;
  getFreeByteCount(): Promise<number>;
  /** Deletes cached images and temporary copies. */
  clearCache(): Promise<void>;
}

export interface ReadableFile {
  byteCount: number;
  readBytes(offset: number, byteCount: number): Promise<Uint8Array>;
  /** Releases the file and deletes any temporary copy of it. */
  close(): Promise<void>;
}

export interface WritableFile {
  appendBytes(bytes: Uint8Array): Promise<void>;
  /** Resolves once the whole file is in the directory that the user picked. */
  commit(): Promise<void>;
  /** Deletes everything written so far. */
  discard(): Promise<void>;
}

/** Files outside the app, reached through the system's pickers and share sheet. */
export interface ExternalFiles {
  /** Returns `null` if the user cancels. */
  pickArchive(): Promise<ReadableFile | null>;
  /** Asks for a directory. Returns `null` if the user cancels. */
  createArchive(fileName: string): Promise<WritableFile | null>;
  shareCalendarFile(fileName: string, text: string): Promise<void>;
}

export interface TonePlayer {
  /** Loads the tones, so that the first one plays without a delay. Later calls do nothing. */
  loadTones(): Promise<void>;
  /** `degree` is an integer from 0 to 6 and `volume` is from 0 to 1. */
  playTone(degree: number, volume: number): Promise<void>;
}

export type HapticKind = 'selection' | 'light' | 'success';

export interface Haptics {
  playHaptic(kind: HapticKind): Promise<void>;
}

export interface NetworkStatus {
  /** Reads the connection state without making a request. */
  isOnline(): Promise<boolean>;
}

export interface SystemSettings {
  openAppSettings(): Promise<void>;
  /** Android only. */
  openExactAlarmSettings(): Promise<void>;
}

/** What an entry point hands to the app: real adapters on a phone, stand-ins elsewhere. */
export interface DeviceServices {
  /** The server's base URL, or `null` in a build without a server. */
  apiUrl: string | null;
  clock: Clock;
  /** Returns a random UUID. */
  createId: () => string;
  externalFiles: ExternalFiles;
  fileStore: FileStore;
  getLocale: () => Locale;
  haptics: Haptics;
  keyValueStore: KeyValueStore;
  localPlanner: LocalPlanner;
  networkStatus: NetworkStatus;
  notifier: Notifier;
  openSqlConnection: () => Promise<SqlConnection>;
  photoPicker: PhotoPicker;
  systemSettings: SystemSettings;
  tonePlayer: TonePlayer;
}

/** The device services with the opened database. A use case takes a `Pick` of these. */
export interface Services extends DeviceServices {
  database: Database;
}
