import {isAirborne} from '../flightPhase';
import type {FullTrack, ReceivedPacket, TrackPoint} from './track';
import {EMPTY_TRACK, updateTrack} from './updateTrack';

/** Follows one track from its first packet and keeps every fix. */
export class TrackBuilder {
  private track = EMPTY_TRACK;
  private readonly points: TrackPoint[] = [];

  /** Returns the packets that open the next track when `received` belongs to it; otherwise null. */
  addPacket(received: ReceivedPacket): ReceivedPacket[] | null {
    const update = updateTrack(this.track, received);
    if (update.type === 'ended') {
      return update.nextPackets;
    }
    this.track = update.track;
    this.points.push(...update.points);
    return null;
  }

  getFullTrack(): FullTrack {
    const {phase, lastFix, flight, heightReference, trail, prediction} =
      this.track;
    const points = this.getFlightPoints();
    return {phase, lastFix, flight, heightReference, trail, prediction, points};
  }

  private getFlightPoints(): TrackPoint[] {
    const {flight} = this.track;
    if (flight === null) {
      return [...this.points];
    }
    // Searches outward from the airborne fixes, because a wrong GPS time can repeat.
    const airborneFlags = this.points.map(({phase}) => isAirborne(phase));
    const startTimeMs = flight.pad?.timeMs ?? flight.liftoffTimeMs;
    const startIndex = this.points
      .map(({timeMs}) => timeMs)
      .lastIndexOf(startTimeMs, airborneFlags.indexOf(true));
    return this.points.slice(
      Math.max(startIndex, 0),
      airborneFlags.lastIndexOf(true) + 2,
    );
  }
}
