import {type ReactNode, useState} from 'react';
import {Banner, type Reading, TileRow, ValueTile} from '../../components';
import {
  formatAngle,
  formatBearing,
  formatDistance,
  formatHeight,
} from '../../domain/format';
import {isAirborne} from '../../domain/flightPhase';
import type {GeoPoint} from '../../domain/geo';
import {
  isApproaching,
  isPositionTooCoarse,
  isTargetNear,
} from '../../domain/recovery/approach';
import type {PointerTarget} from '../../domain/recovery/pointerTargets';
import type {SightLine} from '../../domain/recovery/sightLine';
import type {UnitSystem} from '../../domain/settings';
import {getLinkState} from '../../domain/tracking/radioLink';
import type {TrackerView} from '../../hooks/recovery/useTrackerView';
import {useUnits} from '../../hooks/storeHooks';
import {LIVE_CHARGES_WARNING} from '../shared/recovery/liveChargesWarning';
import {LocationNotice} from '../shared/recovery/LocationNotice';
import {LostInAirBanner} from '../shared/recovery/LostInAirBanner';
import {PointerHero} from './PointerHero';
import {CoarsePositionNotice, NoCompassNotice} from './PointerNotices';
import {SignalTrendRow} from './SignalTrendRow';
import {useHeading} from './useHeading';

interface PointerGuidanceProps {
  origin: GeoPoint;
  target: PointerTarget;
  sightLine: SightLine;
  view: TrackerView | null;
  /** The target picker. */
  children: ReactNode;
}

const NEAR_MESSAGES = {
  rocket: 'The rocket is near',
  prediction: 'You are at the predicted landing',
  pad: 'The pad is near',
  entered: 'The target is near',
};

const useIsNear = (sightLine: SightLine): boolean => {
  const [wasNear, setWasNear] = useState(false);
  const isNear = isTargetNear(sightLine, wasNear);
  if (isNear !== wasNear) {
    setWasNear(isNear);
  }
  return isNear;
};

/** Null for a rocket that is flying overhead. */
const getNearMessage = (
  {kind, searchRadiusM}: PointerTarget,
  view: TrackerView | null,
) => {
  if (kind === 'rocket' && view && isAirborne(view.readout.phase)) {
    return view.readout.isLostInAir ? 'It was last seen above here' : null;
  }
  return NEAR_MESSAGES[searchRadiusM === null ? kind : 'prediction'];
};

/** Elevation and height describe the rocket; a prediction has its search radius instead. */
const getTargetReadings = (
  {kind, searchRadiusM, staleAgeMs: ageMs}: PointerTarget,
  {elevationDeg}: SightLine,
  view: TrackerView | null,
  units: UnitSystem,
): Reading[] => {
  if (searchRadiusM !== null) {
    return [
      {label: 'Search radius', quantity: formatDistance(searchRadiusM, units)},
    ];
  }
  if (kind !== 'rocket' || view === null) {
    return [];
  }
  const {heightLabel, heightM} = view.readout;
  return [
    {label: 'Elevation', quantity: formatAngle(elevationDeg), ageMs},
    {label: heightLabel, quantity: formatHeight(heightM, units), ageMs},
  ];
};

export const PointerGuidance = ({
  origin,
  target,
  sightLine,
  view,
  children,
}: PointerGuidanceProps) => {
  const units = useUnits();
  const heading = useHeading(origin);
  const nearMessage = useIsNear(sightLine)
    ? getNearMessage(target, view)
    : null;
  // Entered coordinates have no track that could remember a dismissed dialog.
  const isChargeWarningDue =
    target.kind === 'entered' &&
    isApproaching(sightLine, target.searchRadiusM ?? 0);
  const hasNotice =
    isChargeWarningDue ||
    heading.isCompassUnavailable ||
    isPositionTooCoarse(sightLine) ||
    sightLine.originKind !== 'phone' ||
    view?.tracker.source === 'monitored' ||
    view?.readout.isLostInAir === true;
  const isAtPrediction = target.kind === 'prediction' && nearMessage !== null;
  const link = view?.tracker.link;
  const isClosingIn =
    target.kind === 'rocket' &&
    view?.readout.phase === 'landed' &&
    isApproaching(sightLine);

  return (
    <PointerHero
      target={target}
      sightLine={sightLine}
      heading={heading}
      nearMessage={nearMessage}
      isCompact={hasNotice}
      units={units}>
      {isChargeWarningDue && <Banner tone="danger" {...LIVE_CHARGES_WARNING} />}
      {view && !isAtPrediction && <LostInAirBanner view={view} />}
      {heading.isCompassUnavailable && nearMessage === null && (
        <NoCompassNotice isWalking={heading.trueDeg !== null} />
      )}
      {isPositionTooCoarse(sightLine) && (
        <CoarsePositionNotice errorM={sightLine.combinedErrorM} />
      )}
      {isClosingIn &&
        link &&
        getLinkState(link, view.nowMs) === 'connected' && (
          <SignalTrendRow link={link} nowMs={view.nowMs} />
        )}
      {nearMessage === null && (
        <TileRow>
          <ValueTile
            label="Bearing"
            quantity={formatBearing(sightLine.bearingDeg)}
            ageMs={target.kind === 'rocket' ? target.staleAgeMs : null}
          />
          {getTargetReadings(target, sightLine, view, units).map(reading => (
            <ValueTile key={reading.label} {...reading} />
          ))}
        </TileRow>
      )}
      {children}
      <LocationNotice variant="banner" />
    </PointerHero>
  );
};
