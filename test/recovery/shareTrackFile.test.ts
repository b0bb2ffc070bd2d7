import {XMLParser} from 'fast-xml-parser';
import {setUpDescent} from '../../dev/scenarios/recoverySetUp';
import {SHORT_FLIGHT_OPTIONS} from '../../dev/simulator/flight/FlightOptions';
import {selectFollowedTracker} from '../../src/core/tracking/tracking.selectors';
import {decodeUtf8} from '../../src/utils/utf8';
import {launchTestApp} from '../support/createTestHarness';

const NAME = '../<b>Nose & cone';

const setUpLiveFlight = async () => {
  const harness = await launchTestApp();
  const {tracker} = await setUpDescent(
    harness,
    150,
    {name: NAME},
    SHORT_FLIGHT_OPTIONS,
  );
  const trackId = selectFollowedTracker(harness.getState())?.trackId ?? '';
  const shareTrack = (fileFormat: 'gpx' | 'kml') =>
    harness.waitForResult(
      harness.services.recovery.shareTrackFile({
        trackerSerial: tracker.serial,
        trackId,
        fileFormat,
      }),
    );
  return {phone: harness.phone, shareTrack};
};

describe('shareTrackFile', () => {
  it('shares the GPX track of a flight that is still live', async () => {
    const {phone, shareTrack} = await setUpLiveFlight();
    await shareTrack('gpx');
    const {trk} = new XMLParser().parse(
      decodeUtf8(phone.sharedFiles[0].bytes),
    ).gpx;
    expect(trk.name).toBe(NAME);
    expect(trk.trkseg.trkpt.length).toBeGreaterThan(10);
  });

  it('keeps the tracker’s name out of the path', async () => {
    const {phone, shareTrack} = await setUpLiveFlight();
    await shareTrack('kml');
    expect(phone.sharedFiles[0].name).toMatch(/^tracker-2210-[\d-]+\.kml$/);
  });

  it('explains a full storage', async () => {
    const {phone, shareTrack} = await setUpLiveFlight();
    phone.storage.isFull = true;
    await expect(shareTrack('gpx')).rejects.toThrow('out of storage');
  });
});
