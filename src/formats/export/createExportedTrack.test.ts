import {PacketSeries} from '../../../test/tracking/PacketSeries';
import {analyzeFlight} from '../../domain/flights/analyzeFlight';
import {createRecordingFromTrack} from '../../domain/flights/createRecordingFromTrack';
import {formatGpx} from '../tracks/trackExport';
import {createExportedTrack} from './createExportedTrack';

describe('createExportedTrack', () => {
  it.each([
    ['a whole flight', new PacketSeries().fly()],
    [
      'a pad that was heard long before liftoff',
      new PacketSeries()
        .move(5)
        .skip(600)
        .move(10, 100)
        .move(100, -10, 5)
        .move(10),
    ],
    [
      'a tracker that was first heard in the air',
      new PacketSeries().skip(10, 100).move(100, -10, 5).move(10),
    ],
    [
      'a track that ends in the air',
      new PacketSeries().move(5).move(10, 100).move(20, -10, 5),
    ],
  ])('gives the same GPX as the live track for %s', async (_name, series) => {
    const track = series.buildTrack();
    const recording = createRecordingFromTrack(track, {
      deviceSerial: null,
      deviceName: '',
    });
    if (recording === null) {
      throw new Error('The track has no liftoff');
    }
    const flight = {...recording, ...(await analyzeFlight(recording))};
    expect(formatGpx('', createExportedTrack(flight, recording.fixes))).toBe(
      formatGpx('', {...track, prediction: null}),
    );
  });
});
