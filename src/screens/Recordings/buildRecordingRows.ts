import sortBy from 'lodash/sortBy';
import type {DeviceListing} from '../../core/transfers/deviceListings.selectors';
import type {Device} from '../../domain/devices/device';
import {
  type CompleteFlight,
  type IncompleteFlight,
  isCompleteFlight,
  type Launch,
} from '../../domain/flights/flight';
import type {FlightListEntry} from '../../protocol/messages';

type RowContent = {key: string} & (
  | {type: 'deviceHeader'; listing: DeviceListing}
  | {type: 'newFlight'; device: Device; entry: FlightListEntry}
  | {type: 'unfinishedHeader'}
  | {type: 'download'; flight: IncompleteFlight}
  | {type: 'launchHeader'; launch: Launch}
  | {type: 'storedFlight'; flight: CompleteFlight}
);

/** Consecutive rows are drawn as one card, so that a long card is virtualized too. */
export type RecordingRow = RowContent & {isFirst: boolean; isLast: boolean};

const createDownloadRow = (flight: IncompleteFlight): RowContent => ({
  type: 'download',
  key: flight.id,
  flight,
});

const createDeviceCard = (listing: DeviceListing): RowContent[] => {
  const {device, missingFlights} = listing;
  return [
    {type: 'deviceHeader', key: device.id, listing},
    ...missingFlights.map(({entry, download}): RowContent => {
      const key = `${device.id}:${entry.flightId}`;
      return download
        ? createDownloadRow(download)
        : {type: 'newFlight', key, device, entry};
    }),
  ];
};

const createUnfinishedCard = (
  listings: DeviceListing[],
  launches: Launch[],
): RowContent[] => {
  const listedIds = new Set(
    listings.flatMap(({missingFlights}) =>
      missingFlights.map(({download}) => download?.id),
    ),
  );
  const rows = launches
    .flatMap(({flights}) => flights)
    .flatMap(flight =>
      isCompleteFlight(flight) || listedIds.has(flight.id)
        ? []
        : createDownloadRow(flight),
    );
  return rows.length === 0
    ? []
    : [{type: 'unfinishedHeader', key: 'unfinished'}, ...rows];
};

const createLaunchCard = (launch: Launch): RowContent[] => {
  const flights = launch.flights.filter(isCompleteFlight);
  if (flights.length === 0) {
    return [];
  }
  const key = `launch:${launch.id}`;
  return [
    {type: 'launchHeader', key, launch: {...launch, flights}},
    ...flights.map((flight): RowContent => ({
      type: 'storedFlight',
      key: flight.id,
      flight,
    })),
  ];
};

/** Connected devices, starting with `firstDeviceId`; then other unfinished downloads; then launches. */
export const buildRecordingRows = (
  listings: DeviceListing[],
  launches: Launch[],
  firstDeviceId: string | undefined,
): RecordingRow[] =>
  [
    ...sortBy(listings, ({device}) => device.id !== firstDeviceId).map(
      createDeviceCard,
    ),
    createUnfinishedCard(listings, launches),
    ...launches.map(createLaunchCard),
  ].flatMap(rows =>
    rows.map((row, index) => ({
      ...row,
      isFirst: index === 0,
      isLast: index === rows.length - 1,
    })),
  );
