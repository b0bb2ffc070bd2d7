import {
  generateIdealFlight,
  type IdealFlightOptions,
} from '../../dev/sampleLogs/generateIdealFlight';
import {analyzeFlight} from '../../src/domain/flights/analyzeFlight';
import {getDeploymentReport} from '../../src/domain/flights/deploymentReport';
import type {Recording} from '../../src/domain/flights/recording';
import {type Quantity, sliceSamples} from '../../src/domain/flights/samples';

const addError = (
  recording: Recording,
  quantity: Quantity,
  startS: number,
  durationS: number,
  error: number,
) => {
  const {samples} = recording;
  samples.timeMs.forEach((timeMs, index) => {
    if (timeMs >= startS * 1000 && timeMs < (startS + durationS) * 1000) {
      samples[quantity][index] = (samples[quantity][index] ?? 0) + error;
    }
  });
};

const cutAt = (recording: Recording, endS: number): Recording => ({
  ...recording,
  events: recording.events.filter(({timeMs}) => timeMs < endS * 1000),
  samples: sliceSamples(
    recording.samples,
    0,
    recording.samples.timeMs.findIndex(timeMs => timeMs > endS * 1000),
  ),
});

const expectWithin = (
  actual: number | null | undefined,
  expected: number,
  tolerance: number,
) =>
  expect(Math.abs((actual ?? NaN) - expected)).toBeLessThanOrEqual(tolerance);

const FLIGHTS: [string, IdealFlightOptions][] = [
  [
    'a 100 m flight',
    {
      boostMps2: 80,
      burnTimeS: 0.5,
      drogueDescentMps: 5,
      mainHeightM: 30,
      mainDescentMps: 4,
    },
  ],
  ['an 850 m flight at 500 Hz', {sampleRateHz: 500}],
  ['an 850 m flight at 5 Hz', {sampleRateHz: 5}],
  [
    'a 30 km flight with a noisy barometer',
    {boostMps2: 150, burnTimeS: 5, altitudeNoiseM: 2},
  ],
  [
    'a flight with an hour on the ground',
    {groundTimeS: 3600, sampleRateHz: 10},
  ],
];

describe.each(FLIGHTS)('analyzeFlight of %s', (_, options) => {
  const {recording, truth} = generateIdealFlight(options);

  it('finds the apogee and its time', async () => {
    const {apogeeM, apogeeTimeMs} = await analyzeFlight(recording);
    expectWithin(apogeeM, truth.apogeeM, 2);
    expectWithin(apogeeTimeMs / 1000, truth.apogeeS, 0.5);
  });

  it('measures the duration up to touchdown', async () => {
    expectWithin(
      (await analyzeFlight(recording)).durationS,
      truth.landingS,
      1.5,
    );
  });
});

describe('analyzeFlight', () => {
  it.each([
    ['+200 m for 0.2 s at apogee', 0, 0.2, 200],
    ['+200 m for 1 s around apogee', -0.5, 1, 200],
    ['+800 m for 1.5 s after apogee', 1, 1.5, 800],
    ['-200 m for 1 s after apogee', 0.2, 1, -200],
    ['-300 m for 2 s during the climb', -11, 2, -300],
    ['+900 m for 1.5 s during the climb', -11, 1.5, 900],
  ])(
    'keeps the apogee after a pressure error of %s',
    async (_, offsetS, durationS, errorM) => {
      const {recording, truth} = generateIdealFlight();
      addError(
        recording,
        'altitudeM',
        truth.apogeeS + offsetS,
        durationS,
        errorM,
      );
      const {apogeeM, apogeeTimeMs} = await analyzeFlight(recording);
      expectWithin(apogeeM, truth.apogeeM, 0.005 * truth.apogeeM);
      expectWithin(apogeeTimeMs / 1000, truth.apogeeS, 1.5);
    },
  );

  it('ignores velocities after apogee for the top speed', async () => {
    const {recording, truth} = generateIdealFlight();
    addError(recording, 'speedMps', truth.apogeeS + 5, 10, 900);
    expect((await analyzeFlight(recording)).maxVelMps).toBe(truth.maxVelMps);
  });

  it('ignores a deployment shock for the top acceleration', async () => {
    const {recording, truth} = generateIdealFlight();
    addError(recording, 'accelAxialG', truth.apogeeS - 0.3, 0.1, 80);
    expectWithin(
      (await analyzeFlight(recording)).maxAxialG,
      truth.maxAxialG,
      0.1,
    );
  });

  it.each([-0.2, 0])(
    'ignores an ignition shock at %f s for the top acceleration',
    async startS => {
      const {recording, truth} = generateIdealFlight({sampleRateHz: 100});
      addError(recording, 'accelAxialG', startS, 0.03, 30);
      expectWithin(
        (await analyzeFlight(recording)).maxAxialG,
        truth.maxAxialG,
        0.1,
      );
    },
  );

  it('estimates the top speed of an altitude-only recording', async () => {
    const {recording, truth} = generateIdealFlight();
    recording.samples.speedMps.fill(NaN);
    recording.samples.verticalSpeedMps.fill(NaN);
    expectWithin(
      (await analyzeFlight(recording)).maxVelMps,
      truth.maxVelMps,
      6,
    );
  });

  it('has no top acceleration without an accelerometer', async () => {
    const {recording} = generateIdealFlight();
    recording.samples.accelAxialG.fill(NaN);
    const {maxAxialG, quantities} = await analyzeFlight(recording);
    expect(maxAxialG).toBeNull();
    expect(quantities).not.toContain('accelAxialG');
  });

  it('lists the events in time order', async () => {
    const {eventList} = await analyzeFlight(generateIdealFlight().recording);
    expect(
      eventList.map(({name}) => name).filter(name => name !== 'channel1Fired'),
    ).toEqual(['liftoff', 'burnout', 'apogee', 'channel2Fired', 'landing']);
  });

  it('reports no landing for a log that ends during the descent', async () => {
    const {recording, truth} = generateIdealFlight();
    const endS = Math.floor(truth.landingS - 3);
    expect(await analyzeFlight(cutAt(recording, endS))).toMatchObject({
      hasLanded: false,
      durationS: endS,
    });
  });

  it('reports no apogee event for a log that ends during the ascent', async () => {
    const {eventList} = await analyzeFlight(
      cutAt(generateIdealFlight().recording, 8),
    );
    expect(eventList.map(({name}) => name)).toEqual(['liftoff', 'burnout']);
  });

  it('analyzes a single sample', async () => {
    const {recording} = generateIdealFlight({
      sampleCount: 1,
      altitudeNoiseM: 0,
    });
    expect(await analyzeFlight(recording)).toMatchObject({
      apogeeM: 0,
      maxVelMps: 0,
      durationS: 0,
    });
  });

  it('refuses a recording without altitude', async () => {
    const {recording} = generateIdealFlight({sampleCount: 0});
    await expect(analyzeFlight(recording)).rejects.toThrow('no altitude');
  });
});

describe('deployment report', () => {
  const createReport = async (recording: Recording) =>
    getDeploymentReport({
      ...(await analyzeFlight(recording)),
      deploymentConfigSnapshot: recording.deploymentConfig,
    });

  it('gives the setting, height and descent rates of a charge', async () => {
    const [, main] = await createReport(generateIdealFlight().recording);
    expect(main?.setting).toMatchObject({
      trigger: 'descentAltitude',
      thresholdM: 200,
    });
    expectWithin(main?.firing?.heightM, 150, 2);
    expectWithin(main?.firing?.descentRateBeforeMps, 25, 1);
    expectWithin(main?.firing?.descentRateAfterMps, 6, 0.5);
  });

  it('lists a channel that was set and never fired, and no channel that was off', async () => {
    const report = await createReport(
      cutAt(generateIdealFlight().recording, 25),
    );
    expect(
      report.map(({channelIndex, firing}) => [channelIndex, firing !== null]),
    ).toEqual([
      [1, true],
      [2, false],
    ]);
  });

  it('has no rate after a charge that fires as the log ends', async () => {
    const {recording, truth} = generateIdealFlight();
    const [, main] = await createReport(cutAt(recording, truth.mainS + 0.5));
    expect(main?.firing?.descentRateAfterMps).toBeNull();
  });

  it('reports no setting for a flight without any', async () => {
    const report = await createReport({
      ...generateIdealFlight().recording,
      deploymentConfig: null,
    });
    expect(report.map(({setting}) => setting)).toEqual([null, null]);
  });
});
