import type {GeoPoint} from '../geo';

const LINK_PATTERN = /(?:https?:\/\/|geo:)\S+/gi;
const NUMBER = String.raw`(-?\d{1,3}(?:\.\d+)?)(?![\d.]?\d)`;
const PAIR = `${NUMBER},[+ ]?${NUMBER}`;

/** A link's pin comes before the center of its view, which can lie elsewhere. */
const COORDINATE_PATTERNS = [
  `!3d${NUMBER}!4d${NUMBER}`,
  `[?&](?:q|query|daddr|destination|coordinate)=(?:loc:)?${PAIR}`,
  `[?&]mlat=${NUMBER}&mlon=${NUMBER}`,
  `/(?:place|search)/${PAIR}`,
  `^geo:(?://)?${PAIR}`,
  `[?&]ll=${PAIR}`,
  `/@${PAIR}`,
  String.raw`#map=\d+/${NUMBER}/${NUMBER}`,
].map(pattern => new RegExp(pattern, 'i'));

const findLinks = (text: string): string[] => text.match(LINK_PATTERN) ?? [];

export const hasLink = (text: string): boolean => findLinks(text).length > 0;

/** Searches from the end, because a shared position has its link after the tracker's name. */
export const findLinkCoordinates = (text: string): GeoPoint | null => {
  for (const link of findLinks(text).reverse()) {
    const decodedLink = link.replace(/%2C/gi, ',').replace(/%20/g, ' ');
    for (const pattern of COORDINATE_PATTERNS) {
      const match = pattern.exec(decodedLink);
      if (match) {
        return {lat: Number(match[1]), lon: Number(match[2])};
      }
    }
  }
  return null;
};

const formatPair = ({lat, lon}: GeoPoint): string =>
  `${lat.toFixed(5)},${lon.toFixed(5)}`;

/**
 * An RFC 5870 URI, which opens without a network. iOS reads the path and
 * mishandles Android's `geo:0,0?q=` form; Android drops a pin only for `q`.
 */
export const createGeoUri = (point: GeoPoint): string =>
  `geo:${formatPair(point)}?q=${formatPair(point)}`;

/** For messages: messaging apps on iOS do not make a `geo:` URI tappable. */
export const createMapLink = (point: GeoPoint): string =>
  `https://maps.google.com/?q=${formatPair(point)}`;
