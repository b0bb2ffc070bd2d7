import escape from 'lodash/escape';
import type {GeoPoint} from '../../domain/geo';

const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>';
/** Control characters, and every other character that XML 1.0 forbids. */
const NON_XML_CHARACTERS =
  /[^\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

interface ExportedPosition extends GeoPoint {
  /** Above mean sea level. */
  altitudeM?: number;
  /** Unix time in milliseconds. */
  timeMs?: number | null;
}

/** `points` become the line; the optional fields become waypoints. */
export interface ExportedTrack {
  points: ExportedPosition[];
  flight?: Record<'pad' | 'apogee' | 'landing', ExportedPosition | null> | null;
  lastFix?: ExportedPosition | null;
  prediction?: ExportedPosition | null;
}

const formatName = (name: string): string =>
  `<name>${escape(name.replace(NON_XML_CHARACTERS, ' '))}</name>`;

const listWaypoints = ({flight, lastFix, prediction}: ExportedTrack) =>
  [
    {name: 'Pad', position: flight?.pad},
    {name: 'Highest position', position: flight?.apogee},
    flight?.landing
      ? {name: 'Landing', position: flight.landing}
      : {name: 'Last known position', position: lastFix},
    {name: 'Predicted landing', position: prediction},
  ].flatMap(({name, position}) => (position ? [{name, position}] : []));

const formatGpxPoint = (
  tag: 'wpt' | 'trkpt',
  {lat, lon, altitudeM, timeMs = null}: ExportedPosition,
  nameElement = '',
): string =>
  `<${tag} lat="${lat.toFixed(7)}" lon="${lon.toFixed(7)}">` +
  (altitudeM === undefined ? '' : `<ele>${altitudeM.toFixed(2)}</ele>`) +
  (timeMs === null ? '' : `<time>${new Date(timeMs).toISOString()}</time>`) +
  `${nameElement}</${tag}>`;

/** GPX 1.1. */
export const formatGpx = (name: string, track: ExportedTrack): string =>
  [
    XML_DECLARATION,
    '<gpx version="1.1" creator="Downrange" xmlns="http://www.topografix.com/GPX/1/1">',
    `<metadata>${formatName(name)}</metadata>`,
    ...listWaypoints(track).map(waypoint =>
      formatGpxPoint('wpt', waypoint.position, formatName(waypoint.name)),
    ),
    `<trk>${formatName(name)}<trkseg>`,
    ...track.points.map(point => formatGpxPoint('trkpt', point)),
    '</trkseg></trk>',
    '</gpx>',
    '',
  ].join('\n');

const formatKmlCoordinates = ({
  lat,
  lon,
  altitudeM = 0,
}: ExportedPosition): string =>
  `${lon.toFixed(7)},${lat.toFixed(7)},${altitudeM.toFixed(2)}`;

const formatKmlPlacemark = (
  name: string,
  geometry: 'Point' | 'LineString',
  positions: ExportedPosition[],
): string => {
  const hasAltitude = positions.every(({altitudeM}) => altitudeM !== undefined);
  return (
    `<Placemark>${formatName(name)}<${geometry}>` +
    `<altitudeMode>${hasAltitude ? 'absolute' : 'clampToGround'}</altitudeMode>` +
    `<coordinates>${positions.map(formatKmlCoordinates).join('\n')}</coordinates>` +
    `</${geometry}></Placemark>`
  );
};

/** KML 2.2. A line needs two positions, so a shorter track has waypoints only. */
export const formatKml = (name: string, track: ExportedTrack): string =>
  [
    XML_DECLARATION,
    '<kml xmlns="http://www.opengis.net/kml/2.2">',
    `<Document>${formatName(name)}`,
    ...listWaypoints(track).map(waypoint =>
      formatKmlPlacemark(waypoint.name, 'Point', [waypoint.position]),
    ),
    ...(track.points.length > 1
      ? [formatKmlPlacemark(name, 'LineString', track.points)]
      : []),
    '</Document>',
    '</kml>',
    '',
  ].join('\n');
