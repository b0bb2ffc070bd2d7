import type {ChargeDescentRates} from './flight';
import {CHARGE_EVENT_NAMES, findEvent, type RecordedEvent} from './flightEvent';
import {roundMeasurement} from './samples';
import {getRatePerS, type TimeSeries} from './timeSeries';

const BEFORE_WINDOW_MS = 3000;
/** The time that a parachute takes to open and settle. */
const SETTLING_TIME_MS = 3000;
const AFTER_WINDOW_END_MS = 10_000;
const MIN_WINDOW_MS = 1000;

/** `endMs` is the time of landing, or the end of the log. */
export const measureDescentRates = (
  altitude: TimeSeries,
  events: RecordedEvent[],
  {apogeeTimeMs, endMs}: {apogeeTimeMs: number; endMs: number},
): ChargeDescentRates[] => {
  const measureRate = (windowStartMs: number, windowEndMs: number) =>
    windowEndMs - windowStartMs < MIN_WINDOW_MS
      ? null
      : roundMeasurement(-getRatePerS(altitude, windowStartMs, windowEndMs), 1);

  const charges = CHARGE_EVENT_NAMES.flatMap((eventName, listIndex) => {
    const event = findEvent(events, eventName);
    return event ? [{channelIndex: listIndex + 1, timeMs: event.timeMs}] : [];
  });

  return charges.map(({channelIndex, timeMs}) => {
    // The window does not reach back over the apogee further than it must.
    const beforeStartMs = Math.max(
      timeMs - BEFORE_WINDOW_MS,
      Math.min(apogeeTimeMs, timeMs - MIN_WINDOW_MS),
    );
    // A backup charge during the settling time belongs to the same deployment.
    const laterTimesMs = charges
      .map(charge => charge.timeMs)
      .filter(laterMs => laterMs > timeMs + SETTLING_TIME_MS + MIN_WINDOW_MS);
    const afterEndMs = Math.min(
      timeMs + AFTER_WINDOW_END_MS,
      endMs,
      ...laterTimesMs,
    );
    const afterStartMs = Math.min(
      timeMs + SETTLING_TIME_MS,
      (timeMs + afterEndMs) / 2,
    );
    return {
      channelIndex,
      beforeMps: measureRate(beforeStartMs, timeMs),
      afterMps: measureRate(afterStartMs, afterEndMs),
    };
  });
};
