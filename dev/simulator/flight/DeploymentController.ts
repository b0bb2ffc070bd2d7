import type {
  ChannelDeployment,
  DeploymentConfig,
} from '../../../src/domain/flightComputer/deploymentConfig';
import {
  CHARGE_EVENT_NAMES,
  type FlightEventName,
  type RecordedEvent,
} from '../../../src/domain/flights/flightEvent';
import type {FlightState} from './FlightState';
import type {Parachute} from './getNextFlightState';

interface PyroOutputs {
  isChannelArmed(index: number): boolean;
  /** Returns whether a charge went off, which needs continuity. */
  fireChannel(index: number): boolean;
}

/** Outputs that are all armed and all hold a charge. */
export const LOADED_OUTPUTS: PyroOutputs = {
  isChannelArmed: () => true,
  fireChannel: () => true,
};

type ActiveChannel = Exclude<ChannelDeployment, {trigger: 'off'}>;

const getStartCondition = (channel: ActiveChannel) =>
  channel.trigger === 'timeAfterEvent' ? channel.event : channel.trigger;

/** A channel that starts from burnout lights a motor or separates a stage, and ejects nothing. */
const PARACHUTES_BY_CONDITION = {
  liftoff: 'drogue',
  burnout: null,
  apogee: 'drogue',
  descentAltitude: 'main',
} as const;

/** A flight computer's in-flight logic: it detects events and fires channels by its settings. */
export class DeploymentController {
  readonly events: RecordedEvent[] = [];

  private readonly eventTimesMs: Partial<Record<FlightEventName, number>> = {};
  private readonly thresholdTimesMs = new Map<number, number>();

  constructor(
    readonly config: DeploymentConfig,
    private readonly outputs: PyroOutputs,
  ) {}

  /** Returns the parachutes that were ejected in this step. */
  processState(state: FlightState): Parachute[] {
    this.detectEvents(state);
    const parachutes: Parachute[] = [];
    for (const channel of this.config.channels) {
      const {index} = channel;
      const eventName = CHARGE_EVENT_NAMES[index - 1];
      if (
        eventName === undefined ||
        channel.trigger === 'off' ||
        state.phase === 'landed' ||
        eventName in this.eventTimesMs ||
        state.timeMs < this.getFiringTimeMs(channel, state) ||
        !this.outputs.isChannelArmed(index)
      ) {
        continue;
      }
      this.recordEvent(eventName, state.timeMs);
      const parachute = PARACHUTES_BY_CONDITION[getStartCondition(channel)];
      if (this.outputs.fireChannel(index) && parachute !== null) {
        parachutes.push(parachute);
      }
    }
    return parachutes;
  }

  private detectEvents({timeMs, phase, isBurning, tiltDeg}: FlightState): void {
    const {isAbortOnTiltEnabled, abortTiltDeg, abortWindowS} = this.config;
    this.recordEvent('liftoff', 0);
    if (!isBurning) {
      this.recordEvent('burnout', timeMs);
    }
    if (
      isAbortOnTiltEnabled &&
      tiltDeg > abortTiltDeg &&
      timeMs <= abortWindowS * 1000
    ) {
      this.recordEvent('abort', timeMs);
    }
    if (phase === 'descent') {
      this.recordEvent('apogee', timeMs);
    }
    if (phase === 'landed') {
      this.recordEvent('landing', timeMs);
    }
  }

  private recordEvent(name: FlightEventName, timeMs: number): void {
    if (this.eventTimesMs[name] === undefined) {
      this.eventTimesMs[name] = timeMs;
      this.events.push({timeMs, name});
    }
  }

  /** Infinity while the channel's condition is unmet, and once an abort inhibits it. */
  private getFiringTimeMs(channel: ActiveChannel, state: FlightState): number {
    const delayMs = channel.delayS * 1000;
    if (channel.trigger === 'descentAltitude') {
      const {index, thresholdM} = channel;
      const isBelow = state.phase === 'descent' && state.heightM <= thresholdM;
      if (isBelow && !this.thresholdTimesMs.has(index)) {
        this.thresholdTimesMs.set(index, state.timeMs);
      }
      return (this.thresholdTimesMs.get(index) ?? Infinity) + delayMs;
    }
    const event =
      channel.trigger === 'timeAfterEvent' ? channel.event : channel.trigger;
    const abortTimeMs = this.eventTimesMs.abort;
    if (abortTimeMs !== undefined) {
      return event === 'apogee' ? abortTimeMs : Infinity;
    }
    return (this.eventTimesMs[event] ?? Infinity) + delayMs;
  }
}
