import type {PhonePosition} from '../domain/phonePosition';
import type {Unsubscribe} from '../utils/Emitter';
import type {DeviceLink} from './DeviceLink';
import type {FileStore} from './FileStore';

/** Each `setItem` is atomic, for a value of any size. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export type ClockSource = 'automatic' | 'manual' | 'unknown';

export interface SystemClock {
  /** Unix time. It jumps when the user or the network sets the clock. */
  getWallTimeMs(): number;
  /** Never jumps, but can stand still while the phone sleeps. */
  getUptimeMs(): number;
  getClockSource(): ClockSource;
}

export interface AppLifecycle {
  /** Reports the current state and every change. */
  watchForeground(listener: (isForeground: boolean) => void): Unsubscribe;
}

export type PermissionName = 'bluetooth' | 'location' | 'notifications';
/** `undetermined` means that a request can still show the system prompt. */
export type PermissionStatus = 'granted' | 'undetermined' | 'denied';
export type SystemSettingsPage = 'app' | 'bluetooth' | 'location';

export interface PermissionProvider {
  checkPermission(name: PermissionName): Promise<PermissionStatus>;
  requestPermission(name: PermissionName): Promise<'granted' | 'denied'>;
  openSettings(page: SystemSettingsPage): Promise<void>;
}

export interface LocationProvider {
  /** High-accuracy positions, about one per second. Requires the location permission. */
  watchPosition(listener: {
    onPosition: (position: PhonePosition) => void;
    /** Location services are off or give no position. The watch continues. */
    onUnavailable: () => void;
  }): Unsubscribe;
}

export interface HeadingProvider {
  watchHeading(listener: {
    /** Tilt-compensated heading of the phone, clockwise from magnetic north. */
    onHeading: (magneticHeadingDeg: number) => void;
    onUnavailable: () => void;
  }): Unsubscribe;
}

export interface SpeechSynthesizer {
  /** Resolves false when the phone has no speech engine. */
  initialize(): Promise<boolean>;
  /** Resolves when the utterance has finished or was stopped. Call it only while nothing is being spoken. */
  speak(text: string): Promise<void>;
  stop(): Promise<void>;
}

export interface ShareSheet {
  /** `path` is a FileStore path under the cache directory. Cancelling resolves. */
  shareFile(path: string, mimeType: string): Promise<void>;
  shareText(text: string): Promise<void>;
}

export interface Clipboard {
  getText(): Promise<string>;
  setText(text: string): void;
}

/** All paths are FileStore paths. */
export interface Archiver {
  /** Zips the files in `sourceDirectory`, replacing any archive at `zipPath`. */
  createZip(sourceDirectory: string, zipPath: string): Promise<void>;
  getUncompressedSize(zipPath: string): Promise<number>;
  extractZip(zipPath: string, outputDirectory: string): Promise<void>;
}

export interface PickedFile {
  name: string;
  /** Null when the file's provider does not report a size. */
  byteCount: number | null;
  /** Copies the file to a FileStore path under the cache directory. */
  copyTo(path: string): Promise<void>;
}

export interface FilePicker {
  /** Resolves with an empty list when the user cancels. */
  pickFiles(): Promise<PickedFile[]>;
}

export interface FirmwareAssets {
  /** Reads a file bundled from assets/firmware. */
  readImage(fileName: string): Promise<Uint8Array>;
}

export interface BackgroundNotification {
  title: string;
  text: string;
}

/** Keeps timers, Bluetooth and speech running while the screen is locked. */
export interface BackgroundTask {
  /** Must be called in the foreground. `usesLocation` requires the location permission. */
  start(
    notification: BackgroundNotification,
    options: {usesLocation: boolean},
  ): Promise<void>;
  updateNotification(notification: BackgroundNotification): Promise<void>;
  stop(): Promise<void>;
}

export interface WakeLock {
  setKeepAwake(isEnabled: boolean): void;
}

export interface NetworkMonitor {
  /** Reports the current state and every change. */
  watchOnline(listener: (isOnline: boolean) => void): Unsubscribe;
}

/** Everything that the app needs from the phone. An entry point supplies it to createServices. */
export interface PlatformAdapters {
  deviceLink: DeviceLink;
  fileStore: FileStore;
  keyValueStore: KeyValueStore;
  systemClock: SystemClock;
  appLifecycle: AppLifecycle;
  permissions: PermissionProvider;
  location: LocationProvider;
  heading: HeadingProvider;
  speech: SpeechSynthesizer;
  shareSheet: ShareSheet;
  clipboard: Clipboard;
  archiver: Archiver;
  filePicker: FilePicker;
  firmwareAssets: FirmwareAssets;
  backgroundTask: BackgroundTask;
  wakeLock: WakeLock;
  network: NetworkMonitor;
}
