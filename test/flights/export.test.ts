import {XMLParser} from 'fast-xml-parser';
import {zipSync} from 'fflate';
import mapKeys from 'lodash/mapKeys';
import mapValues from 'lodash/mapValues';
import pick from 'lodash/pick';
import Papa from 'papaparse';
import type {AppHarness} from '../../dev/harness/AppHarness';
import {
  formatAltusMetrum,
  formatFeatherweightTracker,
} from '../../dev/sampleLogs/formatVendorLogs';
import {storeRecording} from '../../dev/sampleLogs/storeRecording';
import {generateFlight} from '../../dev/simulator/flight/generateFlight';
import {DEFAULT_DEPLOYMENT_CONFIG} from '../../src/domain/flightComputer/deploymentConfig';
import {encodeUtf8} from '../../src/utils/utf8';
import {launchTestApp} from '../support/createTestHarness';
import {
  exportAndDeleteFlight,
  exportFlight,
  generateRecording,
  getOnlyFlight,
  importContents,
  listFlightFiles,
} from './flightSupport';

const source = generateRecording();

const launchWithFlight = async () => {
  const harness = await launchTestApp();
  return {harness, flight: await storeRecording(harness, source)};
};

const loadContent = async (harness: AppHarness) => {
  const flight = getOnlyFlight(harness);
  const {samples, fixes} = await harness.waitForResult(
    harness.services.flights.reader.loadRecording(flight.id),
  );
  return {
    samples,
    fixes,
    ...pick(flight, [
      'kind',
      'eventList',
      'apogeeM',
      'maxVelMps',
      'maxAxialG',
      'durationS',
      'descentRates',
    ]),
  };
};

describe.each<[string, (harness: AppHarness) => Promise<unknown>]>([
  ['a downloaded flight', harness => storeRecording(harness, source)],
  [
    'an altimeter flight with GPS',
    harness => importContents(harness, formatAltusMetrum(source)),
  ],
  [
    'a tracker flight',
    harness => importContents(harness, formatFeatherweightTracker(source)),
  ],
])('export then import of %s', (_, addFlight) => {
  const exportAndDelete = async () => {
    const harness = await launchTestApp();
    await addFlight(harness);
    const flight = getOnlyFlight(harness);
    const content = await loadContent(harness);
    const zip = await exportAndDeleteFlight(harness);
    return {harness, flight, content, zip};
  };

  it('returns the same samples, events and settings from the zip', async () => {
    const {harness, flight, content, zip} = await exportAndDelete();
    await importContents(harness, zip.bytes);
    expect(await loadContent(harness)).toEqual(content);
    expect(getOnlyFlight(harness)).toMatchObject(
      pick(flight, [
        'name',
        'deviceName',
        'startedAt',
        'deploymentConfigSnapshot',
      ]),
    );
  });

  it('returns the same samples and events, and no settings, from the CSV alone', async () => {
    const {harness, content, zip} = await exportAndDelete();
    await importContents(harness, zip.texts['flight.csv'] ?? '');
    expect(await loadContent(harness)).toEqual(content);
    expect(getOnlyFlight(harness).deploymentConfigSnapshot).toBeNull();
  });

  it('makes no duplicate of the flight that is still on the phone', async () => {
    const harness = await launchTestApp();
    await addFlight(harness);
    const {bytes} = await exportFlight(harness, getOnlyFlight(harness).id);
    expect(await importContents(harness, bytes)).toMatchObject([
      {outcome: 'duplicate'},
    ]);
  });
});

describe('export', () => {
  it('writes units in the header names and decimal points in the cells', async () => {
    const {harness, flight} = await launchWithFlight();
    const [header, firstRow] = (
      (await exportFlight(harness, flight.id)).texts['flight.csv'] ?? ''
    ).split('\r\n');
    expect(header).toBe(
      'time_s,altitude_m,vertical_velocity_mps,speed_mps,accel_axial_g,accel_lateral_g,tilt_deg,event',
    );
    expect(firstRow).toBe('-2,0.13,0,0,0.95,0.11,4,');
  });

  it('writes a CSV whose rows all have the columns of the header', async () => {
    const harness = await launchTestApp();
    await importContents(harness, formatAltusMetrum(source));
    const {texts} = await exportFlight(harness, getOnlyFlight(harness).id);
    expect(
      Papa.parse(texts['flight.csv'] ?? '', {
        header: true,
        skipEmptyLines: true,
      }).errors,
    ).toEqual([]);
  });

  it("holds the settings recorded with the flight, not the device's current ones", async () => {
    const harness = await launchTestApp();
    const flownConfig = {...DEFAULT_DEPLOYMENT_CONFIG, abortTiltDeg: 45};
    const computer = harness.simulation.addFlightComputer();
    computer.storeFlight(
      generateFlight({deploymentConfig: flownConfig, sampleRateHz: 5}),
      source.startedAt,
    );
    await harness.connectDevice(computer);
    await harness.waitForResult(
      harness.services.transfers.downloader.downloadAll(),
    );

    const {texts} = await exportFlight(harness, getOnlyFlight(harness).id);
    expect(computer.deploymentConfig.abortTiltDeg).toBe(90);
    expect(JSON.parse(texts['deployment-settings.json'] ?? '')).toEqual(
      flownConfig,
    );
  });

  it('has no GPX and no KML without a track', async () => {
    const {harness, flight} = await launchWithFlight();
    expect(
      Object.keys((await exportFlight(harness, flight.id)).texts).sort(),
    ).toEqual(['deployment-settings.json', 'flight.csv', 'flight.json']);
  });

  it.each([
    ['an altimeter', formatAltusMetrum],
    ['a tracker', formatFeatherweightTracker],
  ])(
    'writes the waypoints of %s flight to GPX and KML',
    async (_, formatLog) => {
      const harness = await launchTestApp();
      await importContents(harness, formatLog(source));
      const {texts} = await exportFlight(harness, getOnlyFlight(harness).id);
      const parser = new XMLParser();
      const waypoints = [
        {name: 'Pad'},
        {name: 'Highest position'},
        {name: 'Landing'},
      ];
      expect(parser.parse(texts['track.gpx'] ?? '').gpx.wpt).toMatchObject(
        waypoints,
      );
      expect(
        parser
          .parse(texts['track.kml'] ?? '')
          .kml.Document.Placemark.slice(0, -1),
      ).toMatchObject(waypoints);
    },
  );

  it.each(['=SUM(A1)', '../x', '<a href="x">&', '..', 'Fusée 100%#?'])(
    'keeps the name %s as text',
    async name => {
      const harness = await launchTestApp();
      await importContents(harness, formatAltusMetrum(source));
      const {id} = getOnlyFlight(harness);
      await harness.waitForResult(
        harness.services.flights.library.renameFlight(id, name),
      );
      const {path, texts} = await exportFlight(harness, id);

      expect(path).toMatch(/^cache\/exports\/[\w-]+\/[\p{L}\d-]+\.zip$/u);
      expect(texts['flight.csv']).not.toContain(name);
      expect(JSON.parse(texts['flight.json'] ?? '')).toMatchObject({name});
      expect(new XMLParser().parse(texts['track.gpx'] ?? '')).toMatchObject({
        gpx: {trk: {name}},
      });
      expect(new XMLParser().parse(texts['track.kml'] ?? '')).toMatchObject({
        kml: {Document: {name}},
      });
    },
  );

  it('sends the zip to the share sheet', async () => {
    const {harness, flight} = await launchWithFlight();
    await harness.waitForResult(
      harness.services.flights.exporter.shareFlight(flight.id),
    );
    expect(harness.phone.sharedFiles).toMatchObject([
      {name: 'Flight-1.zip', mimeType: 'application/zip'},
    ]);
  });

  it('says that the storage is full and leaves no file', async () => {
    const {harness, flight} = await launchWithFlight();
    const paths = listFlightFiles(harness);
    harness.phone.storage.isFull = true;
    await expect(exportFlight(harness, flight.id)).rejects.toThrow(
      'storage is full',
    );
    expect(listFlightFiles(harness)).toEqual(paths);
  });

  it('refuses a recording with one changed byte', async () => {
    const {harness, flight} = await launchWithFlight();
    harness.phone.storage.writeAt(
      flight.samplesFile,
      5000,
      Uint8Array.of(0x5a),
    );
    await expect(exportFlight(harness, flight.id)).rejects.toThrow('damaged');
  });
});

describe('import of an edited zip', () => {
  const importEditedZip = async (
    edit: (texts: Record<string, string>) => Record<string, string>,
  ) => {
    const {harness} = await launchWithFlight();
    const {texts} = await exportAndDeleteFlight(harness);
    return importContents(harness, zipSync(mapValues(edit(texts), encodeUtf8)));
  };

  it('finds the files one directory down', async () => {
    const results = await importEditedZip(texts =>
      mapKeys(texts, (_, name) => `Flight-1/${name}`),
    );
    expect(results).toMatchObject([{outcome: 'imported'}]);
  });

  it.each([
    ['deployment-settings.json', '"thresholdM": 200,', ''],
    ['deployment-settings.json', '"apogee"', '"sunset"'],
    ['flight.json', '"formatVersion": 1', '"formatVersion": 2'],
    ['flight.json', '{', ''],
  ])('names %s when %s is changed', async (fileName, text, replacement) => {
    const results = await importEditedZip(texts => ({
      ...texts,
      [fileName]: texts[fileName]?.replace(text, replacement) ?? '',
    }));
    expect(results).toMatchObject([
      {outcome: 'refused', message: expect.stringContaining(fileName)},
    ]);
  });
});
