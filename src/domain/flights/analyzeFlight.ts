import clamp from 'lodash/clamp';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import {UserFacingError} from '../../utils/errors';
import {yieldToEventLoop} from '../../utils/yieldToEventLoop';
import {type AltitudeProfile, createAltitudeProfile} from './altitudeProfile';
import {computeFingerprint} from './computeFingerprint';
import {type Apogee, findApogee} from './findApogee';
import {findLandingTimeMs} from './findLandingTime';
import type {FlightSummary} from './flight';
import {
  findEvent,
  type FlightEvent,
  type FlightEventName,
  type RecordedEvent,
} from './flightEvent';
import {measureDescentRates} from './measureDescentRates';
import type {Recording} from './recording';
import {
  QUANTITIES,
  type Quantity,
  roundMeasurement,
  type SampleColumns,
} from './samples';
import {findPeak, getRatePerS, getValueAt} from './timeSeries';

const CLIMB_RATE_WINDOW_MS = 1000;
/** The ignition shock can trigger the detection of liftoff, and then decays within this time. */
const IGNITION_SHOCK_MS = 50;

const findQuantityPeak = (
  samples: SampleColumns,
  quantity: Quantity,
  endMs: number,
  startMs?: number,
) =>
  findPeak(
    {timesMs: samples.timeMs, values: samples[quantity]},
    endMs,
    startMs,
  );

/** For a recording without velocities. */
const estimateMaxClimbRateMps = (
  profile: AltitudeProfile,
  apogee: Apogee,
): number =>
  Math.max(
    0,
    ...profile.timesMs
      .filter(timeMs => timeMs <= apogee.timeMs)
      .map(timeMs =>
        getRatePerS(profile, timeMs - CLIMB_RATE_WINDOW_MS, timeMs),
      ),
  );

const createEvents = (
  name: FlightEventName,
  timeMs: number | null | undefined,
): RecordedEvent[] => (typeof timeMs === 'number' ? [{timeMs, name}] : []);

/**
 * A flight computer detects apogee and landing some time after they happen, so
 * the altitude data decides those. Its other events are taken as recorded.
 */
const listEvents = (
  {kind, events}: Recording,
  profile: AltitudeProfile,
  apogee: Apogee,
  peakClimbTimeMs: number | undefined,
): FlightEvent[] => {
  const landing = createEvents('landing', findLandingTimeMs(profile, apogee));
  const eventsByPrecedence = [
    ...createEvents('liftoff', 0),
    ...createEvents(
      'apogee',
      apogee.isFollowedByDescent ? apogee.timeMs : null,
    ),
    ...(kind === 'tracker'
      ? [...events, ...landing]
      : [...landing, ...events, ...createEvents('burnout', peakClimbTimeMs)]),
  ];
  const getHeightM = ({name, timeMs}: RecordedEvent) =>
    name === 'apogee' ? apogee.heightM : getValueAt(profile, timeMs);
  return sortBy(uniqBy(eventsByPrecedence, 'name'), ['timeMs', 'name']).map(
    event => ({...event, heightM: roundMeasurement(getHeightM(event), 1)}),
  );
};

const listQuantities = async (samples: SampleColumns): Promise<Quantity[]> => {
  const quantities: Quantity[] = [];
  for (const quantity of QUANTITIES) {
    await yieldToEventLoop();
    if (samples[quantity].some(Number.isFinite)) {
      quantities.push(quantity);
    }
  }
  return quantities;
};

/** Rejects with UserFacingError when the recording has no altitude. */
export const analyzeFlight = async (
  recording: Recording,
): Promise<FlightSummary> => {
  const {kind, samples} = recording;
  const quantities = await listQuantities(samples);
  if (!quantities.includes('altitudeM')) {
    throw new UserFacingError('This recording has no altitude readings.');
  }
  const profile = createAltitudeProfile(recording);
  await yieldToEventLoop();

  const apogee = findApogee(profile, kind);
  const peakClimb = findQuantityPeak(
    samples,
    'verticalSpeedMps',
    apogee.timeMs,
  );
  const peakSpeed = findQuantityPeak(samples, 'speedMps', apogee.timeMs);
  // Thrust lasts from ignition to the fastest climb. Later peaks are deployment shocks.
  const thrustEndMs = peakClimb?.timeMs ?? apogee.timeMs - CLIMB_RATE_WINDOW_MS;
  const peakAxial = findQuantityPeak(
    samples,
    'accelAxialG',
    thrustEndMs,
    clamp(thrustEndMs / 2, 0, IGNITION_SHOCK_MS),
  );
  await yieldToEventLoop();

  const eventList = listEvents(recording, profile, apogee, peakClimb?.timeMs);
  const landing = findEvent(eventList, 'landing');
  const endMs = landing?.timeMs ?? Math.max(samples.timeMs.at(-1) ?? 0, 0);
  const maxVelMps =
    (peakSpeed ?? peakClimb)?.value ?? estimateMaxClimbRateMps(profile, apogee);
  return {
    apogeeM: roundMeasurement(apogee.heightM, 1),
    apogeeTimeMs: apogee.timeMs,
    maxVelMps: roundMeasurement(maxVelMps, 1),
    maxAxialG: peakAxial && roundMeasurement(peakAxial.value, 2),
    durationS: endMs / 1000,
    hasLanded: landing !== undefined,
    sampleCount: samples.timeMs.length,
    quantities,
    hasTrack: recording.fixes.length > 0,
    isSimulated: recording.isSimulated ?? false,
    eventList,
    descentRates: measureDescentRates(profile, eventList, {
      apogeeTimeMs: apogee.timeMs,
      endMs,
    }),
    fingerprint: computeFingerprint(samples),
  };
};
