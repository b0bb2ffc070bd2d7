import {fromByteArray} from 'base64-js';
import {BleErrorCode, BleManager, ScanMode} from 'react-native-ble-plx';
import {SERVICE_UUID} from '../../protocol/gatt';
import {createBleDeviceLink} from './createBleDeviceLink';

type Listener = (error: unknown, value?: unknown) => void;

/** Reproduces the library's behavior, including its pitfalls. */
const createMockManager = () => {
  const listeners = {
    scans: new Set<Listener>(),
    disconnects: new Set<() => void>(),
    monitors: new Set<Listener>(),
  };
  let isDiscovered = false;
  const emitDisconnect = () =>
    [...listeners.disconnects].forEach(emit => emit());
  return {
    listeners,
    emitDisconnect,
    onStateChange: jest.fn(
      (listener: (state: string) => void, emitsCurrentState: boolean) => {
        if (emitsCurrentState) {
          listener('Unauthorized');
        }
        return {remove: jest.fn()};
      },
    ),
    startDeviceScan: jest.fn(
      async (_uuids: string[], _options: unknown, listener: Listener) =>
        void listeners.scans.add(listener),
    ),
    stopDeviceScan: jest.fn(async () => listeners.scans.clear()),
    connectToDevice: jest.fn(async () => ({mtu: 23})),
    cancelDeviceConnection: jest.fn(async () => emitDisconnect()),
    onDeviceDisconnected: (_id: string, listener: () => void) => {
      listeners.disconnects.add(listener);
      return {remove: () => listeners.disconnects.delete(listener)};
    },
    discoverAllServicesAndCharacteristicsForDevice: jest.fn(async () => {
      isDiscovered = true;
    }),
    requestMTUForDevice: jest.fn(async () => ({mtu: isDiscovered ? 185 : 23})),
    monitorCharacteristicForDevice: (...args: unknown[]) => {
      const listener = args[3] as Listener;
      listeners.monitors.add(listener);
      return {
        remove: () => {
          listeners.monitors.delete(listener);
          listener({errorCode: BleErrorCode.OperationCancelled});
        },
      };
    },
    writeCharacteristicWithResponseForDevice: jest.fn(),
    writeCharacteristicWithoutResponseForDevice: jest.fn(),
    requestConnectionPriorityForDevice: () =>
      Promise.reject(new Error('Device is not connected')),
  };
};

let mockManager: ReturnType<typeof createMockManager>;

jest.mock('react-native-ble-plx', () => ({
  ...jest.requireActual('react-native-ble-plx/src/TypeDefinition'),
  ...jest.requireActual('react-native-ble-plx/src/BleError'),
  BleManager: jest.fn(() => mockManager),
}));

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  mockManager = createMockManager();
});

test('does not construct the manager, which prompts on iOS, before it is used', () => {
  createBleDeviceLink();

  expect(BleManager).not.toHaveBeenCalled();
});

test('reports the current adapter state', () => {
  const listener = jest.fn();

  createBleDeviceLink().watchAdapterState(listener);

  expect(listener).toHaveBeenCalledWith('denied');
});

describe('scan', () => {
  const startScan = () => {
    const listener = {onAdvertisement: jest.fn(), onFailure: jest.fn()};
    createBleDeviceLink().startScan(listener);
    const emit: Listener = (error, device) =>
      [...mockManager.listeners.scans].forEach(scan => scan(error, device));
    return {...listener, emit};
  };

  test('filters by service and asks for repeats at low latency', () => {
    startScan();

    expect(mockManager.startDeviceScan).toHaveBeenCalledWith(
      [SERVICE_UUID],
      {allowDuplicates: true, scanMode: ScanMode.LowLatency},
      expect.any(Function),
    );
  });

  test('reports the advertised name and the decoded manufacturer data', () => {
    const {emit, onAdvertisement} = startScan();

    emit(null, {
      id: 'A1',
      name: 'Cached name',
      localName: 'Nose cone',
      rssi: -61,
      manufacturerData: '//8B',
    });

    expect(onAdvertisement).toHaveBeenCalledWith({
      bluetoothId: 'A1',
      name: 'Nose cone',
      rssiDbm: -61,
      manufacturerData: Uint8Array.of(255, 255, 1),
    });
  });

  test('reports a missing RSSI as the weakest signal', () => {
    const {emit, onAdvertisement} = startScan();

    emit(null, {id: 'A1', rssi: 127, manufacturerData: null});

    expect(onAdvertisement.mock.calls[0][0].rssiDbm).toBe(-127);
  });

  test.each([
    [BleErrorCode.ScanStartFailed, 'throttled'],
    [BleErrorCode.LocationServicesDisabled, 'locationOff'],
    [BleErrorCode.BluetoothPoweredOff, 'failed'],
  ])('stops and reports error code %d as %s', (errorCode, expectedFailure) => {
    const {emit, onFailure} = startScan();

    emit({errorCode});

    expect(onFailure.mock.calls).toEqual([[expectedFailure]]);
    expect(mockManager.listeners.scans.size).toBe(0);
  });
});

describe('connection', () => {
  const listener = {onNotification: jest.fn(), onDisconnect: jest.fn()};
  const connect = () => createBleDeviceLink().connect('A1', listener);
  const emitNotification: Listener = (error, characteristic) =>
    [...mockManager.listeners.monitors].forEach(monitor =>
      monitor(error, characteristic),
    );

  test('sets a connect timeout, which iOS lacks', async () => {
    await connect();

    expect(mockManager.connectToDevice).toHaveBeenCalledWith(
      'A1',
      expect.objectContaining({timeout: 10_000}),
    );
  });

  test('reads the MTU after discovery', async () => {
    expect((await connect()).mtu).toBe(185);
  });

  test('uses the default MTU when the request fails', async () => {
    mockManager.requestMTUForDevice.mockRejectedValue(new Error('Refused'));

    expect((await connect()).mtu).toBe(23);
  });

  test('decodes notifications', async () => {
    await connect();

    emitNotification(null, {value: 'AQID'});

    expect(listener.onNotification).toHaveBeenCalledWith(
      Uint8Array.of(1, 2, 3),
    );
  });

  test.each([
    ['withResponse', 'writeCharacteristicWithResponseForDevice'],
    ['withoutResponse', 'writeCharacteristicWithoutResponseForDevice'],
  ] as const)('writes base64 in mode %s', async (mode, method) => {
    const bytes = Uint8Array.of(0, 200, 255);

    await (await connect()).write(bytes, mode);

    expect(mockManager[method].mock.calls[0][3]).toBe(fromByteArray(bytes));
  });

  test('reports a drop once, although the monitor fails too', async () => {
    await connect();

    mockManager.emitDisconnect();
    emitNotification({errorCode: BleErrorCode.DeviceDisconnected});

    expect(listener.onDisconnect).toHaveBeenCalledTimes(1);
  });

  test('closes the connection when only the monitor fails', async () => {
    await connect();

    emitNotification({
      errorCode: BleErrorCode.CharacteristicNotifyChangeFailed,
    });

    expect(listener.onDisconnect).toHaveBeenCalledTimes(1);
    expect(mockManager.cancelDeviceConnection).toHaveBeenCalledTimes(1);
  });

  test('does not report a requested disconnect', async () => {
    await (await connect()).disconnect();

    expect(listener.onDisconnect).not.toHaveBeenCalled();
    expect(mockManager.listeners.monitors.size).toBe(0);
  });

  test('rejects, without onDisconnect, when the link drops during the MTU request', async () => {
    mockManager.requestMTUForDevice.mockImplementation(async () => {
      mockManager.emitDisconnect();
      throw new Error('Device was disconnected');
    });

    await expect(connect()).rejects.toThrow('disconnected during setup');
    expect(listener.onDisconnect).not.toHaveBeenCalled();
  });

  test('cancels a connection whose discovery does not finish', async () => {
    mockManager.discoverAllServicesAndCharacteristicsForDevice.mockReturnValue(
      new Promise(() => undefined),
    );
    void connect();

    await jest.advanceTimersByTimeAsync(10_000);

    expect(mockManager.cancelDeviceConnection).toHaveBeenCalledWith('A1');
  });

  test('resolves setHighThroughput when the request fails', async () => {
    const connection = await connect();

    await expect(connection.setHighThroughput(true)).resolves.toBeUndefined();
  });
});
