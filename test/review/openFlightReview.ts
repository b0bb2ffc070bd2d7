import {addAltimeterFlight} from '../../dev/scenarios/reviewFlights';
import {SHORT_FLIGHT_OPTIONS} from '../../dev/simulator/flight/FlightOptions';
import type {AppHarness} from '../../dev/harness/AppHarness';
import type {CompleteFlight} from '../../src/domain/flights/flight';
import {createRenderHarness, openScreen, renderApp} from '../support/renderApp';

export const addShortFlight: typeof addAltimeterFlight = (harness, options) =>
  addAltimeterFlight(harness, {...SHORT_FLIGHT_OPTIONS, ...options});

/** Renders the app on the review of the flight that `addFlights` returns. */
export const openFlightReview = async (
  addFlights: (harness: AppHarness) => Promise<CompleteFlight> = addShortFlight,
) => {
  const harness = createRenderHarness();
  await harness.launchApp();
  const flight = await addFlights(harness);
  await renderApp(harness);
  await openScreen('FlightReview', {flightId: flight.id});
  await harness.advanceTime(300);
  return {harness, flight};
};
