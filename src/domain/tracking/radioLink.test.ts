import range from 'lodash/range';
import {createPacket} from '../../../test/tracking/PacketSeries';
import {
  getLinkState,
  getPacketHistory,
  getSuccessPct,
  type RadioLink,
  updateRadioLink,
} from './radioLink';

/** Receives packet number `n` at `n * intervalMs`, unless `getTimeMs` says otherwise. */
const receivePackets = (
  packetNumbers: number[],
  {
    intervalMs = 1000,
    getTimeMs = (packetNumber: number) => packetNumber * intervalMs,
  } = {},
): RadioLink =>
  packetNumbers.reduce<RadioLink | null>(
    (link, packetNumber) =>
      updateRadioLink(
        link,
        createPacket({
          sequence: packetNumber % 2 ** 16,
          fixTimeMs: packetNumber,
          transmitIntervalMs: intervalMs,
        }),
        getTimeMs(packetNumber),
      ),
    null,
  ) as RadioLink;

describe('link state', () => {
  it.each([
    [5000, 'connected'],
    [5001, 'stale'],
    [30_000, 'stale'],
    [30_001, 'lost'],
  ])('at %i ms after the last packet is %s', (ageMs, expectedState) => {
    expect(getLinkState(receivePackets([0]), ageMs)).toBe(expectedState);
  });

  it('ignores packets sent directly over Bluetooth', () => {
    expect(
      getLinkState(updateRadioLink(null, createPacket({radio: null}), 0), 0),
    ).toBe('none');
  });
});

describe('success %', () => {
  it('counts from the first packet during the first minute', () => {
    expect(getSuccessPct(receivePackets([0, 1, 2, 4]), 4600)).toBe(80);
  });

  it('covers the last 60 s only', () => {
    expect(getSuccessPct(receivePackets([0, ...range(70, 130)]), 129_600)).toBe(
      100,
    );
  });

  it('follows the transmit interval', () => {
    expect(
      getSuccessPct(
        receivePackets(range(0, 1200, 2), {intervalMs: 100}),
        119_950,
      ),
    ).toBe(50);
  });

  it('counts duplicates once', () => {
    expect(getSuccessPct(receivePackets([0, 0, 0, 3, 3]), 3600)).toBe(50);
  });

  it('does not exceed 100 after a burst', () => {
    expect(
      getSuccessPct(receivePackets(range(300), {getTimeMs: () => 0}), 0),
    ).toBe(100);
  });

  it('does not count a packet as missed before it is due', () => {
    expect(getSuccessPct(receivePackets([0]), 1200)).toBe(100);
  });

  it('falls to 0 in silence', () => {
    const link = receivePackets(range(60));
    expect([89_500, 119_000].map(nowMs => getSuccessPct(link, nowMs))).toEqual([
      50, 0,
    ]);
  });
});

describe('packet history', () => {
  it('shows the misses between packets and since the last one', () => {
    expect(getPacketHistory(receivePackets([0, 2, 3]), 5600, 10)).toEqual([
      true,
      false,
      true,
      true,
      false,
      false,
    ]);
  });

  it('shows no miss where the sequence number wraps', () => {
    expect(
      getPacketHistory(receivePackets([65_535, 65_536]), 65_536_000, 10),
    ).toEqual([true, true]);
  });

  it('holds only misses after a long silence', () => {
    expect(getPacketHistory(receivePackets([0]), 1e9, 3)).toEqual([
      false,
      false,
      false,
    ]);
  });
});
