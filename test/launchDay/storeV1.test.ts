/**
 * test/fixtures/storeV1 is a phone's storage as version 1.0 wrote it after a
 * simulated launch day. Every later version must keep these tests passing:
 * add a migration, and never regenerate or edit the fixture.
 */
import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {selectDevices} from '../../src/core/devices/devices.selectors';
import {
  selectLastSeenArming,
  selectUnconfirmedDisarm,
} from '../../src/core/flightComputer/arming.selectors';
import {selectDeploymentConfig} from '../../src/core/flightComputer/deployment.selectors';
import {
  selectFlight,
  selectLaunches,
} from '../../src/core/flights/flights.selectors';
import {
  selectFollowedSerial,
  selectIsRecovered,
  selectUnrecoveredTrackers,
} from '../../src/core/tracking/tracking.selectors';
import {
  selectFirmwareJob,
  selectTransferProgress,
} from '../../src/core/transfers/transfers.selectors';
import {createTestHarness} from '../support/createTestHarness';

const FIXTURE_DIRECTORY = join(__dirname, '../fixtures/storeV1');
const STORE_AGE_MS = 365 * 86_400_000;
const COMPUTER_ID = 'flightComputer-1042';
const DOWNLOADED_FLIGHT_ID = '92da4caa-0bd4-49e8-aadc-ad4f5805f1ed';
const PARTIAL_FLIGHT_ID = '8a85a334-489e-4d14-99e4-a7095e94f177';
const LIVE_FLIGHT_ID = '26e0196b-910a-43de-bbc3-62a8b4dae9bd';
const OPEN_TRACK_ID = '1789232401020-2210';
const CLOSED_TRACK_ID = '1789232401010-2211';

const openStore = async () => {
  const harness = createTestHarness();
  const {storage, clock} = harness.phone;
  const keyValues: Record<string, string> = JSON.parse(
    readFileSync(join(FIXTURE_DIRECTORY, 'keyValues.json'), 'utf8'),
  );
  for (const [key, value] of Object.entries(keyValues)) {
    storage.setKeyValue(key, value);
  }
  for (const directory of ['documents/flights', 'documents/tracks']) {
    for (const name of readdirSync(join(FIXTURE_DIRECTORY, directory))) {
      const path = `${directory}/${name}`;
      storage.setFile(path, readFileSync(join(FIXTURE_DIRECTORY, path)));
    }
  }
  clock.wallClockErrorMs = STORE_AGE_MS;
  await harness.launchApp();
  await harness.advanceTime(1000);
  return {harness, state: harness.getState(), ...harness.services};
};

describe('the state of version 1', () => {
  it('has no unreadable slice', async () => {
    const {state} = await openStore();
    expect(state.storageHealth.unreadableSlices).toEqual([]);
  });

  it('keeps the settings', async () => {
    const {state} = await openStore();
    expect(state.settings).toMatchObject({
      units: 'imperial',
      voiceIntervalS: 20,
      voiceOn: false,
      mapStyle: 'satellite',
    });
  });

  it('keeps the devices', async () => {
    const {state} = await openStore();
    expect(
      selectDevices(state)
        .map(({id, name, firmwareBuild, batteryType}) => [
          id,
          name,
          firmwareBuild,
          batteryType,
        ])
        .sort(),
    ).toEqual([
      [COMPUTER_ID, 'Booster bay', 212, 'oneCell'],
      ['groundStation-3007', 'Field base', 127, null],
      ['tracker-2210', 'Nose cone', 131, null],
      ['tracker-2211', 'Fin can', 129, null],
    ]);
  });

  it('keeps which devices are in the rocket', async () => {
    const {state} = await openStore();
    expect(state.rocket.isInRocketByDeviceId).toEqual({
      [COMPUTER_ID]: true,
      'tracker-2210': true,
      'groundStation-3007': false,
    });
  });

  it('keeps the deployment settings', async () => {
    const {state} = await openStore();
    expect(selectDeploymentConfig(state, COMPUTER_ID)).toMatchObject({
      channels: [
        {trigger: 'apogee'},
        {trigger: 'descentAltitude', thresholdM: 200},
        {trigger: 'off'},
        {trigger: 'off'},
      ],
      abortTiltDeg: 60,
    });
  });

  it('keeps the armed channels and their unconfirmed disarm', async () => {
    const {state} = await openStore();
    expect(selectLastSeenArming(state, COMPUTER_ID)).toMatchObject({
      channels: [{armed: true}, {armed: true}, {armed: false}, {armed: false}],
      seenAt: 1789232719190,
    });
    expect(selectUnconfirmedDisarm(state, COMPUTER_ID)?.channelIndexes).toEqual(
      [1, 2],
    );
  });

  it('keeps the interrupted firmware update', async () => {
    const {state} = await openStore();
    expect(selectFirmwareJob(state, 'tracker-2211')).toMatchObject({
      fromBuild: 129,
      bytesSent: 48_300,
      status: {state: 'interrupted'},
    });
  });

  it('keeps the entered target and the dismissed charge warning', async () => {
    const {state} = await openStore();
    expect(state.recovery).toMatchObject({
      enteredTarget: {lat: 35.35, lon: -117.8},
      warnedTrackIdBySerial: {2210: OPEN_TRACK_ID},
    });
  });

  it('keeps the followed and the recovered tracker', async () => {
    const {state} = await openStore();
    expect(selectFollowedSerial(state)).toBe(2210);
    expect(selectIsRecovered(state, 2211)).toBe(true);
  });

  it('returns the monitoring ground station to the own channel', async () => {
    const {harness} = await openStore();
    const station = harness.simulation.addGroundStation({
      channel: {plan: 'hop240', channel: 7},
    });
    await harness.connectDevice(station);
    await harness.advanceTime(1000);
    expect(station.channel).toEqual({plan: 'hop240', channel: 112});
  });
});

describe('the flights of version 1', () => {
  it('are listed by launch', async () => {
    const {state} = await openStore();
    expect(
      selectLaunches(state).map(({flights}) => flights.map(({name}) => name)),
    ).toEqual([['First flight', 'Live track', 'Live track'], ['Flight 2']]);
  });

  it('keep their summary', async () => {
    const {state} = await openStore();
    expect(selectFlight(state, DOWNLOADED_FLIGHT_ID)).toMatchObject({
      downloadState: 'complete',
      deviceId: COMPUTER_ID,
      startedAt: 1789232406520,
      apogeeM: 310.6,
      maxVelMps: 80.1,
      durationS: 35.2,
      deploymentConfigSnapshot: {abortTiltDeg: 60},
    });
  });

  it('keep every sample', async () => {
    const {harness, flights} = await openStore();
    const {samples} = await harness.waitForResult(
      flights.reader.loadRecording(DOWNLOADED_FLIGHT_ID),
    );
    expect(samples.timeMs).toHaveLength(1967);
    expect(samples.timeMs[125]).toBe(500);
    expect(samples.altitudeM[125]).toBeCloseTo(11.47);
    expect(samples.verticalSpeedMps[125]).toBeCloseTo(45);
    expect(samples.accelAxialG[125]).toBeCloseTo(10.11);
    expect(samples.accelLateralG[125]).toBeCloseTo(0.55);
    expect(samples.tiltDeg[125]).toBeCloseTo(3);
  });

  it('keep their ground track', async () => {
    const {harness, flights} = await openStore();
    const points = await harness.waitForResult(
      flights.reader.loadGroundTrack(LIVE_FLIGHT_ID),
    );
    expect(points).toHaveLength(37);
    expect(points).toContainEqual(
      expect.objectContaining({
        timeMs: 36_000,
        lat: 35.3489389,
        lon: -117.8061188,
      }),
    );
  });

  it('keep the bytes of an unfinished download', async () => {
    const {state} = await openStore();
    expect(selectFlight(state, PARTIAL_FLIGHT_ID)).toMatchObject({
      downloadState: 'failed',
      byteCount: 7200,
    });
    expect(selectTransferProgress(state, PARTIAL_FLIGHT_ID)?.byteCount).toBe(
      2520,
    );
  });
});

describe('the tracks of version 1', () => {
  it('give the last known position', async () => {
    const {state} = await openStore();
    expect(selectUnrecoveredTrackers(state)).toMatchObject([
      {
        serial: 2210,
        trackId: OPEN_TRACK_ID,
        track: {
          phase: 'landed',
          lastFix: {timeMs: 1789232720000, lat: 35.3489348, lon: -117.806109},
        },
      },
    ]);
  });

  it('keep every fix from the pad to the landing', async () => {
    const {harness, tracking} = await openStore();
    const {points} = await harness.waitForResult(
      tracking.readTrack(CLOSED_TRACK_ID),
    );
    expect(points).toHaveLength(37);
    expect([points[0], points[6], points[33]]).toMatchObject([
      {lat: 35.3477606, lon: -117.8076606, altitudeM: 630},
      {lat: 35.3480785, lon: -117.8074806, altitudeM: 940.76},
      {lat: 35.3489267, lon: -117.8061319, altitudeM: 629.94},
    ]);
  });
});
