import {shallowEqual} from 'react-redux';
import {Banner} from '../../components';
import {selectSightLine} from '../../core/recovery/origin.selectors';
import {
  formatCoordinates,
  formatDistance,
  spellCompassPoint,
} from '../../domain/format';
import type {GeoPoint} from '../../domain/geo';
import {ORIGIN_LABELS} from '../../domain/recovery/origin';
import {useAppSelector, useUnits} from '../../hooks/storeHooks';

/** A target further away than this usually has a missing sign or swapped values. */
const MAX_PLAUSIBLE_DISTANCE_M = 200_000;

/** Shows how the text was read, so that a typing mistake is seen before the walk. */
export const TargetSummary = ({point}: {point: GeoPoint}) => {
  const units = useUnits();
  const sightLine = useAppSelector(
    state => selectSightLine(state, point),
    shallowEqual,
  );
  const title = `Read as ${formatCoordinates(point)}`;
  if (sightLine === null) {
    return <Banner tone="good" title={title} />;
  }
  const {distanceM, bearingDeg, originKind} = sightLine;
  const direction = `${formatDistance(distanceM, units).text} ${spellCompassPoint(bearingDeg)} ${ORIGIN_LABELS[originKind]}.`;
  return distanceM > MAX_PLAUSIBLE_DISTANCE_M ? (
    <Banner
      tone="caution"
      title={title}
      message={`${direction} That is a long way: check the minus signs and the order.`}
    />
  ) : (
    <Banner tone="good" title={title} message={direction} />
  );
};
