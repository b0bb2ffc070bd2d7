import compact from 'lodash/compact';
import minBy from 'lodash/minBy';
import {createAltitudeProfile} from '../../domain/flights/altitudeProfile';
import {findApogee} from '../../domain/flights/findApogee';
import {findLandingTimeMs} from '../../domain/flights/findLandingTime';
import type {RecordedFix} from '../../domain/flights/recording';
import type {SampleColumns} from '../../domain/flights/samples';
import type {CsvColumn, CsvHeader} from '../csv/CsvHeader';
import type {CsvRow} from '../csv/CsvRow';
import {isStorablePosition} from '../recording/recordingCodec';
import type {TrackerLogRow} from '../tracks/trackerLog';
import {readAltusNumber} from './altusColumns';

const MIN_SATELLITE_COUNT = 4;
const MIN_YEAR = 2000;
const MAX_YEAR = 2150;
/** More than the noise of GPS altitude on the ground. */
const MAX_GROUND_CLIMB_M = 50;
const DATE_COLUMNS = ['year', 'month', 'day', 'hour', 'minute', 'second'];

/** The barometer's column has the same name, and data tools rename the second one. */
const findGpsAltitudeColumn = (header: CsvHeader): CsvColumn | null => {
  const longitudeIndex = header.findColumn('longitude')?.index ?? 0;
  const columns = compact([
    header.findColumn('altitude.1'),
    header.findColumn('altitude', 1),
    header.findColumn('altitude'),
  ]);
  return minBy(columns, ({index}) => Math.abs(index - longitudeIndex)) ?? null;
};

/** Reads the GPS columns of an Altus Metrum log, where each fix repeats on every row until the next. */
export class AltusGpsReader {
  readonly rows: TrackerLogRow[] = [];
  readonly fixes: RecordedFix[] = [];

  private readonly secondColumn: CsvColumn | null;
  private readonly dateColumns: (CsvColumn | null)[];
  private readonly valueColumns: (CsvColumn | null)[];
  private previousSecond: number | null = null;

  constructor(header: CsvHeader) {
    this.secondColumn = header.findColumn('second');
    this.dateColumns = DATE_COLUMNS.map(name => header.findColumn(name));
    this.valueColumns = [
      ...['locked', 'nsat', 'latitude', 'longitude'].map(name =>
        header.findColumn(name),
      ),
      findGpsAltitudeColumn(header),
    ];
  }

  /** Unix time at which the log's own time is 0; null without a fix. */
  get timeOrigin(): number | null {
    // The first fix is older than its row, so a later one is more exact.
    const index = Math.min(1, this.fixes.length - 1);
    const row = this.rows[index];
    const fix = this.fixes[index];
    return row && fix ? row.timeMs - fix.timeMs : null;
  }

  readRow(row: CsvRow, timeMs: number): void {
    const second = row.readOptionalNumber(this.secondColumn);
    if (second === null || second === this.previousSecond) {
      return;
    }
    this.previousSecond = second;
    const readNumber = (column: CsvColumn | null) =>
      readAltusNumber(row, column);
    const [year = NaN, month = NaN, ...dayAndTime] =
      this.dateColumns.map(readNumber);
    const [locked, satelliteCount = 0, lat = NaN, lon = NaN, altitudeM = NaN] =
      this.valueColumns.map(readNumber);
    const fixTimeMs = Date.UTC(year, month - 1, ...dayAndTime);
    const position = {lat, lon, altitudeM};
    const isGoodFix =
      locked !== 0 &&
      satelliteCount >= MIN_SATELLITE_COUNT &&
      (lat !== 0 || lon !== 0) &&
      isStorablePosition(position) &&
      fixTimeMs > (this.rows.at(-1)?.timeMs ?? Date.UTC(MIN_YEAR, 0)) &&
      fixTimeMs < Date.UTC(MAX_YEAR, 0);
    if (isGoodFix) {
      this.fixes.push({...position, timeMs});
      this.rows.push({
        ...position,
        timeMs: fixTimeMs,
        fix: '3d',
        satelliteCount,
        verticalSpeedMps: null,
        horizontalSpeedMps: null,
        batteryV: null,
        rssiDbm: null,
        groundStation: null,
      });
    }
  }

  /** Ends the track at the barometer's touchdown when the fixes after it climb, as their positions are then wrong too. */
  dropTouchdownError(samples: SampleColumns): void {
    if (this.fixes.length === 0) {
      return;
    }
    const profile = createAltitudeProfile({kind: 'altimeter', samples});
    const landingTimeMs =
      findLandingTimeMs(profile, findApogee(profile, 'altimeter')) ?? Infinity;
    const [touchdownFix, ...laterFixes] = this.fixes.filter(
      ({timeMs}) => timeMs >= landingTimeMs,
    );
    const maxAltitudeM = (touchdownFix?.altitudeM ?? 0) + MAX_GROUND_CLIMB_M;
    if (laterFixes.some(({altitudeM}) => altitudeM > maxAltitudeM)) {
      this.fixes.splice(-laterFixes.length);
      this.rows.splice(-laterFixes.length);
    }
  }
}
