import type {Generation} from '../../src/domain/devices/device';
import type {RadioChannel} from '../../src/domain/radio/channelPlans';
import type {AppHarness} from '../harness/AppHarness';
import type {SimulatedTracker} from '../simulator/devices/SimulatedTracker';
import {getPositionFromSite} from '../simulator/launchSite';

/** Long enough for the reads that follow a connect, and for the first packets. */
const SETTLING_TIME_MS = 2500;

export const OTHER_FLYER = {
  serial: 4411,
  channel: {plan: 'hop240', channel: 3},
} as const;

const CLUB_TRACKERS: {
  serial: number;
  channel: RadioChannel;
  distanceM: number;
}[] = [
  {serial: 5127, channel: {plan: 'hop240', channel: 6}, distanceM: 2400},
  {serial: 4890, channel: {plan: 'hop240', channel: 58}, distanceM: 160},
  {serial: 6034, channel: {plan: 'hop240', channel: 187}, distanceM: 11_000},
  {serial: 3981, channel: {plan: 'planB', channel: 21}, distanceM: 420},
  {serial: 733, channel: {plan: 'original', channel: 2}, distanceM: 240},
  {serial: 512, channel: {plan: 'original', channel: 40}, distanceM: 5200},
];

/** Puts other flyers' trackers on all three plans, and returns the one of OTHER_FLYER. */
export const addOtherFlyers = ({simulation}: AppHarness): SimulatedTracker => {
  CLUB_TRACKERS.forEach(({distanceM, ...options}, index) =>
    simulation.addOtherFlyerTracker({
      ...options,
      position: getPositionFromSite(distanceM, 50 * index),
    }),
  );
  return simulation.addOtherFlyerTracker({
    ...OTHER_FLYER,
    position: getPositionFromSite(300, 340),
  });
};

interface Generations {
  tracker?: Generation;
  station?: Generation;
}

/** Connects a tracker and a ground station that are on the same channel. */
export const connectRadioPair = async (
  harness: AppHarness,
  generations: Generations = {},
) => {
  const {simulation, phone} = harness;
  const channel: RadioChannel = Object.values(generations).includes('original')
    ? {plan: 'original', channel: 12}
    : {plan: 'hop240', channel: 112};
  const tracker = simulation.addTracker({
    generation: generations.tracker,
    channel,
  });
  const station = simulation.addGroundStation({
    generation: generations.station,
    channel,
  });
  phone.setPosition(getPositionFromSite(12, 220));
  await harness.connectDevice(tracker, station);
  await harness.advanceTime(SETTLING_TIME_MS);
  return {tracker, station, ownChannel: channel};
};

export const scanAllChannels = (
  harness: AppHarness,
  {deviceId}: {deviceId: string},
): Promise<void> =>
  harness.waitForResult(harness.services.radio.scanner.scanChannels(deviceId));
