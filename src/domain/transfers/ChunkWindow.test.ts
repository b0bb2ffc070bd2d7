import fc from 'fast-check';
import range from 'lodash/range';
import {concatBytes} from '../../utils/binary/concatBytes';
import {ChunkWindow} from './ChunkWindow';

const CHUNK_BYTE_COUNT = 10;
const CHUNK = new Uint8Array(CHUNK_BYTE_COUNT);

const createOpenWindow = (totalByteCount = 1000): ChunkWindow => {
  const chunkWindow = new ChunkWindow(0, totalByteCount, CHUNK_BYTE_COUNT);
  chunkWindow.takeRequests();
  return chunkWindow;
};

describe('ChunkWindow', () => {
  it('requests a whole window from the resume offset in one range', () => {
    const chunkWindow = new ChunkWindow(37, 1000, CHUNK_BYTE_COUNT);

    expect(chunkWindow.takeRequests()).toEqual([{offset: 37, byteCount: 320}]);
  });

  it('requests more while most of the window is still in flight', () => {
    const chunkWindow = createOpenWindow();
    range(0, 80, 10).forEach(offset => chunkWindow.acceptChunk(offset, CHUNK));

    expect(chunkWindow.takeRequests()).toEqual([{offset: 320, byteCount: 80}]);
  });

  it('requests a chunk again as soon as a later one arrives', () => {
    const chunkWindow = createOpenWindow();
    chunkWindow.acceptChunk(10, CHUNK);

    expect(chunkWindow.takeRequests()).toEqual([{offset: 0, byteCount: 10}]);
  });

  it.each([
    ['an unrequested offset', 5, CHUNK],
    ['an unexpected length', 0, CHUNK.subarray(1)],
  ])('ignores a chunk with %s', (_name, offset, bytes) => {
    expect(createOpenWindow().acceptChunk(offset, bytes)).toEqual([]);
  });

  it('ignores a duplicate', () => {
    const chunkWindow = createOpenWindow();
    chunkWindow.acceptChunk(0, CHUNK);

    expect(chunkWindow.acceptChunk(0, CHUNK)).toEqual([]);
  });

  it('fails when the third repeat is missing too', () => {
    const chunkWindow = createOpenWindow(10);
    const failures = range(4).map(() => {
      chunkWindow.handleTimeout();
      chunkWindow.takeRequests();
      return chunkWindow.hasFailed;
    });

    expect(failures).toEqual([false, false, false, true]);
  });

  it('yields every byte once and in order under any loss', () => {
    fc.assert(
      fc.property(
        fc.uint8Array({minLength: 1, maxLength: 900, size: 'max'}),
        fc.array(fc.boolean(), {maxLength: 150, size: 'max'}),
        (bytes, losses) => {
          const chunkWindow = new ChunkWindow(0, bytes.length, 10);
          const chunks: Uint8Array[] = [];
          while (!chunkWindow.isComplete) {
            chunkWindow
              .takeRequests()
              .flatMap(({offset, byteCount}) =>
                range(offset, offset + byteCount, 10),
              )
              .filter(() => !losses.shift())
              .forEach(offset => {
                const chunk = bytes.subarray(offset, offset + 10);
                chunks.push(...chunkWindow.acceptChunk(offset, chunk));
              });
            chunkWindow.handleTimeout();
          }
          expect(concatBytes(chunks)).toEqual(bytes);
        },
      ),
      {seed: 7},
    );
  });
});
