import {
  receiveRecording,
  storeRecording,
} from '../../dev/sampleLogs/storeRecording';
import {
  selectFlight,
  selectLaunches,
} from '../../src/core/flights/flights.selectors';
import {ChecksumMismatchError} from '../../src/services/flights/flightErrors';
import {launchTestApp} from '../support/createTestHarness';
import {
  generateRecording,
  getOnlyFlight,
  listFlightFiles,
} from './flightSupport';
import type {AppHarness} from '../../dev/harness/AppHarness';

const FIRST_START = Date.UTC(2026, 8, 12, 16);

const storeFlightAt = (
  harness: AppHarness,
  startMin: number | null,
  flightId: number,
) =>
  storeRecording(
    harness,
    generateRecording({
      startedAt: startMin === null ? null : FIRST_START + startMin * 60_000,
    }),
    flightId,
  );

const listLaunches = (harness: AppHarness): string[][] =>
  selectLaunches(harness.getState()).map(({flights}) =>
    flights.map(({name}) => name).sort(),
  );

const moveFlight = (
  harness: AppHarness,
  flightId: string,
  launchId: string | null,
) =>
  harness.waitForResult(
    harness.services.flights.library.moveFlightToLaunch(flightId, launchId),
  );

describe('flight library', () => {
  it('registers the same device flight once', async () => {
    const harness = await launchTestApp();
    const {id} = await storeRecording(harness, generateRecording());
    expect(await receiveRecording(harness, generateRecording())).toMatchObject({
      id,
      downloadState: 'complete',
    });
  });

  it('registers a reused device flight id with other content as a new flight', async () => {
    const harness = await launchTestApp();
    const {id} = await storeRecording(harness, generateRecording());
    expect(
      (await receiveRecording(harness, generateRecording({seed: 2}))).id,
    ).not.toBe(id);
  });

  it('never completes a download whose CRC-32 differs', async () => {
    const harness = await launchTestApp();
    const {id, samplesFile} = await receiveRecording(
      harness,
      generateRecording(),
    );
    harness.phone.storage.writeAt(samplesFile, 5000, Uint8Array.of(0x5a));

    await expect(
      harness.waitForResult(
        harness.services.flights.library.finalizeDownload(id),
      ),
    ).rejects.toThrow(ChecksumMismatchError);
    expect(selectFlight(harness.getState(), id)?.downloadState).toBe('queued');
  });

  it('groups starts at 0, 8 and 4 min, and lists the newest launch first', async () => {
    const harness = await launchTestApp();
    for (const [index, startMin] of [0, 8, 30, 4].entries()) {
      await storeFlightAt(harness, startMin, index + 1);
    }
    expect(listLaunches(harness)).toEqual([
      ['Flight 3'],
      ['Flight 1', 'Flight 2', 'Flight 4'],
    ]);
  });

  it('keeps a flight with an unset clock apart until the user moves it', async () => {
    const harness = await launchTestApp();
    const {launchGroupId} = await storeFlightAt(harness, 0, 1);
    const {id} = await storeFlightAt(harness, null, 2);
    expect(listLaunches(harness)).toHaveLength(2);

    await moveFlight(harness, id, launchGroupId);
    await harness.launchApp();
    expect(listLaunches(harness)).toEqual([['Flight 1', 'Flight 2']]);
  });

  it('joins two flights that both have an unset clock', async () => {
    const harness = await launchTestApp();
    const first = await storeFlightAt(harness, null, 1);
    await moveFlight(
      harness,
      (await storeFlightAt(harness, null, 2)).id,
      first.id,
    );
    expect(listLaunches(harness)).toEqual([['Flight 1', 'Flight 2']]);
  });

  it('keeps a flight that was moved out of its launch out of it', async () => {
    const harness = await launchTestApp();
    await storeFlightAt(harness, 0, 1);
    await moveFlight(harness, (await storeFlightAt(harness, 1, 2)).id, null);
    await storeFlightAt(harness, 2, 3);
    expect(listLaunches(harness)).toEqual([
      ['Flight 2'],
      ['Flight 1', 'Flight 3'],
    ]);
  });

  it('keeps a new name after a restart', async () => {
    const harness = await launchTestApp();
    const {id} = await storeRecording(harness, generateRecording());
    await harness.waitForResult(
      harness.services.flights.library.renameFlight(id, '  Level 2\ncert '),
    );
    await harness.launchApp();
    expect(getOnlyFlight(harness).name).toBe('Level 2 cert');
  });

  it('refuses an empty name', async () => {
    const harness = await launchTestApp();
    const {id} = await storeRecording(harness, generateRecording());
    await expect(
      harness.waitForResult(
        harness.services.flights.library.renameFlight(id, ' '),
      ),
    ).rejects.toThrow('Enter a name');
  });

  it('deletes a flight with its files, also on a full disk', async () => {
    const harness = await launchTestApp();
    const {id, samplesFile} = await storeRecording(
      harness,
      generateRecording(),
    );
    harness.phone.storage.isFull = true;
    await harness.waitForResult(
      harness.services.flights.library.deleteFlight(id),
    );
    expect(listLaunches(harness)).toEqual([]);
    expect(listFlightFiles(harness)).not.toContain(samplesFile);
  });
});
