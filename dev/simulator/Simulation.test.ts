import {DEFAULT_DEPLOYMENT_CONFIG} from '../../src/domain/flightComputer/deploymentConfig';
import {decodeRecording} from '../../src/formats/recording/recordingCodec';
import {DeviceChannel} from '../../src/services/bluetooth/DeviceChannel';
import {SHORT_FLIGHT_OPTIONS} from './flight/FlightOptions';
import {Simulation} from './Simulation';

let simulation: Simulation;

beforeEach(() => {
  jest.useFakeTimers();
  simulation = new Simulation();
});
afterEach(() => {
  simulation.stop();
  jest.useRealTimers();
});

const waitForResult = async promise => {
  await Promise.all([
    promise.catch(() => undefined),
    jest.advanceTimersByTimeAsync(300),
  ]);
  return promise;
};

const connectDevice = async ({bluetoothId}) => {
  const channel = new DeviceChannel(0);
  await waitForResult(channel.open(simulation.deviceLink, bluetoothId));
  const collectMessages = (type: string, durationMs: number) => {
    const messages = [];
    const unsubscribe = channel.messages.subscribe(message =>
      messages.push(message),
    );
    jest.advanceTimersByTime(durationMs);
    unsubscribe();
    return messages.filter(message => message.type === type);
  };
  const collectPackets = (durationMs: number) =>
    collectMessages('trackerPacket', durationMs).map(({packet}) => packet);
  return {channel, collectMessages, collectPackets};
};

test('no timer runs while nothing is connected', () => {
  simulation.addFlightComputer();
  simulation.addTracker();
  simulation.addGroundStation();
  expect(jest.getTimerCount()).toBe(0);
});

test('stop clears every timer', async () => {
  simulation.addTracker({
    generation: 'original',
    options: {isSimulatingFlight: true},
  });
  await connectDevice(simulation.addGroundStation());
  await connectDevice(simulation.addFlightComputer());
  simulation.launchRocket();
  simulation.stop();
  expect(jest.getTimerCount()).toBe(0);
});

describe('a flight computer', () => {
  test.each([185, 23])('sustains 50 samples a second at MTU %i', async mtu => {
    simulation.setLinkOptions({mtu});
    const {collectMessages} = await connectDevice(
      simulation.addFlightComputer({sampleRateHz: 50}),
    );
    expect(collectMessages('liveSample', 6000).length).toBeCloseTo(300, -1);
  });

  test('slows to 5 samples a second during a transfer', async () => {
    const computer = simulation.addFlightComputer({sampleRateHz: 50});
    const {collectMessages} = await connectDevice(computer);
    computer.startStream(() => ({
      type: 'flightChunk',
      flightId: 1,
      offset: 0,
      bytes: new Uint8Array(500),
    }));
    expect(collectMessages('liveSample', 10_000).length).toBeCloseTo(50, -1);
  });

  test('echoes the sequence number of the arm command', async () => {
    const {channel, collectMessages} = await connectDevice(
      simulation.addFlightComputer(),
    );
    await waitForResult(
      channel.sendCommand(
        {type: 'setArmed', serial: 1042, isArmed: true, channelIndexes: [1]},
        77,
      ),
    );
    expect(
      collectMessages('liveSample', 200)[0].sample.lastArmingSequence,
    ).toBe(77);
  });

  test('refuses a config write while armed', async () => {
    const {channel} = await connectDevice(
      simulation.addFlightComputer({armedIndexes: [1]}),
    );
    await expect(
      waitForResult(
        channel.writeSection({
          section: 'deployment',
          value: DEFAULT_DEPLOYMENT_CONFIG,
        }),
      ),
    ).rejects.toMatchObject({status: 'armed'});
  });

  test('fires and records only its armed channels', () => {
    const computer = simulation.addFlightComputer({armedIndexes: [1]});
    simulation.launchRocket(SHORT_FLIGHT_OPTIONS);
    jest.runAllTimers();
    const {events} = decodeRecording(
      computer.transfers.flights.recordings[0].bytes,
    );
    expect(events.map(({name}) => name)).toEqual([
      'liftoff',
      'burnout',
      'apogee',
      'channel1Fired',
      'landing',
    ]);
  });
});

describe('the radio', () => {
  test.each([
    [{plan: 'planB', channel: 5}, 3],
    [{plan: 'planB', channel: 6}, 0],
    [{plan: 'original', channel: 5}, 0],
  ])(
    'a ground station on %j hears %i packets of a tracker on Plan B 5',
    async (channel, expectedCount) => {
      simulation.addTracker({channel: {plan: 'planB', channel: 5}});
      const {collectPackets} = await connectDevice(
        simulation.addGroundStation({channel}),
      );
      expect(collectPackets(3000)).toHaveLength(expectedCount);
    },
  );

  test.each([
    ['new', [77]],
    ['original', [77, 2210]],
  ])(
    'after a tracker of generation %s starts on a busy channel, %j are heard',
    async (generation, expectedSerials) => {
      const channel = {plan: 'original', channel: 5};
      simulation.addOtherFlyerTracker({serial: 77, channel});
      simulation
        .addTracker({generation, channel, isPoweredOn: false})
        .powerOn();
      const {collectPackets} = await connectDevice(
        simulation.addGroundStation({channel}),
      );
      expect(
        collectPackets(1000).map(({trackerSerial}) => trackerSerial),
      ).toEqual(expectedSerials);
    },
  );

  test('a direct packet has no radio figures', async () => {
    const {collectPackets} = await connectDevice(simulation.addTracker());
    expect(collectPackets(1000)).toMatchObject([{radio: null}]);
  });

  test('GPS has no fix during the boost', async () => {
    const {collectPackets} = await connectDevice(simulation.addTracker());
    simulation.launchRocket();
    expect(collectPackets(6000).map(({fix}) => fix)).toEqual([
      'none',
      'none',
      'none',
      'none',
      '3d',
      '3d',
    ]);
  });

  test('packets stop below the radio loss height', async () => {
    const {position} = simulation.addTracker({radioLossHeightM: 100});
    const {collectPackets} = await connectDevice(simulation.addGroundStation());
    simulation.launchRocket();
    const lastHeightM =
      collectPackets(120_000).at(-1).altitudeM - position.altitudeM;
    expect(Math.abs(lastHeightM - 100)).toBeLessThan(12);
  });
});
