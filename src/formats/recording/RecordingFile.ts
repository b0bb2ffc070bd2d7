import type {RecordedFix, Recording} from '../../domain/flights/recording';
import {
  allocateSamples,
  copySamples,
  type SampleColumns,
  sliceSamples,
} from '../../domain/flights/samples';
import {forEachBlock} from '../../utils/forEachBlock';
import type {ByteSource} from '../ByteSource';
import {
  decodeFixes,
  decodeHeader,
  encodeFixes,
  encodeHeader,
  FIX_BYTE_COUNT,
  MAX_HEADER_BYTE_COUNT,
  type RecordingHeader,
} from './recordingCodec';
import {decodeSamples, encodeSamples, SAMPLE_BYTE_COUNT} from './sampleCodec';

/** Each block takes a few milliseconds on an interpreter, Base64 on the way to storage included. */
const BLOCK_SAMPLE_COUNT = 4096;
const BLOCK_FIX_COUNT = 1024;

export const writeRecording = async (
  recording: Recording,
  appendBytes: (bytes: Uint8Array) => Promise<void>,
): Promise<void> => {
  const {samples, fixes} = recording;
  await appendBytes(encodeHeader(recording));
  await forEachBlock(samples.timeMs.length, BLOCK_SAMPLE_COUNT, (start, end) =>
    appendBytes(encodeSamples(sliceSamples(samples, start, end))),
  );
  await forEachBlock(fixes.length, BLOCK_FIX_COUNT, (start, end) =>
    appendBytes(encodeFixes(fixes.slice(start, end))),
  );
};

/** A complete recording, read in blocks. Invalid data rejects with RangeError. */
export class RecordingFile {
  private constructor(
    private readonly source: ByteSource,
    readonly header: RecordingHeader,
  ) {}

  static async open(source: ByteSource): Promise<RecordingFile> {
    const header = decodeHeader(
      await source.readBytes(0, MAX_HEADER_BYTE_COUNT),
      source.byteCount,
    );
    return new RecordingFile(source, header);
  }

  /** Returns the index of the first sample at or after `timeMs`, or the sample count. */
  async findSampleIndex(timeMs: number): Promise<number> {
    let lowIndex = 0;
    let highIndex = this.header.sampleCount;
    while (lowIndex < highIndex) {
      const middleIndex = Math.floor((lowIndex + highIndex) / 2);
      const sample = await this.readBlock(middleIndex, middleIndex + 1);
      if ((sample.timeMs[0] ?? Infinity) < timeMs) {
        lowIndex = middleIndex + 1;
      } else {
        highIndex = middleIndex;
      }
    }
    return lowIndex;
  }

  /** Decodes in one synchronous step. */
  async readBlock(
    startIndex: number,
    endIndex: number,
  ): Promise<SampleColumns> {
    return decodeSamples(
      await this.source.readBytes(
        this.header.samplesOffset + startIndex * SAMPLE_BYTE_COUNT,
        (endIndex - startIndex) * SAMPLE_BYTE_COUNT,
      ),
    );
  }

  async readSamples(
    startIndex: number,
    endIndex: number,
  ): Promise<SampleColumns> {
    const samples = allocateSamples(endIndex - startIndex);
    await forEachBlock(
      endIndex - startIndex,
      BLOCK_SAMPLE_COUNT,
      async (start, end) =>
        copySamples(
          await this.readBlock(startIndex + start, startIndex + end),
          samples,
          start,
        ),
    );
    return samples;
  }

  async readFixes(): Promise<RecordedFix[]> {
    const {fixCount, fixesOffset} = this.header;
    const fixes: RecordedFix[] = [];
    await forEachBlock(fixCount, BLOCK_FIX_COUNT, async (start, end) => {
      const bytes = await this.source.readBytes(
        fixesOffset + start * FIX_BYTE_COUNT,
        (end - start) * FIX_BYTE_COUNT,
      );
      fixes.push(...decodeFixes(bytes));
    });
    return fixes;
  }

  async readRecording(): Promise<Recording> {
    return {
      ...this.header.info,
      samples: await this.readSamples(0, this.header.sampleCount),
      fixes: await this.readFixes(),
    };
  }
}
