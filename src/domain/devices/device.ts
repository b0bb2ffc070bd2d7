export const DEVICE_KINDS = [
  'flightComputer',
  'tracker',
  'groundStation',
] as const;
export type DeviceKind = (typeof DEVICE_KINDS)[number];

export const GENERATIONS = ['original', 'new'] as const;
export type Generation = (typeof GENERATIONS)[number];

export const DEVICE_KIND_LABELS: Record<DeviceKind, string> = {
  flightComputer: 'Flight computer',
  tracker: 'Tracker',
  groundStation: 'Ground station',
};

const GENERATION_LABELS: Record<Generation, string> = {
  original: 'Original',
  new: 'New',
};

/** What a device reports about itself on each connect. */
export interface DeviceIdentity {
  kind: DeviceKind;
  generation: Generation;
  serial: number;
  name: string;
  firmwareBuild: number;
  /** True after an interrupted firmware update: outputs are off and no samples are sent. */
  isInRecoveryMode: boolean;
}

export type BatteryType = 'oneCell' | 'twoCell' | 'nineVolt';

/** An entry of the "My devices" list. */
export interface Device extends DeviceIdentity {
  id: string;
  /** The Bluetooth id of the latest connection. It can change, so it is not the identity. */
  bluetoothId: string;
  /** Unix time in milliseconds. */
  lastSeenAt: number;
  lastRssi: number;
  /** Null until the user chooses one for a device that reads above one cell's voltage. */
  batteryType: BatteryType | null;
  /** False after the user chose Disconnect, until the user connects again. */
  shouldAutoConnect: boolean;
}

export const getDeviceId = ({
  kind,
  serial,
}: Pick<DeviceIdentity, 'kind' | 'serial'>): string => `${kind}-${serial}`;

export const getTrackerId = (serial: number): string =>
  getDeviceId({kind: 'tracker', serial});

/** For example "Tracker · New · #2210". Serial 0 is left out. */
export const describeDevice = ({
  kind,
  generation,
  serial,
}: Pick<DeviceIdentity, 'kind' | 'generation' | 'serial'>): string =>
  [
    DEVICE_KIND_LABELS[kind],
    GENERATION_LABELS[generation],
    serial && `#${serial}`,
  ]
    .filter(Boolean)
    .join(' · ');
