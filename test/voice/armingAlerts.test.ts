import {connectFlightComputer} from '../../dev/scenarios/flightComputerSetUp';
import {settingsChanged} from '../../src/core/settings.slice';
import {startListening} from './voiceSetup';

describe('an unconfirmed Disarm', () => {
  const failDisarm = async (harness, armingFault) => {
    const computer = harness.simulation.addFlightComputer({
      armedIndexes: [1, 2],
    });
    await harness.connectDevice(computer);
    await harness.advanceTime(1000);
    computer.armingFault = armingFault;
    harness.services.flightComputer.arming.disarmChannels(
      computer.deviceId,
      [1, 2],
    );
    await harness.advanceTime(5000);
    return computer;
  };

  test.each([
    ['oldState', 'Warning: Booster bay. Still armed.'],
    ['silent', 'Warning: Booster bay. Treat as armed and switch it off.'],
  ])(
    'with fault %s is spoken even with the voice off',
    async (armingFault, expectedText) => {
      const {harness, spokenTexts} = await startListening({voiceOn: false});

      await failDisarm(harness, armingFault);

      expect(spokenTexts.at(-1)).toBe(expectedText);
    },
  );

  test('is repeated', async () => {
    const {harness, findSpoken} = await startListening({voiceOn: false});
    await failDisarm(harness, 'oldState');

    await harness.advanceTime(30_000);

    expect(findSpoken(/Still armed/)).toHaveLength(3);
  });

  test('interrupts a readout', async () => {
    const {harness, spokenTexts} = await startListening();
    await harness.advanceTime(4000);

    await failDisarm(harness, 'oldState');

    expect(spokenTexts).toEqual([
      expect.stringMatching(/^Altitude/),
      expect.stringContaining('Still armed'),
    ]);
  });

  test('is spoken when the link drops', async () => {
    const {harness, spokenTexts} = await startListening({voiceOn: false});
    const computer = await failDisarm(harness, 'oldState');

    computer.setInRange(false);
    await harness.advanceTime(1000);

    expect(spokenTexts.at(-1)).toBe(
      'Warning: Booster bay. Treat as armed and switch it off.',
    );
  });

  test.each([
    ['the sample', ({voice}) => voice.speakSample()],
    ['a requested readout', ({voice}) => voice.speakReadoutIfAirborne()],
    ['the verdict', ({voice}) => voice.speakReadiness('flightComputer-1042')],
    [
      'switching the voice off',
      ({store}) => store.dispatch(settingsChanged({voiceOn: false})),
    ],
  ])('is not interrupted by %s', async (_cause, interrupt) => {
    const {harness, spokenTexts} = await startListening();
    harness.simulation.launchRocket();
    await harness.advanceTime(20_000);
    await failDisarm(harness, 'silent');

    interrupt(harness.services);
    await harness.advanceTime(100);

    expect([harness.phone.speech.isSpeaking, spokenTexts.at(-1)]).toEqual([
      true,
      expect.stringContaining('Treat as armed'),
    ]);
  });

  test("is spoken again ahead of another device's alert", async () => {
    const {harness, spokenTexts} = await startListening({voiceIntervalS: 600});
    const backup = await connectFlightComputer(harness, {
      name: 'Backup',
      serial: 1043,
    });
    await failDisarm(harness, 'oldState');

    backup.armingFault = 'oldState';
    harness.services.flightComputer.arming.armChannels(backup.deviceId, [1]);
    await harness.advanceTime(4000);

    expect(spokenTexts.at(-1)).toBe(
      'Warning: Booster bay. Still armed. Warning: Backup. Arming was not confirmed.',
    );
  });
});
