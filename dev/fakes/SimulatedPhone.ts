import type {GeoPoint} from '../../src/domain/geo';
import type {PhonePosition} from '../../src/domain/phonePosition';
import type {DeviceLink} from '../../src/platform/DeviceLink';
import type {PlatformAdapters} from '../../src/platform/PlatformAdapters';
import {Emitter} from '../../src/utils/Emitter';
import {generateBundledImage} from '../simulator/transfers/standInFirmware';
import type {AppProcess} from './AppProcess';
import {
  createHeadingProvider,
  createLocationProvider,
} from './createSensorAdapters';
import {
  createArchiver,
  createFileStore,
  createKeyValueStore,
} from './createStorageAdapters';
import {FakeBackgroundTask} from './FakeBackgroundTask';
import {FakePermissions} from './FakePermissions';
import {FakeSpeechSynthesizer} from './FakeSpeechSynthesizer';
import {FakeSystemClock} from './FakeSystemClock';
import {MemoryStorage} from './MemoryStorage';
import {ObservableValue} from './ObservableValue';

export interface NamedFile {
  name: string;
  bytes: Uint8Array;
}

export type SharedFile = NamedFile & {mimeType: string};

/** Stand-ins for everything on the phone except Bluetooth. Their state outlives an app process. */
export class SimulatedPhone {
  readonly storage = new MemoryStorage();
  readonly clock = new FakeSystemClock();
  readonly permissions = new FakePermissions();
  readonly speech = new FakeSpeechSynthesizer();
  readonly isForeground = new ObservableValue(true);
  readonly isOnline = new ObservableValue(false);
  readonly backgroundTask = new FakeBackgroundTask(this.isForeground);
  readonly position = new ObservableValue<PhonePosition | null>(null);
  readonly magneticHeadingDeg = new ObservableValue<number | null>(0);
  readonly sharedFiles: SharedFile[] = [];
  readonly fileShares = new Emitter<SharedFile>();
  readonly sharedTexts: string[] = [];
  /** Replaces bundled firmware images, by file name. */
  readonly firmwareImages = new Map<string, Uint8Array>();
  clipboardText = '';
  isKeptAwake = false;
  /** Answers the file picker. The default cancels. */
  chooseFiles: () => Promise<NamedFile[]> = () => Promise.resolve([]);

  setPosition(position: GeoPoint & Partial<PhonePosition>): void {
    this.position.setValue({
      accuracyM: 5,
      altitude: null,
      courseDeg: null,
      speedMps: null,
      ...position,
    });
  }

  createAdapters(
    deviceLink: DeviceLink,
    process: AppProcess,
  ): PlatformAdapters {
    const fileStore = createFileStore(this.storage, process);
    return {
      deviceLink,
      fileStore,
      keyValueStore: createKeyValueStore(this.storage, process),
      archiver: createArchiver(this.storage, process),
      systemClock: this.clock,
      permissions: this.permissions,
      speech: this.speech,
      backgroundTask: this.backgroundTask,
      location: createLocationProvider(this.position),
      heading: createHeadingProvider(this.magneticHeadingDeg),
      appLifecycle: {
        watchForeground: listener => this.isForeground.watchValue(listener),
      },
      network: {watchOnline: listener => this.isOnline.watchValue(listener)},
      wakeLock: {
        setKeepAwake: isEnabled => {
          this.isKeptAwake = isEnabled;
        },
      },
      clipboard: {
        getText: () => Promise.resolve(this.clipboardText),
        setText: text => {
          this.clipboardText = text;
        },
      },
      shareSheet: {
        shareFile: (path, mimeType) =>
          Promise.resolve().then(() => this.recordSharedFile(path, mimeType)),
        shareText: text => Promise.resolve(void this.sharedTexts.push(text)),
      },
      filePicker: {
        pickFiles: async () =>
          (await this.chooseFiles()).map(({name, bytes}) => ({
            name,
            byteCount: bytes.length,
            copyTo: path => fileStore.writeBytes(path, bytes),
          })),
      },
      firmwareAssets: {
        readImage: fileName =>
          Promise.resolve(
            this.firmwareImages.get(fileName) ?? generateBundledImage(fileName),
          ),
      },
    };
  }

  private recordSharedFile(path: string, mimeType: string): void {
    const file = {
      name: path.replace(/.*\//, ''),
      bytes: this.storage.requireFile(path).slice(),
      mimeType,
    };
    this.sharedFiles.push(file);
    this.fileShares.emit(file);
  }
}
