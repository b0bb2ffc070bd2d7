import assert from 'node:assert/strict';
import type {AppProcess} from '../../dev/fakes/AppProcess';
import type {AppHarness} from '../../dev/harness/AppHarness';
import {selectStoredFlights} from '../../src/core/flights/flights.selectors';
import {
  selectFlownTracks,
  selectHasUnsavedPackets,
  selectIsRecovered,
  selectTracker,
} from '../../src/core/tracking/tracking.selectors';
import {isAirborne} from '../../src/domain/flightPhase';
import {
  type CompleteFlight,
  isCompleteFlight,
} from '../../src/domain/flights/flight';
import type {Track} from '../../src/domain/tracking/track';

/** Longer than the write of one packet takes. */
const SAMPLING_INTERVAL_MS = 500;

/** Records what the app has presented as stored, and checks later that it is still there. */
export class StorageLedger {
  private readonly flightsByFingerprint = new Map<number, CompleteFlight>();
  private readonly deletedFingerprints = new Set<number>();
  private readonly airborneFixTimesMs = new Set<number>();
  private lastFixTimeMs = 0;
  private isTrackReleased = false;
  private isLastFixReleased = false;
  private sampledProcess: AppProcess | null = null;
  private unconfirmedTracks: Track[] = [];
  private readonly interval = setInterval(() => {
    if (this.harness.isAppRunning) {
      this.recordFlights();
      this.recordFix();
    }
  }, SAMPLING_INTERVAL_MS);

  constructor(
    private readonly harness: AppHarness,
    private readonly trackerSerial: number,
  ) {}

  stop(): void {
    clearInterval(this.interval);
  }

  /** A live track's flight is left out, because its fixes are recorded one by one. */
  recordFlights(): void {
    for (const flight of this.getCompleteFlights()) {
      if (flight.source.type !== 'liveTrack') {
        this.flightsByFingerprint.set(flight.fingerprint, flight);
      }
    }
  }

  /** Deleting a tracker's flight also deletes its live track. */
  releaseFlight({fingerprint, kind}: CompleteFlight): void {
    this.deletedFingerprints.add(fingerprint);
    this.isTrackReleased ||= kind === 'tracker';
  }

  /** Marking a tracker as recovered closes its track. */
  releaseLastFix(): void {
    this.isLastFixReleased = true;
  }

  /** Holds from the moment at which the app is ready, before any packet arrives. */
  assertLastFixRestored(): void {
    const state = this.harness.getState();
    const restoredTimeMs = this.getTrack()?.lastFix?.timeMs ?? 0;
    assert.ok(
      this.isLastFixReleased ||
        selectIsRecovered(state, this.trackerSerial) ||
        restoredTimeMs >= this.lastFixTimeMs,
      `Last fix lost: restored time ${restoredTimeMs}, stored time ${this.lastFixTimeMs}`,
    );
  }

  assertFlightsKept(): void {
    const fingerprints = this.getCompleteFlights().map(
      ({fingerprint}) => fingerprint,
    );
    for (const [fingerprint, {name}] of this.flightsByFingerprint) {
      assert.ok(
        fingerprints.includes(fingerprint) ||
          this.deletedFingerprints.has(fingerprint),
        `Flight lost: ${name}`,
      );
    }
  }

  async assertFixesKept(): Promise<void> {
    const lostTimesMs = new Set(this.airborneFixTimesMs);
    for (const {trackId} of selectFlownTracks(this.harness.getState())) {
      const {points} = await this.harness.waitForResult(
        this.harness.services.tracking.readTrack(trackId),
      );
      points.forEach(({timeMs}) => lostTimesMs.delete(timeMs));
    }
    assert.ok(
      lostTimesMs.size === 0 || this.isTrackReleased,
      `Fixes lost: ${[...lostTimesMs].join(', ')}`,
    );
  }

  private getCompleteFlights(): CompleteFlight[] {
    return selectStoredFlights(this.harness.getState()).filter(
      isCompleteFlight,
    );
  }

  private getTrack(): Track | undefined {
    return selectTracker(this.harness.getState(), this.trackerSerial)?.track;
  }

  /** A fix counts as stored once the process that showed it later shows no write failure. */
  private recordFix(): void {
    if (this.sampledProcess !== this.harness.process) {
      this.sampledProcess = this.harness.process;
      this.unconfirmedTracks = [];
    }
    if (!selectHasUnsavedPackets(this.harness.getState())) {
      this.unconfirmedTracks.splice(0).forEach(track => this.confirmFix(track));
    }
    const track = this.getTrack();
    if (track) {
      this.unconfirmedTracks.push(track);
    }
  }

  private confirmFix({lastFix, phase}: Track): void {
    if (lastFix && lastFix.timeMs > this.lastFixTimeMs) {
      this.lastFixTimeMs = lastFix.timeMs;
      if (isAirborne(phase)) {
        this.airborneFixTimesMs.add(lastFix.timeMs);
      }
    }
  }
}
