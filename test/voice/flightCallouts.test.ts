import {SHORT_FLIGHT_OPTIONS} from '../../dev/simulator/flight/FlightOptions';
import {flyRocket, startListening} from './voiceSetup';

const PHASE_CALLOUT_PATTERN = /Liftoff|Climbing again|Apogee|Landed/g;

const getPhaseCallouts = (spokenTexts: string[]) =>
  spokenTexts.join(' ').match(PHASE_CALLOUT_PATTERN) ?? [];

describe('a second flight of the same tracker', () => {
  test('has its own callouts after a landing', async () => {
    const {harness, spokenTexts} = await startListening();
    await flyRocket(harness, SHORT_FLIGHT_OPTIONS);
    spokenTexts.length = 0;

    await flyRocket(harness, SHORT_FLIGHT_OPTIONS);

    expect(getPhaseCallouts(spokenTexts)).toEqual([
      'Liftoff',
      'Apogee',
      'Landed',
    ]);
  });

  test('has its own callouts after Mark as recovered', async () => {
    const {harness, tracker, spokenTexts} = await startListening();
    await flyRocket(harness, SHORT_FLIGHT_OPTIONS);
    await harness.waitForResult(
      harness.services.tracking.markAsRecovered(tracker.serial),
    );
    await harness.advanceTime(5000);
    spokenTexts.length = 0;

    await flyRocket(harness, SHORT_FLIGHT_OPTIONS);

    expect(getPhaseCallouts(spokenTexts)).toEqual([
      'Liftoff',
      'Apogee',
      'Landed',
    ]);
  });

  test('has its own callouts when the first landing was never heard', async () => {
    const {harness, tracker, spokenTexts} = await startListening(
      {},
      {radioLossHeightM: 150},
    );
    await flyRocket(harness);
    tracker.stopPackets();
    await harness.advanceTime(200_000);
    spokenTexts.length = 0;

    harness.simulation.launchRocket();
    await harness.advanceTime(2000);
    tracker.resumePackets();
    await harness.advanceTime(30_000);

    expect(getPhaseCallouts(spokenTexts)).toEqual(['Liftoff', 'Apogee']);
  });
});

test('the highest fix is spoken as a lower bound when the apogee was not heard', async () => {
  const {harness, tracker, spokenTexts} = await startListening();
  tracker.stopPackets();
  harness.simulation.launchRocket();
  await harness.advanceTime(40_000);

  tracker.resumePackets();
  await harness.advanceTime(15_000);

  expect(spokenTexts.join(' ')).toMatch(/Apogee at least \d+ meters\./);
});

describe('a tap', () => {
  test('speaks the readout while the rocket is in the air', async () => {
    const {harness} = await startListening();
    harness.simulation.launchRocket();
    await harness.advanceTime(30_000);

    expect(harness.services.voice.speakReadoutIfAirborne()).toBe(true);
  });

  test('is left to the verdict once the link is lost in the air', async () => {
    const {harness} = await startListening({}, {radioLossHeightM: 150});
    await flyRocket(harness);

    expect(harness.services.voice.speakReadoutIfAirborne()).toBe(false);
  });
});
