import type {DeviceIdentity} from '../../src/domain/devices/device';
import type {CompleteFlight, Flight} from '../../src/domain/flights/flight';
import type {Recording} from '../../src/domain/flights/recording';
import {encodeRecording} from '../../src/formats/recording/recordingCodec';
import {computeCrc32} from '../../src/utils/binary/computeCrc32';
import type {AppHarness} from '../harness/AppHarness';

/** Leaves a download in the state it has after its last chunk, without the time that the link takes. */
export const receiveRecording = async (
  harness: AppHarness,
  recording: Recording,
  flightId = 1,
): Promise<Flight> => {
  const bytes = encodeRecording(recording);
  const device: DeviceIdentity = {
    kind: recording.kind === 'tracker' ? 'tracker' : 'flightComputer',
    generation: 'original',
    serial: recording.deviceSerial ?? 1,
    name: recording.deviceName,
    firmwareBuild: 1,
    isInRecoveryMode: false,
  };
  const flight = await harness.waitForResult(
    harness.services.flights.library.registerDownload(device, {
      flightId,
      startedAt: recording.startedAt,
      byteCount: bytes.length,
      crc32: computeCrc32(bytes),
    }),
  );
  harness.phone.storage.setFile(flight.samplesFile, bytes);
  return flight;
};

export const storeRecording = async (
  harness: AppHarness,
  recording: Recording,
  flightId?: number,
): Promise<CompleteFlight> => {
  const {id} = await receiveRecording(harness, recording, flightId);
  return harness.waitForResult(
    harness.services.flights.library.finalizeDownload(id),
  );
};
