import {zipSync} from 'fflate';
import {
  formatAltusMetrum,
  formatBlueRavenHighRate,
  formatBlueRavenLowRate,
  formatFeatherweightTracker,
} from '../../dev/sampleLogs/formatVendorLogs';
import {
  selectImportProgress,
  selectImportResults,
} from '../../src/core/flights/flights.selectors';
import {importProgressed} from '../../src/core/flights/imports.slice';
import {MAX_SAMPLE_COUNT} from '../../src/domain/flights/samples';
import {CsvRow} from '../../src/formats/csv/CsvRow';
import {MAX_IMPORT_BYTE_COUNT} from '../../src/formats/import/importLimits';
import {SampleCollector} from '../../src/formats/import/SampleCollector';
import {encodeUtf8} from '../../src/utils/utf8';
import {launchTestApp} from '../support/createTestHarness';
import {
  generateRecording,
  getCompleteFlights,
  getOnlyFlight,
  importContents,
  listFlightFiles,
} from './flightSupport';

const source = generateRecording();
const highRateSource = generateRecording({
  sampleRateHz: 500,
  sampleCount: 2500,
});
const lowRateLog = formatBlueRavenLowRate(source);
const highRateLog = formatBlueRavenHighRate(highRateSource, '-Y');

const refusedWith = (text: string) => ({
  outcome: 'refused',
  message: expect.stringContaining(text),
});

describe('import', () => {
  it.each([
    [
      'a Blue Raven log',
      lowRateLog,
      {kind: 'altimeter', hasTrack: false, maxAxialG: null},
    ],
    [
      'an Altus Metrum log',
      formatAltusMetrum(source),
      {kind: 'altimeter', hasTrack: true},
    ],
    [
      'a Featherweight tracker log',
      formatFeatherweightTracker(source),
      {kind: 'tracker', hasTrack: true},
    ],
  ])('stores %s once, without settings', async (_, log, expected) => {
    const harness = await launchTestApp();
    const results = [
      ...(await importContents(harness, log)),
      ...(await importContents(harness, log)),
    ];

    expect(results.map(({outcome}) => outcome)).toEqual([
      'imported',
      'duplicate',
    ]);
    expect(getOnlyFlight(harness)).toMatchObject({
      ...expected,
      name: 'file 1',
      apogeeM: expect.closeTo(854, -1),
      deploymentConfigSnapshot: null,
    });
    expect(listFlightFiles(harness)).toHaveLength(2);
  });

  it('recognizes a log whose local times have shifted with the time zone', async () => {
    const harness = await launchTestApp();
    await importContents(harness, lowRateLog);
    const shiftedLog = formatBlueRavenLowRate({
      ...source,
      startedAt: (source.startedAt ?? 0) + 3_600_000,
    });
    expect(await importContents(harness, shiftedLog)).toMatchObject([
      {outcome: 'duplicate'},
    ]);
  });

  it('merges a high-rate log that is picked before its low-rate log', async () => {
    const harness = await launchTestApp();
    const results = await importContents(harness, highRateLog, lowRateLog);

    const {id, maxAxialG} = getOnlyFlight(harness);
    expect(maxAxialG).toBeCloseTo(7.1, 0);
    expect(results).toMatchObject([{flightIds: [id]}, {flightIds: [id]}]);
  });

  it('pairs the logs of two altimeters in one rocket by their counters', async () => {
    const harness = await launchTestApp();
    const backupLog = formatBlueRavenLowRate(generateRecording({seed: 2}), 77);
    await importContents(
      harness,
      lowRateLog,
      backupLog,
      formatBlueRavenHighRate(highRateSource, '+X', 77),
    );

    expect(
      getCompleteFlights(harness).map(({name, maxAxialG}) => [
        name,
        maxAxialG !== null,
      ]),
    ).toEqual([
      ['file 1', false],
      ['file 2', true],
    ]);
  });

  it('refuses the high-rate log of another flight, and imports the rest', async () => {
    const harness = await launchTestApp();
    const otherLog = formatBlueRavenHighRate({
      ...highRateSource,
      startedAt: Date.UTC(2026, 0),
    });
    expect(await importContents(harness, lowRateLog, otherLog)).toMatchObject([
      {outcome: 'imported'},
      refusedWith('low-rate log of the same flight'),
    ]);
  });

  it('adds a high-rate log to the flight that was imported without it', async () => {
    const harness = await launchTestApp();
    await importContents(harness, lowRateLog);
    const {id} = getOnlyFlight(harness);
    await harness.waitForResult(
      harness.services.flights.library.renameFlight(id, 'Level 2'),
    );
    await importContents(harness, lowRateLog, highRateLog);

    expect(getOnlyFlight(harness)).toMatchObject({
      id,
      name: 'Level 2',
      maxAxialG: expect.any(Number),
    });
    expect(listFlightFiles(harness)).toHaveLength(2);
  });

  it('keeps the accelerations when the low-rate log is imported again alone', async () => {
    const harness = await launchTestApp();
    await importContents(harness, lowRateLog, highRateLog);
    await importContents(harness, lowRateLog);
    expect(getOnlyFlight(harness).maxAxialG).not.toBeNull();
  });

  it('repairs a flight whose file is missing', async () => {
    const harness = await launchTestApp();
    await importContents(harness, lowRateLog);
    const {id, samplesFile} = getOnlyFlight(harness);
    harness.phone.storage.deletePath(samplesFile);
    await importContents(harness, lowRateLog);

    await expect(
      harness.waitForResult(harness.services.flights.reader.loadOverview(id)),
    ).resolves.toMatchObject({startMs: -2000});
  });

  it.each([
    ['an unknown table', 'name,price\nglue,4\n', 'not a flight log'],
    ['an empty file', '', 'empty'],
    ['a header without rows', `${lowRateLog.split('\n')[0]}\n`, 'no rows'],
    [
      'a summary',
      'Rocket Name,Test\nMax Altitude,100 feet\nPad altitude ASL,9 feet\n',
      'summary',
    ],
    ['a high-rate log alone', highRateLog, 'high-rate log'],
    [
      'a tracker log without a liftoff',
      formatFeatherweightTracker(generateRecording({sampleCount: 15})),
      'no flight',
    ],
    [
      'a zip of other files',
      zipSync({'notes.txt': encodeUtf8('x')}),
      'not a Downrange export',
    ],
    [
      'a cut-off zip',
      zipSync({'flight.csv': encodeUtf8(lowRateLog)}).slice(0, 99),
      'zip is damaged',
    ],
  ])(
    'refuses %s with its cause and leaves no file',
    async (_, content, cause) => {
      const harness = await launchTestApp();
      expect(await importContents(harness, content)).toMatchObject([
        refusedWith(cause),
      ]);
      expect(listFlightFiles(harness)).toEqual([]);
    },
  );

  it('refuses a file over 200 MB without copying it', async () => {
    const harness = await launchTestApp();
    const copyTo = jest.fn();
    const results = await harness.waitForResult(
      harness.services.flights.importer.importFiles([
        {name: 'big.csv', byteCount: MAX_IMPORT_BYTE_COUNT + 1, copyTo},
      ]),
    );
    expect(results).toMatchObject([refusedWith('200 MB')]);
    expect(copyTo).not.toHaveBeenCalled();
  });

  it('stops reading at the row after 2 million samples', () => {
    const collector = new SampleCollector({name: 'time', index: 0});
    const row = new CsvRow('.');
    row.cells = ['1'];
    collector.addSample(row);
    collector.columns.timeMs = new Int32Array(MAX_SAMPLE_COUNT);
    collector.sampleCount = MAX_SAMPLE_COUNT - 1;
    collector.addSample(row);
    expect(() => collector.addSample(row)).toThrow('over 2 million samples');
  });

  it('says that the storage is full and leaves no file', async () => {
    const harness = await launchTestApp();
    harness.phone.storage.isFull = true;
    expect(await importContents(harness, lowRateLog)).toMatchObject([
      refusedWith('storage is full'),
    ]);
    expect(listFlightFiles(harness)).toEqual([]);
  });

  it('publishes rising progress, then the results', async () => {
    const harness = await launchTestApp();
    const ratios: number[] = [];
    harness.services.startListening({
      actionCreator: importProgressed,
      effect: ({payload}) => void ratios.push(payload.completedRatio),
    });
    const results = await importContents(harness, lowRateLog, highRateLog);

    expect(ratios.length).toBeGreaterThan(4);
    expect(ratios).toEqual([...ratios].sort((first, second) => first - second));
    expect(selectImportProgress(harness.getState())).toBeNull();
    expect(selectImportResults(harness.getState())).toEqual(results);
  });

  it('has no results when the picker is cancelled', async () => {
    expect(await importContents(await launchTestApp())).toEqual([]);
  });
});
