import type { AxiosAdapter } from 'axios';
import type { Fix } from './models';

export type Unsubscribe = () => void;

export interface ClockAdapter {
  getTimeMs(): number;
  /** Android suspends intervals while the screen is off. */
  startInterval(callback: () => void, intervalMs: number): Unsubscribe;
}

export interface LocationAdapter {
  /** Starts the background task. Idempotent; must be called in the foreground. */
  startTracking(): Promise<void>;
  stopTracking(): Promise<void>;
  /** The task stays pending, and Android's timers run, until `handler` settles. */
  subscribeToTracking(handler: (fixes: Fix[]) => Promise<void>): Unsubscribe;
  /** Foreground-only updates for the map outside a ride. */
  watchPosition(listener: (fix: Fix) => void): Unsubscribe;
}

/** `blocked`: denied, and only the system settings can change it. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied' | 'blocked';
export type PermissionName =
  'foregroundLocation' | 'backgroundLocation' | 'notifications' | 'motion';

export interface Permissions extends Record<PermissionName, PermissionStatus> {
  isLocationPrecise: boolean;
  isLocationServiceEnabled: boolean;
  /** False when Android may deliver a scheduled notification late. Always true on iOS. */
  canScheduleExactAlarms: boolean;
}

export interface PermissionsAdapter {
  getPermissions(): Promise<Permissions>;
  requestPermission(name: PermissionName): Promise<void>;
}

export interface SpeechAdapter {
  /** Queues an utterance. Returns at once; completion is never reported. */
  speak(text: string, volume: number): void;
  stop(): Promise<void>;
}

export type VibrationCue = 'left' | 'right' | 'offRoute' | 'countdown';

export interface VibrationAdapter {
  vibrate(cue: VibrationCue): void;
  cancel(): void;
  playButtonFeedback(): void;
}

export interface AudioAdapter {
  /** Prepares playback in silent mode, in the background and through headphones. */
  configureSession(): Promise<void>;
  /** Plays the one-second countdown tone from its start. */
  playCountdownTone(volume: number): void;
  stopCountdownTone(): void;
}

export interface LocalNotification {
  /** Showing the same id again replaces the earlier notification. */
  id: string;
  /** `countdown` uses the alarm sound and carries the "I'm OK" action. */
  category: 'countdown' | 'reminder';
  title: string;
  body: string;
  /** Absent for immediate delivery. */
  triggerAtMs?: number;
  alarmId?: string;
}

export interface NotificationResponse {
  action: 'confirmOk' | 'open';
  alarmId: string | null;
}

export interface NotificationsAdapter {
  showNotification(notification: LocalNotification): Promise<void>;
  /** Removes the notification whether it is scheduled or already presented. */
  cancelNotification(id: string): Promise<void>;
  /**
   * In Android's background a response is delivered twice, and the app is kept running until
   * `handler` has settled for one of the two deliveries.
   */
  subscribeToResponses(handler: (response: NotificationResponse) => Promise<void>): Unsubscribe;
}

/** Acceleration including gravity, in g. */
export interface MotionSample {
  x: number;
  y: number;
  z: number;
}

export interface MotionAdapter {
  /** Delivers about 5 samples a second, and none in Android's background. */
  subscribe(listener: (sample: MotionSample) => void): Unsubscribe;
}

export interface BatteryStatus {
  levelPct: number | null;
  isCharging: boolean;
  isLowPowerMode: boolean;
  /** Android only: the system may stop the app in the background. */
  isOptimizationEnabled: boolean;
}

export interface BatteryAdapter {
  getStatus(): Promise<BatteryStatus>;
}

export interface NetworkAdapter {
  /** Reports the current state, then every change. A hint: it must not gate an alarm. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface AppStateAdapter {
  isForeground(): boolean;
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface KeepAwakeAdapter {
  activate(): Unsubscribe;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export type SqlValue = string | number | null;

export interface SqlDatabase {
  /** Runs one or more statements without parameters. */
  execute(sql: string): Promise<void>;
  run(sql: string, parameters: SqlValue[]): Promise<void>;
  query<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
}

export interface SqliteAdapter {
  openDatabase(name: string): Promise<SqlDatabase>;
}

/** Paths are relative to the app's document directory. */
export interface FileSystemAdapter {
  /** Null when the file does not exist. */
  readBytes(path: string): Promise<Uint8Array | null>;
  /** Creates missing parent directories and replaces an existing file. */
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  exists(path: string): Promise<boolean>;
  /** Replaces an existing destination. */
  move(sourcePath: string, destinationPath: string): Promise<void>;
  /** Removes a file or a directory tree; a missing path is not an error. */
  remove(path: string): Promise<void>;
  /** Entry names; empty when the directory does not exist. */
  listDirectory(path: string): Promise<string[]>;
  /** Changes between launches on iOS, so the result must not be stored. */
  getAbsolutePath(path: string): string;
}

export interface BundledRegionAdapter {
  /** Changes whenever the archive changes; null when the build has none. */
  getArchiveHash(): Promise<string | null>;
  /** The archive that `region:bundle` wrote, or null when the build has none. */
  readArchive(): Promise<Uint8Array | null>;
}

export interface PickedFile {
  name: string;
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
}

export interface FilePickerAdapter {
  /** Null when the rider cancels. */
  pickFile(): Promise<PickedFile | null>;
}

export interface SharingAdapter {
  shareText(message: string): Promise<void>;
  shareFile(file: { name: string; mimeType: string; text: string }): Promise<void>;
  /** Opens the SMS composer; the rider sends the message. */
  composeSms(phoneNumbers: string[], message: string): Promise<void>;
}

/** iOS can only open `app`, and does so for every page. */
export type SystemSettingsPage = 'app' | 'locationServices' | 'exactAlarms';

export interface LinkingAdapter {
  openUrl(url: string): Promise<void>;
  openSystemSettings(page: SystemSettingsPage): Promise<void>;
}

export interface LocaleAdapter {
  /** ISO 3166-1 alpha-2 code of the phone's region. */
  getRegionCode(): string | null;
  getTimeZone(): string;
}

export interface RandomAdapter {
  createUuid(): string;
  /** Cryptographically secure. */
  getRandomBytes(byteCount: number): Uint8Array;
}

/** The device side of push; the server holds the `send` side. */
export interface PushRegistration {
  register(): Promise<string | null>;
}

export interface AppConfig {
  /** Origin of the Hoofway server, without a trailing slash. */
  serverUrl: string;
  appVersion: string;
}

/** Everything that the app needs from the phone, apart from the map view. */
export interface DeviceAdapters {
  appState: AppStateAdapter;
  audio: AudioAdapter;
  battery: BatteryAdapter;
  bundledRegion: BundledRegionAdapter;
  clock: ClockAdapter;
  config: AppConfig;
  filePicker: FilePickerAdapter;
  fileSystem: FileSystemAdapter;
  /** The transport under axios. */
  http: AxiosAdapter;
  keepAwake: KeepAwakeAdapter;
  linking: LinkingAdapter;
  locale: LocaleAdapter;
  location: LocationAdapter;
  motion: MotionAdapter;
  network: NetworkAdapter;
  notifications: NotificationsAdapter;
  permissions: PermissionsAdapter;
  push: PushRegistration;
  random: RandomAdapter;
  secureStorage: KeyValueStorage;
  sharing: SharingAdapter;
  speech: SpeechAdapter;
  sqlite: SqliteAdapter;
  storage: KeyValueStorage;
  vibration: VibrationAdapter;
}
