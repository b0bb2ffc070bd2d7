import sum from 'lodash/sum';
import {formatAltusMetrum} from '../../dev/sampleLogs/formatVendorLogs';
import {generateIdealFlight} from '../../dev/sampleLogs/generateIdealFlight';
import {analyzeFlight} from '../../src/domain/flights/analyzeFlight';
import {mapRows, readLog, readRecording} from './flightSupport';

const TIME_INDEX = 3;
const HEIGHT_INDEX = 7;
const SPEED_INDEX = 8;
const GPS_START_INDEX = 9;
const GPS_ALTITUDE_INDEX = 13;

const {recording: source, truth} = generateIdealFlight({
  sampleRateHz: 10,
  groundTimeS: 15,
});
const log = formatAltusMetrum(source);

/** Replaces one column's cells in the rows from `startS` to `endS`. */
const replaceCells = (
  columnIndex: number,
  [startS, endS]: [number, number],
  value: string,
): string =>
  mapRows(log, cells => {
    const timeS = Number(cells[TIME_INDEX]);
    const isReplaced = timeS >= startS && timeS <= endS;
    return cells.map((cell, index) =>
      isReplaced && index === columnIndex ? value : cell,
    );
  });

const analyzeLog = async (text: string) =>
  analyzeFlight(await readRecording(text));

describe.each(['2147483647.00', '2.15E+09'])(
  'the missing-value marker %s',
  marker => {
    it('is not a speed', async () => {
      const {maxVelMps} = await analyzeLog(
        replaceCells(SPEED_INDEX, [-2, -1], marker),
      );
      expect(maxVelMps).toBeCloseTo(truth.maxVelMps, 0);
    });

    it('is not a height', async () => {
      const {apogeeM} = await analyzeLog(
        replaceCells(HEIGHT_INDEX, [30, 40], marker),
      );
      expect(apogeeM / truth.apogeeM).toBeCloseTo(1, 2);
    });
  },
);

describe('the header of CSV version 5', () => {
  const [header = ''] = log.split('\n');
  const columnNames = header.split(',');
  const rows = mapRows(log, cells => [
    ...cells.slice(0, GPS_START_INDEX),
    ...['3.9', '', '1'],
    ...cells.slice(GPS_START_INDEX),
  ]).slice(header.length);
  const basicNames = [
    ...columnNames.slice(0, GPS_START_INDEX),
    'main_voltageaccel_x,accel_y,accel_z,gyro_x,gyro_y,gyro_z',
  ];

  it.each([
    ['with', ['connected', ...columnNames.slice(GPS_START_INDEX)]],
    ['without', []],
  ])('gives the same flight %s GPS names', async (_, gpsNames) => {
    const oldLog = [...basicNames, ...gpsNames].join(',') + rows;
    expect(await readLog(oldLog)).toEqual(await readLog(log));
  });
});

describe('a telemetry log', () => {
  const addSignalColumn = (text: string) =>
    mapRows(text, cells => [...cells, '-90']).replace('\n', ',rssi\n');

  it('has no landing when its last height repeats in the air', async () => {
    const staleLog = replaceCells(
      HEIGHT_INDEX,
      [truth.landingS - 20, Infinity],
      '100',
    );
    expect((await analyzeLog(addSignalColumn(staleLog))).hasLanded).toBe(false);
  });

  it('has a landing when its heights come to rest', async () => {
    const {durationS} = await analyzeLog(addSignalColumn(log));
    expect(Math.abs(durationS - truth.landingS)).toBeLessThan(1);
  });
});

describe('the fixes after touchdown', () => {
  const readTimeAfterLandingS = async (text: string) =>
    ((await readRecording(text)).fixes.at(-1)?.timeMs ?? NaN) / 1000 -
    truth.landingS;

  it('are kept when they stay on the ground', async () => {
    expect(await readTimeAfterLandingS(log)).toBeGreaterThan(13);
  });

  it('are dropped when they climb', async () => {
    const climbingLog = replaceCells(
      GPS_ALTITUDE_INDEX,
      [truth.landingS + 4, Infinity],
      '1000',
    );
    expect(Math.abs(await readTimeAfterLandingS(climbingLog))).toBeLessThan(1);
  });
});

describe('an edited log', () => {
  it('is refused when it ends with a row of totals', async () => {
    const totalS = sum(source.samples.timeMs) / 1000;
    await expect(
      readLog(`${log}Total,,,${totalS},,,,400000\n`),
    ).rejects.toThrow('not a sample');
  });

  it('is named as an Altus Metrum log when columns were removed', async () => {
    await expect(
      readLog('time,height,accel_x,accel_y,accel_z,gyro_roll\n0,0,9,0,0,0\n'),
    ).rejects.toThrow('Export the flight again from AltosUI');
  });
});
