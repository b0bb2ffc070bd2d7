import type {FullTrack, ReceivedPacket} from './track';
import {TrackBuilder} from './TrackBuilder';

/** Splits one tracker's packets into tracks, by the rules of live tracking. */
export class TrackSplitter {
  private readonly endedTracks: FullTrack[] = [];
  private builder = new TrackBuilder();

  addPacket(received: ReceivedPacket): void {
    const nextPackets = this.builder.addPacket(received);
    if (nextPackets) {
      this.endedTracks.push(this.builder.getFullTrack());
      this.builder = new TrackBuilder();
      nextPackets.forEach(packet => this.builder.addPacket(packet));
    }
  }

  getFullTracks(): FullTrack[] {
    return [...this.endedTracks, this.builder.getFullTrack()];
  }
}
