import type {DeviceIdentity} from '../../../src/domain/devices/device';
import {createTrackerRecording} from '../../../src/domain/flights/recording';
import {toSampleColumns} from '../../../src/domain/flights/samples';
import {encodeRecording} from '../../../src/formats/recording/recordingCodec';
import type {SeededRandom} from '../SeededRandom';
import {type GeneratedFlight, RECORDING_MARGIN_MS} from './generateFlight';
import type {Rocket} from './Rocket';
import {readGpsInFlight} from './sensors';

const TRACKER_RECORDING_INTERVAL_MS = 200;

type Recorder = Pick<DeviceIdentity, 'serial' | 'name'>;

/** `startedAt` is the Unix time of liftoff, or null when the device's clock was not set. */
export const encodeAltimeterRecording = (
  {samples, events, deploymentConfig}: GeneratedFlight,
  {serial, name}: Recorder,
  startedAt: number | null,
): Uint8Array =>
  encodeRecording({
    kind: 'altimeter',
    deviceSerial: serial,
    deviceName: name,
    startedAt,
    deploymentConfig,
    events,
    samples: toSampleColumns(samples),
    fixes: [],
  });

/** A tracker takes its start time from GPS. */
export const encodeTrackerRecording = (
  rocket: Rocket,
  {serial, name}: Recorder,
  random: SeededRandom,
  isSimulated: boolean,
): Uint8Array =>
  encodeRecording(
    createTrackerRecording({
      deviceSerial: serial,
      deviceName: name,
      startedAt: rocket.liftoffAtMs,
      isSimulated,
      padAltitudeM: rocket.pad.altitudeM,
      fixes: rocket.trajectory
        .sampleStates(TRACKER_RECORDING_INTERVAL_MS, RECORDING_MARGIN_MS)
        .map(state => ({
          timeMs: state.timeMs,
          ...readGpsInFlight(state, rocket, random),
        }))
        .filter(({fix}) => fix !== 'none'),
    }),
  );
