import type {ChannelDeployment} from '../flightComputer/deploymentConfig';
import type {CompleteFlight} from './flight';
import {CHARGE_EVENT_NAMES, findEvent} from './flightEvent';

export interface ChargeFiring {
  timeMs: number;
  heightM: number;
  /** Positive downward, negative while climbing; null when it could not be measured. */
  descentRateBeforeMps: number | null;
  descentRateAfterMps: number | null;
}

interface ChargeReport {
  channelIndex: number;
  /** Null when the flight's settings are unknown. */
  setting: ChannelDeployment | null;
  /** Null when the channel did not fire. */
  firing: ChargeFiring | null;
}

type ReportedFlight = Pick<
  CompleteFlight,
  'eventList' | 'descentRates' | 'deploymentConfigSnapshot'
>;

/** Lists, in channel order, every channel that was in use or fired. */
export const getDeploymentReport = (flight: ReportedFlight): ChargeReport[] =>
  CHARGE_EVENT_NAMES.map((eventName, listIndex): ChargeReport => {
    const channelIndex = listIndex + 1;
    const event = findEvent(flight.eventList, eventName);
    const rates = flight.descentRates.find(
      entry => entry.channelIndex === channelIndex,
    );
    return {
      channelIndex,
      setting: flight.deploymentConfigSnapshot?.channels[listIndex] ?? null,
      firing: event
        ? {
            timeMs: event.timeMs,
            heightM: event.heightM,
            descentRateBeforeMps: rates?.beforeMps ?? null,
            descentRateAfterMps: rates?.afterMps ?? null,
          }
        : null,
    };
  }).filter(
    ({setting, firing}) =>
      firing !== null || (setting !== null && setting.trigger !== 'off'),
  );
