/** The charge event of each pyro channel, in channel order. */
export const CHARGE_EVENT_NAMES = [
  'channel1Fired',
  'channel2Fired',
  'channel3Fired',
  'channel4Fired',
] as const;

/** A recording stores the index of the name, so new names go at the end. */
export const FLIGHT_EVENT_NAMES = [
  'liftoff',
  'burnout',
  'apogee',
  'landing',
  'abort',
  ...CHARGE_EVENT_NAMES,
] as const;
export type FlightEventName = (typeof FLIGHT_EVENT_NAMES)[number];

export const FLIGHT_EVENT_LABELS: Record<FlightEventName, string> = {
  liftoff: 'Liftoff',
  burnout: 'Burnout',
  apogee: 'Apogee',
  landing: 'Landing',
  abort: 'Abort on tilt',
  channel1Fired: 'Channel 1 fired',
  channel2Fired: 'Channel 2 fired',
  channel3Fired: 'Channel 3 fired',
  channel4Fired: 'Channel 4 fired',
};

export interface RecordedEvent {
  /** From liftoff. */
  timeMs: number;
  name: FlightEventName;
}

export interface FlightEvent extends RecordedEvent {
  /** Above the pad, with pressure spikes removed. */
  heightM: number;
}

export const findEvent = <Event extends RecordedEvent>(
  events: readonly Event[],
  name: FlightEventName,
): Event | undefined => events.find(event => event.name === name);
