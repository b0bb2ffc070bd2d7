import max from 'lodash/max';
import sumBy from 'lodash/sumBy';
import {Card, Hero, RingGauge, StateMessage} from '../../components';
import type {DeviceListing} from '../../core/transfers/deviceListings.selectors';
import {isCompleteFlight, type Launch} from '../../domain/flights/flight';
import {formatCount, formatHeight, formatQuantity} from '../../domain/format';
import type {UnitSystem} from '../../domain/settings';
import {HeroMessage} from '../shared/transfers/HeroMessage';
import {getRemainingSizeReading} from '../shared/transfers/transferReadings';

interface LibraryHeroProps {
  listings: DeviceListing[];
  launches: Launch[];
  units: UnitSystem;
}

const CONNECT_HINT =
  'Connect a flight computer or an original tracker to download its flights.';

const describeListings = (listings: DeviceListing[], storedCount: number) => {
  const missingFlights = listings.flatMap(listing => listing.missingFlights);
  if (listings.length === 0) {
    return {title: 'Your flights', message: CONNECT_HINT};
  }
  if (missingFlights.length > 0) {
    return {
      title: `${formatCount(missingFlights.length, 'flight')} to download`,
      message: 'The devices keep their own copies.',
    };
  }
  if (listings.some(({list}) => list === null)) {
    return {
      title: 'Looking for new flights',
      message: 'Keep the devices switched on and close to the phone.',
    };
  }
  if (listings.some(({list}) => list?.state === 'failed')) {
    return {
      title: 'A device did not list its flights',
      message: 'It may hold some that are not on this phone.',
    };
  }
  return storedCount === 0
    ? {title: 'No flights yet', message: 'After a flight, tap Download all.'}
    : {
        title: 'Nothing left to download',
        message: 'Tap a flight to review it.',
      };
};

/** What the phone holds and what it lacks, shown while no download is under way. */
export const LibraryHero = ({listings, launches, units}: LibraryHeroProps) => {
  if (listings.length === 0 && launches.length === 0) {
    return (
      <Card>
        <StateMessage
          icon="chart-line"
          title="No flights yet"
          message={`${CONNECT_HINT} You can also import Blue Raven, Featherweight and Altus Metrum logs, and Downrange exports.`}
        />
      </Card>
    );
  }
  const flightsByLaunch = launches
    .map(({flights}) => flights.filter(isCompleteFlight))
    .filter(flights => flights.length > 0);
  const flights = flightsByLaunch.flat();
  const missingFlights = listings.flatMap(listing => listing.missingFlights);
  const knownCount = flights.length + missingFlights.length;
  const hasMissingFlights = missingFlights.length > 0;
  const highestApogeeM =
    max(
      flights
        .filter(({isSimulated}) => !isSimulated)
        .map(({apogeeM}) => apogeeM),
    ) ?? null;

  return (
    <Hero
      gauge={
        <RingGauge
          progress={flights.length / Math.max(knownCount, 1)}
          label="Flights"
          value={formatQuantity(
            flights.length,
            hasMissingFlights ? `of ${knownCount}` : '',
          )}
          caption="saved"
        />
      }
      left={
        hasMissingFlights
          ? {
              label: listings.length === 1 ? 'Device' : 'Devices',
              quantity: formatQuantity(listings.length),
            }
          : {
              label: flightsByLaunch.length === 1 ? 'Launch' : 'Launches',
              quantity: formatQuantity(flightsByLaunch.length),
            }
      }
      right={
        hasMissingFlights
          ? getRemainingSizeReading(
              sumBy(missingFlights, ({entry}) => entry.byteCount),
            )
          : {
              label: 'Best apogee',
              quantity: formatHeight(highestApogeeM, units),
            }
      }>
      <HeroMessage {...describeListings(listings, flights.length)} />
    </Hero>
  );
};
