import range from 'lodash/range';
import {selectFollowedTracker} from '../../src/core/tracking/tracking.selectors';
import {type GeoPoint, getDestination} from '../../src/domain/geo';
import type {PhonePosition} from '../../src/domain/phonePosition';
import type {Track} from '../../src/domain/tracking/track';
import type {AppHarness} from '../harness/AppHarness';
import {
  type FlightOptions,
  SHORT_FLIGHT_OPTIONS,
} from '../simulator/flight/FlightOptions';
import {getPositionFromSite} from '../simulator/launchSite';
import type {Simulation} from '../simulator/Simulation';

type TrackerOptions = Parameters<Simulation['addTracker']>[0];

const EXTREME_PACKET_COUNT = 90;
const FLIGHT_TIMEOUT_MS = 300_000;
/** Longer than the radio link takes to count as lost. */
const LINK_LOSS_MS = 35_000;
const LONG_TRACKER_NAME = 'Sustainer nose cone, backup beacon';

const getFollowedTrack = (harness: AppHarness): Track | undefined =>
  selectFollowedTracker(harness.getState())?.track;

/** A saved tracker on the pad, heard only by the connected ground station, with the phone nearby. */
export const setUpOnPad = async (
  harness: AppHarness,
  options?: TrackerOptions,
) => {
  const tracker = harness.simulation.addTracker(options);
  const station = harness.simulation.addGroundStation();
  const phonePosition = getPositionFromSite(25, 250);
  harness.phone.setPosition({
    ...phonePosition,
    altitude: {valueM: phonePosition.altitudeM, datum: 'seaLevel'},
  });
  await harness.connectDevice(tracker, station);
  await harness.advanceTime(1000);
  tracker.setInRange(false);
  await harness.advanceTime(7000);
  return {tracker, station};
};

/** Flies until the rocket has descended to `heightM`. */
export const setUpDescent = async (
  harness: AppHarness,
  heightM: number,
  options?: TrackerOptions,
  flightOptions?: Partial<FlightOptions>,
) => {
  const devices = await setUpOnPad(harness, options);
  const rocket = harness.simulation.launchRocket({
    ...flightOptions,
    devices: [devices.tracker],
  });
  await harness.waitUntil(() => {
    const state = rocket.getState();
    return (
      rocket.hasLanded ||
      (state.phase === 'descent' && state.heightM <= heightM)
    );
  }, FLIGHT_TIMEOUT_MS);
  return {...devices, rocket};
};

export const setUpLanded = async (harness: AppHarness) => {
  const setup = await setUpDescent(harness, 0, {}, SHORT_FLIGHT_OPTIONS);
  await harness.waitUntil(() => getFollowedTrack(harness)?.phase === 'landed');
  return setup;
};

/** The link is lost at 150 m on the way down, and the rocket has since landed unheard. */
export const setUpLostInAir = async (harness: AppHarness) => {
  const setup = await setUpDescent(harness, 0, {radioLossHeightM: 150});
  await harness.advanceTime(LINK_LOSS_MS);
  return setup;
};

/** Puts the phone `distanceM` southwest of `target`. */
export const walkTo = (
  {phone}: AppHarness,
  target: GeoPoint,
  distanceM: number,
  details?: Partial<PhonePosition>,
): void =>
  phone.setPosition({...getDestination(target, distanceM, 225), ...details});

/** A tracker that falls through 30,000 m, 120 km from the site. */
export const setUpExtremeValues = async (harness: AppHarness) => {
  const position = {...getPositionFromSite(120_000, 305), altitudeM: 33_000};
  const tracker = harness.simulation.addTracker({
    name: LONG_TRACKER_NAME,
    serial: 4_021_077,
    position,
  });

  const station = harness.simulation.addGroundStation({
    name: 'Flight line base with the tall mast',
  });
  harness.phone.setPosition(getPositionFromSite(25, 250));
  await harness.connectDevice(station, tracker);
  tracker.setInRange(false);
  tracker.playScript(
    range(EXTREME_PACKET_COUNT).map(index => ({
      timeMs: index * 1000,
      packet: {
        altitudeM: position.altitudeM - 312 * index,
        verticalSpeedMps: -312,
        horizontalSpeedMps: 148,
      },
    })),
  );
  await harness.advanceTime(8000);
  return {tracker, station};
};

export const denyLocation = async (harness: AppHarness): Promise<void> => {
  harness.phone.permissions.statuses.location = 'denied';
  await harness.services.recovery.phoneLocator.requestPermission();
};
