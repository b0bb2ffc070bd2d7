import {QUANTITIES} from '../../domain/flights/samples';
import {describeMissingQuantities} from './describeFlight';

const IMPORTED_FLIGHT = {kind: 'altimeter', source: {type: 'import'}} as const;

test('a flight with every quantity needs no explanation', () => {
  const flight = {...IMPORTED_FLIGHT, quantities: [...QUANTITIES]};
  expect(describeMissingQuantities(flight)).toBeNull();
});

test('each missing view is named, with the cause', () => {
  expect(
    describeMissingQuantities({
      ...IMPORTED_FLIGHT,
      quantities: ['altitudeM', 'verticalSpeedMps', 'accelAxialG'],
    }),
  ).toBe(
    'There is no lateral acceleration and no tilt replay, because the imported file does not hold that data.',
  );
});
