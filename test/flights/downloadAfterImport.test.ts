import type {AppHarness} from '../../dev/harness/AppHarness';
import {generateFlight} from '../../dev/simulator/flight/generateFlight';
import {OVERVIEW_EXTENSION} from '../../src/services/flights/FlightFiles';
import {launchTestApp} from '../support/createTestHarness';
import {
  exportAndDeleteFlight,
  getOnlyFlight,
  importContents,
  listFlightFiles,
} from './flightSupport';

const downloadAll = (harness: AppHarness) =>
  harness.waitForResult(harness.services.transfers.downloader.downloadAll());

describe.each(['zip', 'CSV'])('a download after the import of its %s', form => {
  const importThenDownload = async () => {
    const harness = await launchTestApp();
    const computer = harness.simulation.addFlightComputer();
    computer.storeFlight(
      generateFlight({sampleRateHz: 5}),
      Date.UTC(2026, 8, 12),
    );
    await harness.connectDevice(computer);
    await downloadAll(harness);
    const {bytes, texts} = await exportAndDeleteFlight(harness);
    await importContents(
      harness,
      form === 'zip' ? bytes : (texts['flight.csv'] ?? ''),
    );
    await harness.waitForResult(
      harness.services.flights.library.renameFlight(
        getOnlyFlight(harness).id,
        'Level 2',
      ),
    );
    await downloadAll(harness);
    return {harness, computer};
  };

  it('leaves one flight, under the name that the user gave it', async () => {
    const {harness} = await importThenDownload();
    expect(getOnlyFlight(harness)).toMatchObject({
      name: 'Level 2',
      source: {type: 'download'},
    });
  });

  it('deletes the imported files', async () => {
    const {harness} = await importThenDownload();
    const {samplesFile} = getOnlyFlight(harness);
    expect(
      listFlightFiles(harness).filter(path => path.startsWith('documents/')),
    ).toEqual([samplesFile, samplesFile + OVERVIEW_EXTENSION]);
  });

  it('is not repeated by the next Download all', async () => {
    const {harness, computer} = await importThenDownload();
    const messageCount = computer.receivedMessages.length;
    await downloadAll(harness);
    expect(
      computer.receivedMessages
        .slice(messageCount)
        .filter(({type}) => type !== 'listFlights'),
    ).toEqual([]);
  });
});
