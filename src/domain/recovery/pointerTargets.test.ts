import type {TrackerState} from '../tracking/trackerState';
import {chooseTarget, getPointerTargets} from './pointerTargets';
import {createSharedPosition} from './sharedPosition';
import {describePhase, getTrackerReadout} from './trackerReadout';

const pad = {
  lat: 35.347,
  lon: -117.808,
  timeMs: 0,
  altitudeM: 630,
  verticalSpeedMps: 0,
  horizontalSpeedMps: 0,
};
const lastFix = {...pad, lat: 35.35, altitudeM: 780, verticalSpeedMps: -6};
const descending = {
  source: 'real',
  lastFixAtMs: 0,
  isFixRestored: false,
  track: {
    phase: 'descent',
    lastFix,
    flight: {liftoffTimeMs: 0, pad, apogee: lastFix, landing: null},
    heightReference: {source: 'pad', altitudeM: 630},
    trail: [],
    prediction: {lat: 35.351, lon: -117.807, radiusM: 60, timeToLandingS: 25},
  },
} as unknown as TrackerState;

describe('getTrackerReadout', () => {
  it('counts the time to landing down between fixes', () => {
    expect(getTrackerReadout(descending, 3000).timeToLandingMs).toBe(22_000);
  });

  it('drops the time to landing once the fix is old', () => {
    expect(getTrackerReadout(descending, 6000).timeToLandingMs).toBeNull();
  });

  it('never describes a lost rocket as landed or still descending', () => {
    expect(describePhase(getTrackerReadout(descending, 600_000))).toBe(
      'last seen in the air',
    );
  });

  it('shows a restored fix as old, however recent it is', () => {
    expect(
      getTrackerReadout({...descending, isFixRestored: true}, 1000).staleAgeMs,
    ).toBe(1000);
  });

  it('labels the height as above sea level without a height reference', () => {
    const tracker = {
      ...descending,
      track: {...descending.track, heightReference: null},
    };
    expect(getTrackerReadout(tracker, 0)).toMatchObject({
      heightM: 780,
      heightLabel: 'Above sea level',
    });
  });
});

describe('chooseTarget', () => {
  const getTargets = (nowMs: number) =>
    getPointerTargets(descending, null, nowMs);

  it('defaults to the rocket while it is heard', () => {
    expect(chooseTarget(getTargets(1000))?.kind).toBe('rocket');
  });

  it('defaults to the prediction once the link is lost in the air', () => {
    expect(chooseTarget(getTargets(31_000))?.kind).toBe('prediction');
  });

  it('keeps the user’s choice when the link is lost', () => {
    expect(chooseTarget(getTargets(31_000), 'pad')?.kind).toBe('pad');
  });

  it('falls back when the chosen target no longer exists', () => {
    expect(chooseTarget(getTargets(1000), 'entered')?.kind).toBe('rocket');
  });
});

describe('createSharedPosition', () => {
  it('labels a simulated position', () => {
    const tracker: TrackerState = {...descending, source: 'simulated'};
    const target = {position: lastFix, searchRadiusM: null};
    expect(
      createSharedPosition(tracker, 'Nose cone', target, 0).description,
    ).toBe('descending (simulated)');
  });
});
