import fc from 'fast-check';
import {
  formatAltusMetrum,
  formatBlueRavenHighRate,
  formatBlueRavenLowRate,
  type MountingAxis,
} from '../../dev/sampleLogs/formatVendorLogs';
import {generateIdealFlight} from '../../dev/sampleLogs/generateIdealFlight';
import {analyzeFlight} from '../../src/domain/flights/analyzeFlight';
import {UserFacingError} from '../../src/utils/errors';
import {
  generateRecording,
  mapRows,
  readLog,
  readRecording,
} from './flightSupport';

const {recording: source, truth} = generateIdealFlight({sampleRateHz: 10});
const lowRateLog = formatBlueRavenLowRate(source);
const altusLog = formatAltusMetrum(source);
const highRateSource = generateRecording({
  sampleRateHz: 500,
  sampleCount: 2500,
});

/** From `repeatIndex` on, the readings start again at `restartIndex` while the clock columns run on. */
const repeatReadings = (
  log: string,
  repeatIndex: number,
  restartIndex: number,
): string => {
  const rows = log
    .trimEnd()
    .split('\n')
    .slice(1)
    .map(row => row.split(','));
  return mapRows(log, (cells, index) =>
    index < repeatIndex
      ? cells
      : [
          ...cells.slice(0, 5),
          ...(rows[restartIndex + index - repeatIndex] ?? []).slice(5),
        ],
  );
};

describe.each([
  ['Blue Raven', lowRateLog],
  ['Altus Metrum', altusLog],
])('%s log', (_, log) => {
  it('gives the figures of the flight in SI units', async () => {
    const summary = await analyzeFlight(await readRecording(log));
    expect(summary.apogeeM / truth.apogeeM).toBeCloseTo(1, 2);
    expect(summary.maxVelMps).toBeCloseTo(truth.maxVelMps, 0);
  });

  it('gives the time of liftoff', async () => {
    expect((await readRecording(log)).startedAt).toBe(source.startedAt);
  });

  it('gives the time at which the main charge fired', async () => {
    const main = (await readRecording(log)).events.find(
      ({name}) => name === 'channel2Fired',
    );
    expect(Math.abs((main?.timeMs ?? 0) - truth.mainS * 1000)).toBeLessThan(
      100,
    );
  });

  it('has no deployment settings', async () => {
    expect((await readRecording(log)).deploymentConfig).toBeNull();
  });

  it.each<[string, (text: string) => string]>([
    [
      'semicolons and decimal commas',
      text => text.replace(/,/g, ';').replace(/\./g, ','),
    ],
    [
      'CRLF and a byte-order mark',
      text => `\ufeff${text.replace(/\n/g, '\r\n')}`,
    ],
    [
      'title and blank rows',
      text => `Club launch\n\n${text.replace(/\n/g, '\n\n')}`,
    ],
    ['upper case', text => text.toUpperCase()],
    ['quoted cells', text => text.replace(/[^,\n]+/g, '"$&"')],
  ])('reads the same when saved with %s', async (__, resave) => {
    expect(await readLog(resave(log))).toEqual(await readLog(log));
  });

  it('is refused when its rows run twice', async () => {
    await expect(readLog(log + log)).rejects.toThrow('corrupt');
  });

  it('is refused when its readings repeat under running times', async () => {
    await expect(readLog(repeatReadings(log, 300, 100))).rejects.toThrow(
      'the same samples repeat',
    );
  });

  it('is read or refused with a message, whatever cell is damaged', async () => {
    const shortLog = log.split('\n').slice(0, 60).join('\n');
    const damage = fc.oneof(
      fc.string(),
      fc.double().map(String),
      fc.integer().map(String),
    );
    await fc.assert(
      fc.asyncProperty(
        fc.nat(58),
        fc.nat(22),
        damage,
        async (rowIndex, columnIndex, text) => {
          const damaged = mapRows(shortLog, (cells, index) =>
            cells.map((cell, cellIndex) =>
              index === rowIndex && cellIndex === columnIndex ? text : cell,
            ),
          );
          await readLog(damaged).catch((error: unknown) =>
            expect(error).toBeInstanceOf(UserFacingError),
          );
        },
      ),
      {seed: 1, numRuns: 60},
    );
  });
});

describe('Blue Raven low-rate log', () => {
  it('has no start time once a spreadsheet has dropped the hours', async () => {
    const {startedAt} = await readRecording(
      lowRateLog.replace(/,\d\d:(\d\d:\d\d\.\d)\d\d/g, ',$1'),
    );
    expect(startedAt).toBeNull();
  });

  it('is accepted when a noiseless sensor repeats one value at rest', async () => {
    const {samples} = await readRecording(
      formatBlueRavenLowRate(
        generateRecording({altitudeNoiseM: 0, groundTimeS: 30}),
      ),
    );
    expect(samples.altitudeM.at(-1)).toBe(0);
  });

  it('is refused when it ends with a row of totals', async () => {
    await expect(
      readLog(`${lowRateLog}Total,,,,23000,9,9,9,9,800000\n`),
    ).rejects.toThrow('not a sample');
  });

  it('is refused when the rocket never leaves the pad', async () => {
    await expect(
      readLog(formatBlueRavenLowRate(generateRecording({sampleCount: 15}))),
    ).rejects.toThrow('no flight');
  });
});

describe('Blue Raven high-rate log', () => {
  it.each<MountingAxis>(['+X', '-X', '+Y', '-Y', '+Z', '-Z'])(
    'finds the long axis at %s',
    async noseAxis => {
      const {highRateLog} = await readLog(
        formatBlueRavenHighRate(highRateSource, noseAxis),
      );
      const boostIndex = 1500;
      expect(highRateLog?.samples.accelAxialG[boostIndex]).toBeCloseTo(
        truth.maxAxialG,
        0,
      );
      expect(highRateLog?.samples.accelLateralG[boostIndex]).toBeLessThan(0.3);
    },
  );

  it('drops a section that an interrupted download wrote twice', async () => {
    const log = formatBlueRavenHighRate(highRateSource);
    const repaired = (await readLog(repeatReadings(log, 300, 0))).highRateLog
      ?.samples.accelAxialG;
    expect(repaired).toEqual(
      (await readLog(log)).highRateLog?.samples.accelAxialG.slice(0, 2200),
    );
  });
});

describe('Altus Metrum log', () => {
  it('adds gravity to the acceleration', async () => {
    expect((await readRecording(altusLog)).samples.accelAxialG[0]).toBeCloseTo(
      1,
      0,
    );
  });

  it('keeps one fix per second, with the GPS altitude', async () => {
    const {fixes} = await readRecording(altusLog);
    expect(fixes.slice(0, 2).map(({timeMs}) => timeMs)).toEqual([-2000, -1000]);
    expect(fixes[0]?.altitudeM).toBeCloseTo(630, -1);
  });

  it('finds the GPS altitude when the columns are in reverse order', async () => {
    const reversedLog = altusLog
      .replace('#', '')
      .replace(/.+/g, line => line.split(',').reverse().join(','));
    expect((await readRecording(reversedLog)).fixes).toEqual(
      (await readRecording(altusLog)).fixes,
    );
  });

  it('has no track and no start time without GPS columns', async () => {
    expect(
      await readRecording(formatAltusMetrum(source, {hasGps: false})),
    ).toMatchObject({fixes: [], startedAt: null});
  });

  it('reads the speed of an old file from accel_speed', async () => {
    const {maxVelMps} = await analyzeFlight(
      await readRecording(altusLog.replace(',speed', ',accel_speed')),
    );
    expect(maxVelMps).toBe(truth.maxVelMps);
  });

  it('integrates the acceleration where the speed is NaN', async () => {
    const log = mapRows(
      formatAltusMetrum(
        generateRecording({sampleRateHz: 100, sampleCount: 2000}),
      ),
      cells => cells.map((cell, index) => (index === 8 ? 'NaN' : cell)),
    );
    const {maxVelMps} = await analyzeFlight(await readRecording(log));
    expect(maxVelMps / truth.maxVelMps).toBeCloseTo(1, 1);
  });

  it('counts from liftoff when the log counts from power-on', async () => {
    const shifted = await readRecording(
      formatAltusMetrum(source, {timeOffsetS: 600}),
    );
    expect(shifted).toEqual(await readRecording(altusLog));
  });
});
