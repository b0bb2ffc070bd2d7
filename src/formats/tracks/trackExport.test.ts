import {XMLParser, XMLValidator} from 'fast-xml-parser';
import {PacketSeries} from '../../../test/tracking/PacketSeries';
import {formatGpx, formatKml} from './trackExport';

const parseXml = (xml: string) =>
  new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    htmlEntities: true,
  }).parse(xml);
const getNames = (elements: {name: string}[]) => elements.map(({name}) => name);

const landedTrack = new PacketSeries().fly().buildTrack();
const liveTrack = new PacketSeries()
  .move(5)
  .move(10, 100)
  .move(20, -10, 5)
  .buildTrack();

describe('track export', () => {
  it('writes every fix to GPX with its elevation and time', () => {
    const points = parseXml(formatGpx('Flight', landedTrack)).gpx.trk.trkseg
      .trkpt;
    expect(points).toHaveLength(landedTrack.points.length);
    expect(points[0]).toEqual({
      lat: '40.5000000',
      lon: '-119.0000000',
      ele: 1200,
      time: '2026-09-12T17:00:05.000Z',
    });
  });

  it('omits the time of a fix without one', () => {
    expect(
      formatGpx('Flight', {
        points: [{lat: 1, lon: 2, altitudeM: 3, timeMs: null}],
      }),
    ).not.toContain('<time>');
  });

  it('writes KML coordinates as longitude, latitude and altitude', () => {
    const {LineString} = parseXml(
      formatKml('Flight', landedTrack),
    ).kml.Document.Placemark.at(-1);
    expect(LineString.altitudeMode).toBe('absolute');
    expect(LineString.coordinates.split('\n')[0]).toBe(
      '-119.0000000,40.5000000,1200.00',
    );
  });

  it('names a prediction as such, and no landing, during the flight', () => {
    expect(getNames(parseXml(formatGpx('Flight', liveTrack)).gpx.wpt)).toEqual([
      'Pad',
      'Highest position',
      'Last known position',
      'Predicted landing',
    ]);
  });

  it.each([formatGpx, formatKml])(
    'keeps markup and control characters in a name as text',
    format => {
      const xml = format('</name><a href="x">&\u0000🚀', landedTrack);
      const {gpx, kml} = parseXml(xml);
      expect(XMLValidator.validate(xml)).toBe(true);
      expect((gpx?.trk ?? kml.Document).name).toBe('</name><a href="x">& 🚀');
    },
  );
});
