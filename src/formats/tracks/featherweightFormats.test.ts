import {formatTrackerCsv} from '../../../test/tracking/formatTrackerCsv';
import {PacketSeries} from '../../../test/tracking/PacketSeries';
import {getGpsApogeeM} from '../../domain/tracking/track';
import {encodeUtf8} from '../../utils/utf8';
import {createMemorySource} from '../../../dev/sampleLogs/createMemorySource';
import {readCsvTable} from '../csv/readCsvTable';
import {FEATHERWEIGHT_TRACK_FORMATS} from './featherweightFormats';
import {splitLogIntoFlights} from './splitLogIntoFlights';

const TRACKER_HEADER =
  'UTCTIME,UNIXTIME,ALT,LAT,LON,#SATS,FIX,HORZV,VERTV,RSSI,BATT';
const SHORT_HEADER =
  'TRACKER,DATE,TIME,LAT,LON,ALT,FIX,HORZV,VERTV,HEAD,FLAGS,#TOT,>40,>32,>24,RSSI,BATT';
const LONG_HEADER =
  'TRACKER,DATE,TIME,GS Lat,GS Lon,GS Alt asl,TRACKER Lat,TRACKER Lon,TRACKER Alt asl,FIX,HORZV,VERTV,#TOT,RSSI Down,BATT';

const NO_SPEEDS = {verticalSpeedMps: null, horizontalSpeedMps: null};

const readLogs = (...lines: string[]) =>
  readCsvTable(
    createMemorySource(encodeUtf8(lines.join('\n'))),
    FEATHERWEIGHT_TRACK_FORMATS,
  );

describe('Featherweight formats', () => {
  it('reads an on-board log in SI units, timed by UTCTIME', async () => {
    const [log] = await readLogs(
      TRACKER_HEADER,
      'Sep 12 2026 17:00:01.500 UTC,5,1000,40.5,-119,9,3,10,-100,-70,3.9',
    );
    expect(log.rows).toEqual([
      {
        timeMs: Date.UTC(2026, 8, 12, 17, 0, 1, 500),
        lat: 40.5,
        lon: -119,
        altitudeM: expect.closeTo(304.8),
        fix: '3d',
        satelliteCount: 9,
        horizontalSpeedMps: expect.closeTo(3.048),
        verticalSpeedMps: expect.closeTo(-30.48),
        batteryV: 3.9,
        rssiDbm: -70,
        groundStation: null,
      },
    ]);
  });

  it('splits a short ground station log by tracker and sorts its rows across midnight', async () => {
    const logs = await readLogs(
      SHORT_HEADER,
      'Nose,2026-09-13,00:00:01.0,40.2,-119,10,3,0,0,0,0x03,9,1,1,1,-90,4',
      'Booster,2026-09-12,23:59:58.0,41,-119,10,3,0,0,0,0x03,9,1,1,1,-90,4',
      'Nose,2026-09-12,23:59:59.0,40.1,-119,10,3,0,0,0,0x03,9,1,1,1,-90,4',
    );
    expect(logs).toMatchObject([
      {trackerName: 'Nose', rows: [{lat: 40.1}, {lat: 40.2}]},
      {trackerName: 'Booster', rows: [{lat: 41}]},
    ]);
  });

  it("reads the station's position from a long ground station log, unless it is 0,0", async () => {
    const [log] = await readLogs(
      LONG_HEADER,
      'Nose,2026-09-12,10:00:00,0,0,0,40.5,-119,10,3,0,0,9,-90,4',
      'Nose,2026-09-12,10:00:01,40.4,-119.1,0,40.5,-119,10,3,0,0,9,-90,4',
    );
    expect(log.rows.map(row => row.groundStation)).toEqual([
      null,
      {lat: 40.4, lon: -119.1, altitudeM: 0},
    ]);
  });

  it('reads a row without coordinates as having no fix', async () => {
    const [log] = await readLogs(
      TRACKER_HEADER,
      '2026-09-12 17:00:01,5,NaN,,,9,3,0,0,-70,3.9',
    );
    expect(log.rows[0].fix).toBe('none');
  });

  it('names the line of an impossible latitude', async () => {
    await expect(
      readLogs(
        TRACKER_HEADER,
        '2026-09-12 17:00:01,5,0,405,-119,9,3,0,0,-70,3.9',
      ),
    ).rejects.toThrow('Line 2, column LAT: "405" is outside -90° to 90°.');
  });
});

describe('splitLogIntoFlights', () => {
  const readApogeesM = async (series: PacketSeries, rowChanges = {}) => {
    const [log] = await readLogs(formatTrackerCsv(series.packets));
    const rows = log.rows.map(row => ({...row, ...rowChanges}));
    const flights = await splitLogIntoFlights({...log, rows});
    return flights.map(track => Math.round(getGpsApogeeM(track) ?? 0));
  };

  it('returns each flight of a log', async () => {
    expect(await readApogeesM(new PacketSeries().fly().move(5, 100))).toEqual([
      1000, 500,
    ]);
  });

  it('returns nothing for a log without a liftoff', async () => {
    expect(await readApogeesM(new PacketSeries().move(60, 0, 1))).toEqual([]);
  });

  it('derives missing speeds from the positions', async () => {
    expect(await readApogeesM(new PacketSeries().fly(), NO_SPEEDS)).toEqual([
      1000,
    ]);
  });

  it('rejects an outlier in a log without speeds', async () => {
    const series = new PacketSeries()
      .move(5)
      .move(10, 100)
      .move(3, -10)
      .move(1, -10, 0, {altitudeM: 3000});
    expect(await readApogeesM(series.move(9, -10), NO_SPEEDS)).toEqual([1000]);
  });
});
