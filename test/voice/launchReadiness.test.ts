import {DEFAULT_DEPLOYMENT_CONFIG} from '../../src/domain/flightComputer/deploymentConfig';
import {setUpRocket, WARM_UP_MS} from './readinessSetup';

describe('verdict', () => {
  test('is Go when every check has fresh, good data', async () => {
    const {getReadiness} = await setUpRocket();

    expect(getReadiness()).toMatchObject({verdict: 'go', problems: []});
  });

  test.each([
    [
      'Channel 2 is not armed yet',
      ({computer}) => computer.setChannelState(2, {armed: false}),
    ],
    [
      'Channel 1 has no continuity',
      ({computer}) => computer.setChannelState(1, {continuity: false}),
    ],
    [
      'Channel 3 is wired but set to off',
      ({computer}) => computer.setChannelState(3, {continuity: true}),
    ],
    [
      'Channel 1 has already fired',
      ({computer}) => computer.setChannelState(1, {fired: true}),
    ],
    [
      'Not upright: tilt 20 degrees',
      ({computer}) => (computer.sampleOverrides = {tiltDeg: 20}),
    ],
    [
      'Not on the pad: the flight computer reports landed',
      ({computer}) => (computer.sampleOverrides = {phase: 'landed'}),
    ],
    [
      'Booster bay battery 3.6 volts, below 3.7 volts',
      ({computer}) => (computer.batteryV = 3.6),
    ],
    [
      'Booster bay battery 3.69 volts, below 3.7 volts',
      ({computer}) => (computer.batteryV = 3.699),
    ],
    [
      'Nose cone battery 3.6 volts, below 3.7 volts',
      ({tracker}) => (tracker.batteryV = 3.6),
    ],
    [
      'Nose cone has no 3D GPS fix',
      ({tracker}) => (tracker.packetOverrides = {fix: '2d'}),
    ],
    [
      'Nose cone has only 3 satellites',
      ({tracker}) => (tracker.packetOverrides = {satelliteCount: 3}),
    ],
    [
      'Nose cone is repeating an old GPS position',
      ({tracker}) => (tracker.packetOverrides = {fixTimeMs: Date.now()}),
    ],
    [
      'Nose cone is sending a simulated flight',
      ({tracker}) => (tracker.packetOverrides = {isSimulated: true}),
    ],
  ])('is No go: %s', async (expectedProblem, causeProblem) => {
    const rocket = await setUpRocket();

    causeProblem(rocket);
    await rocket.harness.advanceTime(WARM_UP_MS);

    expect(rocket.getReadiness()).toMatchObject({
      verdict: 'noGo',
      problems: [expectedProblem],
    });
  });

  test.each([
    ['armChannels', [], 'Arming is not confirmed on channels 1 and 2'],
    ['disarmChannels', [1, 2], 'Disarm is not confirmed on channels 1 and 2'],
  ])(
    'never says "not armed" while %s is unconfirmed',
    async (method, armedIndexes, expectedProblem) => {
      const {harness, computer, getReadiness} = await setUpRocket({
        armedIndexes,
      });
      computer.armingFault = 'oldState';

      harness.services.flightComputer.arming[method](computer.deviceId, [1, 2]);
      await harness.advanceTime(5000);

      expect(getReadiness().problems[0]).toBe(expectedProblem);
    },
  );

  test('is No go while a Disarm is unconfirmed on a channel that is off', async () => {
    const {harness, computer, getReadiness} = await setUpRocket();
    computer.armingFault = 'oldState';

    harness.services.flightComputer.arming.disarmChannels(
      computer.deviceId,
      [3],
    );
    await harness.advanceTime(5000);

    expect(getReadiness().verdict).toBe('noGo');
  });

  test('is No go when no channel is in use', async () => {
    const channels = [1, 2, 3, 4].map(index => ({index, trigger: 'off'}));
    const {getReadiness} = await setUpRocket({
      deploymentConfig: {...DEFAULT_DEPLOYMENT_CONFIG, channels},
      armedIndexes: [],
    });

    expect(getReadiness()).toMatchObject({
      verdict: 'noGo',
      problems: ['No channel is set to fire'],
    });
  });

  test('is No go before five distinct fix times', async () => {
    const {harness, tracker, getReadiness} = await setUpRocket();
    tracker.packetOverrides = {fix: 'none'};
    await harness.advanceTime(2000);

    tracker.packetOverrides = {};
    await harness.advanceTime(4000);

    expect(getReadiness().problems).toEqual([
      'Nose cone needs a few more seconds of GPS fix',
    ]);
  });

  test('does not count packets sent over Bluetooth toward the radio link', async () => {
    const {harness, station, getReadiness} = await setUpRocket();

    station.packetLossProbability = 1;
    await harness.advanceTime(WARM_UP_MS);

    expect(getReadiness()).toMatchObject({
      verdict: 'noGo',
      problems: [expect.stringContaining('radio link stale')],
    });
  });

  test("only warns about the ground station's battery", async () => {
    const {harness, station, getReadiness} = await setUpRocket();

    station.batteryV = 3.4;
    await harness.advanceTime(3000);

    expect(getReadiness()).toMatchObject({
      verdict: 'go',
      problems: ['Field base battery 3.4 volts, below 3.7 volts'],
    });
  });

  test('is Unconfirmed 3 s after samples stop', async () => {
    const {harness, computer, getReadiness} = await setUpRocket();

    computer.isSendingSamples = false;
    await harness.advanceTime(3100);

    expect(getReadiness().verdict).toBe('unconfirmed');
  });

  test('is Unconfirmed until the type of a battery over 4.5 V is chosen', async () => {
    const {getReadiness} = await setUpRocket({batteryV: 8.2});

    expect(getReadiness().verdict).toBe('unconfirmed');
  });

  test('is spoken first, then what fails, then the other checks in order', async () => {
    const {harness, computer} = await setUpRocket({armedIndexes: [1]});

    harness.services.voice.speakReadiness(computer.deviceId);
    await harness.advanceTime(0);

    expect(harness.phone.speech.spokenTexts.at(-1)).toMatch(
      /^No go\. Channel 2 is not armed yet\. Continuity on channels 1 and 2\. Booster bay battery 4\.05 volts\. .* GPS fix 3D, \d+ satellites\. Nose cone radio link connected\./,
    );
  });

  test('stops being spoken when the arming state changes', async () => {
    const {harness, computer} = await setUpRocket();
    harness.services.voice.speakReadiness(computer.deviceId);

    computer.setChannelState(1, {continuity: false});
    await harness.advanceTime(500);

    expect(harness.phone.speech.isSpeaking).toBe(false);
  });
});

describe('settings that a firmware update changed', () => {
  const changeSettingsByUpdate = async () => {
    const rocket = await setUpRocket();
    const {harness, computer} = rocket;
    computer.identity.firmwareBuild += 1;
    computer.deploymentConfig = {
      ...DEFAULT_DEPLOYMENT_CONFIG,
      abortTiltDeg: 45,
    };
    computer.dropConnection();
    await harness.advanceTime(WARM_UP_MS);
    return rocket;
  };

  test('give No go while they are unreviewed', async () => {
    const {getReadiness} = await changeSettingsByUpdate();

    expect(getReadiness()).toMatchObject({
      verdict: 'noGo',
      problems: [
        'A firmware update changed the settings of Booster bay: review them',
      ],
    });
  });

  test('give Go once they are reviewed', async () => {
    const {harness, computer, getReadiness} = await changeSettingsByUpdate();

    harness.services.flightComputer.deployment.markChangesReviewed(
      computer.deviceId,
    );

    expect(getReadiness().verdict).toBe('go');
  });
});
