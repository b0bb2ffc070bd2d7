import {METERS_PER_FOOT} from '../../src/domain/format/units';
import type {ReceivedPacket} from '../../src/domain/tracking/track';

const FIX_CODES = {none: 0, '2d': 2, '3d': 3};

const toFeet = (valueM: number): string =>
  (valueM / METERS_PER_FOOT).toFixed(1);

/** Writes packets as a Featherweight on-board log. */
export const formatTrackerCsv = (packets: ReceivedPacket[]): string =>
  [
    'UTCTIME,UNIXTIME,ALT,LAT,LON,#SATS,FIX,HORZV,VERTV,HEAD,FLAGS,>40,>32,>24,RSSI,BATT',
    ...packets.map(({packet, receivedAt}) =>
      [
        new Date(receivedAt).toISOString(),
        0,
        toFeet(packet.altitudeM),
        packet.lat.toFixed(5),
        packet.lon.toFixed(5),
        packet.satelliteCount,
        FIX_CODES[packet.fix],
        toFeet(packet.horizontalSpeedMps),
        toFeet(packet.verticalSpeedMps),
        '0,3,1,5,2,-60',
        packet.batteryV,
      ].join(),
    ),
    '',
  ].join('\n');
