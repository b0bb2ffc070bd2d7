import type {Reading} from '../../../components';
import {formatBearing, formatDistance} from '../../../domain/format';
import {DISTANCE_LABELS} from '../../../domain/recovery/origin';
import type {SightLine} from '../../../domain/recovery/sightLine';
import type {UnitSystem} from '../../../domain/settings';

/** Distance and bearing; empty without `sightLine`. */
export const getSightLineReadings = (
  sightLine: SightLine | null,
  units: UnitSystem,
): Reading[] =>
  sightLine
    ? [
        {
          label: DISTANCE_LABELS[sightLine.originKind],
          quantity: formatDistance(sightLine.distanceM, units),
        },
        {label: 'Bearing', quantity: formatBearing(sightLine.bearingDeg)},
      ]
    : [];
