import fc from 'fast-check';
import {DEFAULT_DEPLOYMENT_CONFIG} from '../../domain/flightComputer/deploymentConfig';
import type {Recording} from '../../domain/flights/recording';
import {type Sample, toSampleColumns} from '../../domain/flights/samples';
import {
  decodeRecording,
  encodeRecording,
  UnsupportedVersionError,
} from './recordingCodec';

const createRecording = (samples: Sample[]): Recording => ({
  kind: 'altimeter',
  deviceSerial: 1042,
  deviceName: 'Bay',
  startedAt: Date.UTC(2026, 8, 12),
  isSimulated: false,
  deploymentConfig: DEFAULT_DEPLOYMENT_CONFIG,
  events: [{timeMs: 19_000, name: 'channel1Fired'}],
  samples: toSampleColumns(samples),
  fixes: [{timeMs: -5, lat: -35.3471234, lon: 117.8081234, altitudeM: 630.25}],
});

const roundTrip = (samples: Sample[]) =>
  decodeRecording(encodeRecording(createRecording(samples)));

describe('recording codec', () => {
  it('holds 30 km, Mach 3, 200 g and 2 ms steps', () => {
    const samples = [-2, 0, 2].map(timeMs => ({
      timeMs,
      altitudeM: 30_000.01,
      verticalSpeedMps: -1100.1,
      speedMps: 1200.3,
      accelAxialG: -200.01,
      accelLateralG: 200.01,
      tiltDeg: 179.9,
    }));
    expect(roundTrip(samples)).toEqual(createRecording(samples));
  });

  it('keeps an absent quantity absent', () => {
    expect([...roundTrip([{timeMs: 0, altitudeM: 0}]).samples.tiltDeg]).toEqual(
      [NaN],
    );
  });

  it('saturates a value beyond the range of its field', () => {
    const {samples} = roundTrip([{timeMs: 0, accelAxialG: -400}]);
    expect(samples.accelAxialG[0]).toBeCloseTo(-327.67);
  });

  it('uses 18 bytes per sample', () => {
    const getByteCount = (sampleCount: number) =>
      encodeRecording(
        createRecording(Array<Sample>(sampleCount).fill({timeMs: 0})),
      ).length;
    expect(getByteCount(2) - getByteCount(1)).toBe(18);
  });

  it('decodes the version 1 layout', () => {
    const hex =
      '4452464c01' +
      '01000000' +
      '00000000' +
      '00' +
      '12040000' +
      '03426179' +
      '0000000000000000' +
      '00' +
      '00' +
      '01' +
      'e803000005' +
      'e8030000' +
      '39300000' +
      'f6ff' +
      '0080' +
      'c800' +
      '0080' +
      '8403';
    expect(decodeRecording(Buffer.from(hex, 'hex'))).toEqual({
      ...createRecording([
        {
          timeMs: 1000,
          altitudeM: 123.45,
          verticalSpeedMps: -1,
          accelAxialG: 2,
          tiltDeg: 90,
        },
      ]),
      startedAt: null,
      deploymentConfig: null,
      events: [{timeMs: 1000, name: 'channel1Fired'}],
      fixes: [],
    });
  });

  it('rejects decreasing times', () => {
    expect(() => roundTrip([{timeMs: 2}, {timeMs: 1}])).toThrow(RangeError);
  });

  it('tells a later format version from damage', () => {
    const bytes = encodeRecording(createRecording([]));
    bytes[4] = 2;
    expect(() => decodeRecording(bytes)).toThrow(UnsupportedVersionError);
  });

  it('rejects every truncated recording', () => {
    const bytes = encodeRecording(createRecording([{timeMs: 0, altitudeM: 1}]));
    bytes.forEach((_, byteCount) =>
      expect(() => decodeRecording(bytes.subarray(0, byteCount))).toThrow(),
    );
  });

  it('encodes decoded samples to the same bytes', () => {
    const value = (max: number) =>
      fc.option(fc.double({min: -max, max, noNaN: true}), {nil: undefined});
    const readings = fc.record({
      altitudeM: value(100_000),
      speedMps: value(5000),
      accelAxialG: value(500),
    });
    fc.assert(
      fc.property(fc.array(readings), rows => {
        const bytes = encodeRecording(
          createRecording(rows.map((row, timeMs) => ({...row, timeMs}))),
        );
        expect(encodeRecording(decodeRecording(bytes))).toEqual(bytes);
      }),
      {seed: 1},
    );
  });
});
