import {FLIGHT_CHUNK_HEADER_BYTE_COUNT} from '../../../src/protocol/deviceMessageCodec';
import {MAX_PAYLOAD_LENGTH} from '../../../src/protocol/frame';
import {
  type DeviceMessage,
  type FlightListEntry,
  MAX_FLIGHTS_PER_LIST_PAGE,
  type PhoneMessage,
} from '../../../src/protocol/messages';
import {computeCrc32} from '../../../src/utils/binary/computeCrc32';
import type {TransferPort} from '../devices/TransferPort';

const MAX_QUEUED_RANGE_COUNT = 64;

type ListRequest = Extract<PhoneMessage, {type: 'listFlights'}>;
type ChunkRequest = Extract<PhoneMessage, {type: 'requestChunks'}>;

export interface NewRecording {
  /** Unix time in milliseconds; null when the device's clock was not set. */
  startedAt: number | null;
  bytes: Uint8Array;
  /** Replaces the recording that has this id. Defaults to the next free id. */
  flightId?: number;
}

export interface StoredRecording extends FlightListEntry {
  bytes: Uint8Array;
}

/** Applies to the chunk that holds the byte at `offset`, the next `count` times that it is sent. */
interface ChunkFault {
  type: 'omitChunk' | 'corruptByte' | 'dropConnection';
  offset: number;
  count: number;
}

/** A simulated device's recorded flights, and its side of the 0x06 and 0x07 frames. */
export class FlightStorage {
  recordings: StoredRecording[] = [];
  fault: ChunkFault | null = null;
  readonly receivedRequests: ChunkRequest[] = [];

  private queuedRanges: (ChunkRequest & {bytes: Uint8Array})[] = [];

  constructor(private readonly port: TransferPort) {
    port.disconnected.subscribe(() => {
      this.queuedRanges = [];
    });
  }

  storeRecording({
    startedAt,
    bytes,
    flightId = Math.max(0, ...this.recordings.map(item => item.flightId)) + 1,
  }: NewRecording): StoredRecording {
    const recording = {
      flightId,
      startedAt,
      bytes,
      byteCount: bytes.length,
      crc32: computeCrc32(bytes),
    };
    this.recordings = [
      ...this.recordings.filter(item => item.flightId !== flightId),
      recording,
    ];
    return recording;
  }

  listFlights({sequence, firstIndex}: ListRequest): void {
    this.port.sendMessage({
      type: 'flightList',
      sequence,
      totalCount: this.recordings.length,
      flights: this.recordings.slice(
        firstIndex,
        firstIndex + MAX_FLIGHTS_PER_LIST_PAGE,
      ),
    });
  }

  queueRange(request: ChunkRequest): void {
    const {flightId, offset, byteCount, chunkByteCount} = request;
    this.receivedRequests.push(request);
    const recording = this.recordings.find(item => item.flightId === flightId);
    if (byteCount === 0) {
      this.queuedRanges = [];
    } else if (recording === undefined) {
      this.port.sendAck(request, 'notFound');
    } else if (
      offset + byteCount > recording.byteCount ||
      chunkByteCount === 0 ||
      chunkByteCount > MAX_PAYLOAD_LENGTH - FLIGHT_CHUNK_HEADER_BYTE_COUNT
    ) {
      this.port.sendAck(request, 'invalidValue');
    } else if (this.queuedRanges.length < MAX_QUEUED_RANGE_COUNT) {
      this.queuedRanges.push({...request, bytes: recording.bytes});
      this.port.startStream(() => this.pullChunk());
    }
  }

  private pullChunk(): DeviceMessage | null {
    const range = this.queuedRanges[0];
    if (range === undefined) {
      return null;
    }
    const {flightId, offset} = range;
    const byteCount = Math.min(range.chunkByteCount, range.byteCount);
    range.offset += byteCount;
    range.byteCount -= byteCount;
    if (range.byteCount === 0) {
      this.queuedRanges.shift();
    }
    const bytes = Uint8Array.from(
      range.bytes.subarray(offset, offset + byteCount),
    );
    const fault = this.takeFault(offset, byteCount);
    switch (fault?.type) {
      case 'omitChunk':
        return this.pullChunk();
      case 'dropConnection':
        this.port.dropConnection();
        return null;
      case 'corruptByte':
        bytes[fault.offset - offset] = ~(bytes[fault.offset - offset] ?? 0);
    }
    return {type: 'flightChunk', flightId, offset, bytes};
  }

  private takeFault(offset: number, byteCount: number): ChunkFault | null {
    const {fault} = this;
    if (
      fault === null ||
      fault.count === 0 ||
      fault.offset < offset ||
      fault.offset >= offset + byteCount
    ) {
      return null;
    }
    fault.count -= 1;
    return fault;
  }
}
