import {memo, type ReactNode} from 'react';
import {Banner, Hero, RingGauge} from '../../components';
import type {CompleteFlight} from '../../domain/flights/flight';
import {
  createQuantity,
  formatAcceleration,
  formatDuration,
  formatHeight,
  formatSpeed,
} from '../../domain/format';
import {useUnits} from '../../hooks/storeHooks';

interface FlightHeroProps {
  flight: CompleteFlight;
  children: ReactNode;
}

/** Memoized, because the hero renders with every move of the chart's cursor. */
const ApogeeGauge = memo(({flight}: {flight: CompleteFlight}) => (
  <RingGauge
    progress={1}
    label={flight.kind === 'tracker' ? 'GPS apogee' : 'Apogee'}
    value={formatHeight(flight.apogeeM, useUnits())}
    caption="above pad"
  />
));

export const FlightHero = ({flight, children}: FlightHeroProps) => {
  const units = useUnits();
  return (
    <Hero
      gauge={<ApogeeGauge flight={flight} />}
      left={{
        label: 'Top speed',
        quantity: formatSpeed(flight.maxVelMps, units),
      }}
      right={
        flight.maxAxialG === null
          ? {
              label: 'Duration',
              quantity: createQuantity(formatDuration(flight.durationS * 1000)),
            }
          : {
              label: 'Top accel.',
              quantity: formatAcceleration(flight.maxAxialG),
            }
      }>
      {flight.isSimulated && (
        <Banner
          tone="caution"
          icon="flask-outline"
          title="Simulated flight"
          message="The tracker made up this flight for practice. The rocket did not fly."
        />
      )}
      {children}
    </Hero>
  );
};
