import {getDestination} from '../../src/domain/geo';
import type {FullTrack, ReceivedPacket} from '../../src/domain/tracking/track';
import {
  SEQUENCE_RANGE,
  type TrackerPacket,
} from '../../src/domain/tracking/trackerPacket';
import {TrackSplitter} from '../../src/domain/tracking/TrackSplitter';

export const SERIES_PAD = {lat: 40.5, lon: -119, altitudeM: 1200};
const SERIES_START_TIME_MS = Date.UTC(2026, 8, 12, 17);

export const createPacket = (
  fields: Partial<TrackerPacket> = {},
): TrackerPacket => ({
  ...SERIES_PAD,
  trackerSerial: 2210,
  sequence: 0,
  transmitIntervalMs: 1000,
  fixTimeMs: SERIES_START_TIME_MS,
  verticalSpeedMps: 0,
  horizontalSpeedMps: 0,
  fix: '3d',
  satelliteCount: 12,
  batteryV: 3.9,
  isRelayed: false,
  isSimulated: false,
  radio: {plan: 'hop240', channel: 112, rssiDbm: -80, snrDb: 6},
  ...fields,
});

/** Builds the packets of a tracker that moves east and vertically at constant speeds. */
export class PacketSeries {
  readonly packets: ReceivedPacket[] = [];
  position = SERIES_PAD;
  timeMs = SERIES_START_TIME_MS;
  groundStationAltitudeM: number | null = null;

  constructor(private readonly intervalMs = 1000) {}

  /** Sends one packet from the current position. */
  send(fields: Partial<TrackerPacket> = {}): this {
    this.packets.push({
      packet: createPacket({
        ...this.position,
        sequence: this.packets.length % SEQUENCE_RANGE,
        fixTimeMs: this.timeMs,
        ...fields,
      }),
      receivedAt: this.timeMs,
      fixAgeMs: 0,
      groundStationAltitudeM: this.groundStationAltitudeM,
    });
    return this;
  }

  /** Moves without sending. */
  skip(durationS: number, verticalSpeedMps = 0, horizontalSpeedMps = 0): this {
    const {lat, lon, altitudeM} = this.position;
    this.position = {
      ...(horizontalSpeedMps === 0
        ? {lat, lon}
        : getDestination({lat, lon}, horizontalSpeedMps * durationS, 90)),
      altitudeM: altitudeM + verticalSpeedMps * durationS,
    };
    this.timeMs += Math.round(durationS * 1000);
    return this;
  }

  /** `fields` replaces what each packet reports. */
  move(
    durationS: number,
    verticalSpeedMps = 0,
    horizontalSpeedMps = 0,
    fields: Partial<TrackerPacket> = {},
  ): this {
    for (
      let elapsedMs = 0;
      elapsedMs < durationS * 1000;
      elapsedMs += this.intervalMs
    ) {
      this.skip(this.intervalMs / 1000, verticalSpeedMps, horizontalSpeedMps);
      this.send({verticalSpeedMps, horizontalSpeedMps, ...fields});
    }
    return this;
  }

  /** Rests, climbs to 1,000 m, drifts 500 m east on the way down, and rests again. */
  fly(): this {
    return this.move(5).move(10, 100).move(100, -10, 5).move(10);
  }

  buildTracks(): FullTrack[] {
    const splitter = new TrackSplitter();
    this.packets.forEach(received => splitter.addPacket(received));
    return splitter.getFullTracks();
  }

  /** Throws unless the packets form exactly one track. */
  buildTrack(): FullTrack {
    const [track, ...otherTracks] = this.buildTracks();
    if (track === undefined || otherTracks.length > 0) {
      throw new Error(`Expected 1 track, got ${1 + otherTracks.length}`);
    }
    return track;
  }
}
