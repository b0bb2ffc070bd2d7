import type {AppStore} from '../../core/createAppStore';
import {selectCompleteFlight} from '../../core/flights/flights.selectors';
import type {
  ChartData,
  GroundTrackPoint,
  TiltSeries,
  TimeRange,
} from '../../domain/flights/chartData';
import {
  createChartData,
  createTiltSeries,
} from '../../domain/flights/createChartData';
import type {CompleteFlight} from '../../domain/flights/flight';
import type {Recording} from '../../domain/flights/recording';
import {requireFlight, runWithUserErrors} from './flightErrors';
import type {FlightFiles} from './FlightFiles';

/** Loads what the review draws. Every rejection is a UserFacingError about that flight alone. */
export class FlightReader {
  constructor(
    private readonly store: AppStore,
    private readonly files: FlightFiles,
  ) {}

  /** Reads only the overview file, whose size does not depend on the recording's. */
  loadOverview(flightId: string): Promise<ChartData> {
    return this.readFlight(flightId, async flight =>
      createChartData((await this.files.readOverview(flight)).samples),
    );
  }

  /** Includes one sample beyond each end of `range`, so that the lines reach the chart's edges. */
  loadRange(flightId: string, range: TimeRange): Promise<ChartData> {
    return this.readFlight(flightId, async flight => {
      const file = await this.files.openRecording(flight.samplesFile);
      const startIndex = await file.findSampleIndex(range.startMs);
      const endIndex = await file.findSampleIndex(
        Math.max(range.startMs, range.endMs),
      );
      const samples = await file.readSamples(
        Math.max(startIndex - 1, 0),
        Math.min(endIndex + 1, file.header.sampleCount),
      );
      return createChartData(samples, range);
    });
  }

  loadTiltSeries(flightId: string): Promise<TiltSeries> {
    return this.readFlight(flightId, async flight =>
      createTiltSeries((await this.files.readOverview(flight)).samples),
    );
  }

  loadGroundTrack(flightId: string): Promise<GroundTrackPoint[]> {
    return this.readFlight(
      flightId,
      async flight => (await this.files.readOverview(flight)).fixes,
    );
  }

  /** Loads every sample, after checking the CRC-32. */
  loadRecording(flightId: string): Promise<Recording> {
    return this.readFlight(flightId, async flight =>
      (await this.files.openVerifiedRecording(flight)).readRecording(),
    );
  }

  private readFlight<Result>(
    flightId: string,
    read: (flight: CompleteFlight) => Promise<Result>,
  ): Promise<Result> {
    return runWithUserErrors(() =>
      read(
        requireFlight(selectCompleteFlight(this.store.getState(), flightId)),
      ),
    );
  }
}
