import escape from 'lodash/escape';
import type {GeoPoint} from '../../domain/geo';
import type {FullTrack, TrackFix} from '../../domain/tracking/track';

const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>';
/** Every character outside the Char production of XML 1.0, tabs and line ends aside. */
const NON_XML_CHARACTERS =
  /[^\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

interface Waypoint {
  name: string;
  position: GeoPoint | TrackFix;
}

const formatName = (name: string): string =>
  `<name>${escape(name.replace(NON_XML_CHARACTERS, ' '))}</name>`;

const listWaypoints = ({flight, lastFix, prediction}: FullTrack): Waypoint[] =>
  [
    {name: 'Pad', position: flight?.pad},
    {name: 'Highest position', position: flight?.apogee},
    flight?.landing
      ? {name: 'Landing', position: flight.landing}
      : {name: 'Last known position', position: lastFix},
    {name: 'Predicted landing', position: prediction},
  ].flatMap(({name, position}) => (position ? [{name, position}] : []));

const formatGpxPoint = (
  tag: string,
  position: Waypoint['position'],
  nameElement = '',
): string => {
  const fixElements =
    'timeMs' in position
      ? `<ele>${position.altitudeM.toFixed(2)}</ele><time>${new Date(position.timeMs).toISOString()}</time>`
      : '';
  return `<${tag} lat="${position.lat.toFixed(7)}" lon="${position.lon.toFixed(7)}">${fixElements}${nameElement}</${tag}>`;
};

/** GPX 1.1. Elevations are above mean sea level. */
export const formatGpx = (name: string, track: FullTrack): string =>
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

const formatKmlCoordinates = (position: Waypoint['position']): string =>
  `${position.lon.toFixed(7)},${position.lat.toFixed(7)}` +
  ('altitudeM' in position ? `,${position.altitudeM.toFixed(2)}` : '');

const formatKmlPlacemark = (
  name: string,
  geometry: 'Point' | 'LineString',
  positions: Waypoint['position'][],
): string => {
  const hasAltitude = positions.every(position => 'altitudeM' in position);
  return (
    `<Placemark>${formatName(name)}<${geometry}>` +
    `<altitudeMode>${hasAltitude ? 'absolute' : 'clampToGround'}</altitudeMode>` +
    `<coordinates>${positions.map(formatKmlCoordinates).join('\n')}</coordinates>` +
    `</${geometry}></Placemark>`
  );
};

/** KML 2.2. A line needs two positions, so a shorter track has waypoints only. */
export const formatKml = (name: string, track: FullTrack): string =>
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
