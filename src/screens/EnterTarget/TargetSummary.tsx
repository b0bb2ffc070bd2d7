import {shallowEqual} from 'react-redux';
import {Banner} from '../../components';
import {selectSightLine} from '../../core/recovery/origin.selectors';
import {
  formatCoordinates,
  formatDistance,
  spellCompassPoint,
} from '../../domain/format';
import type {EnteredTarget} from '../../domain/recovery/enteredTarget';
import {ORIGIN_LABELS} from '../../domain/recovery/origin';
import {useAppSelector, useUnits} from '../../hooks/storeHooks';

/** A target further away than this usually has a missing sign or swapped values. */
const MAX_PLAUSIBLE_DISTANCE_M = 200_000;

/** Shows how the text was read, so that a typing mistake is seen before the walk. */
export const TargetSummary = ({target}: {target: EnteredTarget}) => {
  const units = useUnits();
  const sightLine = useAppSelector(
    state => selectSightLine(state, target),
    shallowEqual,
  );
  const coordinates = formatCoordinates(target);
  const message = sightLine
    ? `${coordinates} is ${formatDistance(sightLine.distanceM, units).text} ${spellCompassPoint(sightLine.bearingDeg)} ${ORIGIN_LABELS[sightLine.originKind]}.`
    : coordinates;
  // A banner announces each new title, so the titles hold no typed digits.
  return sightLine && sightLine.distanceM > MAX_PLAUSIBLE_DISTANCE_M ? (
    <Banner
      tone="caution"
      title="That is a long way"
      message={`${message} Check the minus signs and the order.`}
    />
  ) : (
    <Banner
      tone="good"
      title={
        target.searchRadiusM === undefined
          ? 'Position recognized'
          : 'Predicted landing recognized'
      }
      message={message}
    />
  );
};
