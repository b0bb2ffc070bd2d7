import {getPositionFromSite} from '../../dev/simulator/launchSite';
import {flyRocket, startListening} from './voiceSetup';

describe('readout', () => {
  test('gives altitude, speed, distance and bearing', async () => {
    const {harness, spokenTexts} = await startListening(
      {},
      {position: getPositionFromSite(1000, 90)},
    );

    await harness.advanceTime(10_000);

    expect(spokenTexts).toEqual([
      expect.stringMatching(
        /^Altitude .*meters?\. Speed 0 meters per second\. (1 kilometer|99\d meters) away, bearing 90 degrees, east\.$/,
      ),
    ]);
  });

  test('repeats at the set interval', async () => {
    const {harness, spokenTexts} = await startListening({voiceIntervalS: 20});

    await harness.advanceTime(60_000);

    expect(spokenTexts).toHaveLength(3);
  });

  test.each([
    ['metric', 'Descending at 20 meters per second.'],
    ['imperial', 'Descending at 66 feet per second.'],
  ])(
    'spells a vertical descent in %s units',
    async (units, expectedSentence) => {
      const {harness, tracker, spokenTexts} = await startListening({units});

      tracker.packetOverrides = {verticalSpeedMps: -20, horizontalSpeedMps: 0};
      await harness.advanceTime(10_000);

      expect(spokenTexts.join(' ')).toContain(expectedSentence);
    },
  );

  test('is silent with the voice off', async () => {
    const {harness, spokenTexts} = await startListening({voiceOn: false});

    await flyRocket(harness);

    expect(spokenTexts).toEqual([]);
  });

  test('is dropped, not queued, while speech is busy', async () => {
    const {harness, spokenTexts} = await startListening();
    await harness.advanceTime(5000);

    harness.services.voice.speakSample();
    await harness.advanceTime(9000);

    expect(spokenTexts).toEqual([expect.stringContaining('This is a sample')]);
  });

  test('continues with the screen locked', async () => {
    const {harness, findSpoken} = await startListening();

    harness.phone.isForeground.setValue(false);
    await harness.advanceTime(30_000);

    expect(findSpoken(/^Altitude .* away, bearing/)).toHaveLength(3);
  });

  test('gives the age of the last position, and no old value, when the link is stale', async () => {
    const {harness, tracker, spokenTexts} = await startListening();

    tracker.stopPackets();
    await harness.advanceTime(10_000);

    expect(spokenTexts).toEqual([
      expect.stringMatching(/^Link stale\. Last position \d+ seconds ago/),
    ]);
  });

  test('gives the age of the last position when packets have no fix', async () => {
    const {harness, tracker, spokenTexts} = await startListening();

    tracker.packetOverrides = {fix: 'none', lat: 0, lon: 0};
    await harness.advanceTime(10_000);

    expect(spokenTexts).toEqual([
      expect.stringMatching(/^No GPS fix\. Last position \d+ seconds ago/),
    ]);
  });

  test('labels a simulated flight', async () => {
    const {harness, tracker, spokenTexts} = await startListening();

    tracker.packetOverrides = {isSimulated: true};
    await harness.advanceTime(15_000);

    expect(spokenTexts).toEqual([expect.stringMatching(/^Simulated\. /)]);
  });

  test('stays with the followed tracker when another flyer flies', async () => {
    const {harness, findSpoken} = await startListening();
    const unownedTracker = harness.simulation.addOtherFlyerTracker({
      serial: 77,
    });
    await harness.advanceTime(4000);

    await flyRocket(harness, {devices: [unownedTracker]});

    expect(findSpoken(/Liftoff|Apogee|Climbing/)).toEqual([]);
  });
});

describe('callouts', () => {
  test('follow a flight from liftoff to landing', async () => {
    const {harness, findSpoken} = await startListening();

    await flyRocket(harness);

    expect(findSpoken(/^(?!Altitude|On the ground|No GPS fix)/)).toEqual([
      'Liftoff.',
      expect.stringMatching(/^Apogee 1\d{3} meters\.$/),
      expect.stringMatching(/^Descent rate [12]\d meters per second\.$/),
      expect.stringMatching(/^Descent rate \d meters per second\.$/),
      expect.stringMatching(
        /^Landed\. \d+ meters away, bearing \d+ degrees, \w+\.$/,
      ),
    ]);
  });

  test('warn once of a descent without a parachute', async () => {
    const {harness, findSpoken} = await startListening();

    await flyRocket(harness, {hasBackupDeployment: false});

    expect(findSpoken(/Fast descent/)).toHaveLength(1);
  });

  test('offer the predicted landing when the link is lost in the air', async () => {
    const {harness, findSpoken} = await startListening(
      {},
      {radioLossHeightM: 150},
    );

    await flyRocket(harness);

    expect(findSpoken(/^Link lost/)[0]).toMatch(
      /^Link lost in the air\. Last position 3\d seconds ago\. Walk to the predicted landing, \d+ meters away, bearing/,
    );
  });

  test('report a regained link', async () => {
    const {harness, tracker, findSpoken} = await startListening();
    tracker.stopPackets();
    await harness.advanceTime(45_000);

    tracker.resumePackets();
    await harness.advanceTime(3000);

    expect(findSpoken(/Link regained/)).toHaveLength(1);
  });

  test('speak only the current state after a burst of packets', async () => {
    const {harness, spokenTexts} = await startListening(
      {voiceIntervalS: 600},
      {transmitIntervalMs: 200},
    );
    const station = harness.simulation.devices.at(-1);

    harness.simulation.launchRocket();
    station.stallNotifications(60_000);
    await harness.advanceTime(62_000);

    expect(spokenTexts).toEqual([
      expect.stringMatching(/^Link lost/),
      expect.stringMatching(
        /^Link regained\. Apogee at least 1\d{3} meters\.$/,
      ),
    ]);
  });
});
