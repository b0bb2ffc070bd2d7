import {strFromU8, unzipSync} from 'fflate';
import {parse} from 'papaparse';
import {addAltimeterFlight} from '../../dev/scenarios/reviewFlights';
import {SHORT_FLIGHT_OPTIONS} from '../../dev/simulator/flight/FlightOptions';
import {DEFAULT_DEPLOYMENT_CONFIG} from '../../src/domain/flightComputer/deploymentConfig';
import {
  createRenderHarness,
  openScreen,
  pressControl,
  renderApp,
} from '../support/renderApp';

test('acceptance check 10: Export shares a zip with the CSV and the deployment settings', async () => {
  const harness = createRenderHarness();
  await harness.launchApp();
  const flight = await addAltimeterFlight(harness, {
    ...SHORT_FLIGHT_OPTIONS,
    deploymentConfig: {...DEFAULT_DEPLOYMENT_CONFIG, abortTiltDeg: 75},
  });
  await renderApp(harness);
  await openScreen('FlightReview', {flightId: flight.id});

  await pressControl('Export');
  await harness.waitUntil(() => harness.phone.sharedFiles.length > 0);

  const files = unzipSync(harness.phone.sharedFiles[0].bytes);
  const {data: rows} = parse<Record<string, number>>(
    strFromU8(files['flight.csv']),
    {header: true, dynamicTyping: true, skipEmptyLines: true},
  );
  expect(rows.filter(row => row.altitude_m !== null)).toHaveLength(
    flight.sampleCount,
  );
  expect(rows[0].accel_axial_g).toBeCloseTo(1, 1);
  expect(rows[0].accel_lateral_g).toBeCloseTo(0, 1);
  expect(
    JSON.parse(strFromU8(files['deployment-settings.json'])),
  ).toMatchObject({
    abortTiltDeg: 75,
    channels: DEFAULT_DEPLOYMENT_CONFIG.channels,
  });
});
