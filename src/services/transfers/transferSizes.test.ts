import range from 'lodash/range';
import {deviceMessageCodec} from '../../protocol/deviceMessageCodec';
import {phoneMessageCodec} from '../../protocol/phoneMessageCodec';
import {getBlockByteCount, getChunkByteCount} from './transferSizes';

const MTUS = range(23, 518);

describe('transfer frame sizes', () => {
  it('keeps a chunk frame within four packets at every MTU', () => {
    const oversizedMtus = MTUS.filter(
      mtu =>
        deviceMessageCodec.encodeMessage({
          type: 'flightChunk',
          flightId: 1,
          offset: 0,
          bytes: new Uint8Array(getChunkByteCount(mtu)),
        }).length >
        4 * (mtu - 3),
    );

    expect(oversizedMtus).toEqual([]);
  });

  it.each([
    [23, 4 * 20],
    [185, 2 * 182],
    [247, 2 * 244],
    [517, 512],
  ])('fills whole packets with a block at MTU %i', (mtu, frameByteCount) => {
    const frame = phoneMessageCodec.encodeMessage({
      type: 'firmwareBlock',
      sequence: 1,
      offset: 0,
      bytes: new Uint8Array(getBlockByteCount(mtu)),
    });

    expect(frame).toHaveLength(frameByteCount);
  });
});
