import upperFirst from 'lodash/upperFirst';
import type {ReactNode} from 'react';
import {
  AppText,
  Hero,
  type Reading,
  RingGauge,
  TileRow,
  ValueTile,
} from '../../components';
import {isAirborne} from '../../domain/flightPhase';
import {
  createQuantity,
  formatAngle,
  formatDuration,
  formatHeight,
  formatSpeed,
} from '../../domain/format';
import type {LaunchReadiness} from '../../domain/readiness/evaluateLaunchReadiness';
import {
  describePhase,
  type TrackerReadout,
} from '../../domain/recovery/trackerReadout';
import type {UnitSystem} from '../../domain/settings';
import {getGpsApogeeM} from '../../domain/tracking/track';
import type {TrackerView} from '../../hooks/recovery/useTrackerView';
import {useUnits} from '../../hooks/storeHooks';
import {VerdictGauge} from '../shared/readiness/VerdictGauge';
import {getSightLineReadings} from '../shared/recovery/getSightLineReadings';
import {LocationNotice} from '../shared/recovery/LocationNotice';
import {PositionRow} from '../shared/recovery/PositionRow';
import {TrackerSourcePills} from '../shared/recovery/TrackerPills';
import {PredictionNotice} from './PredictionNotice';

interface TrackerHeroProps {
  view: TrackerView | null;
  /** Takes the gauge's place before the launch. */
  readiness: LaunchReadiness | null;
  isMonitoring: boolean;
  /** Notices, at the top of the card. */
  children: ReactNode;
}

const getGaugeProgress = (
  {phase, heightM}: TrackerReadout,
  apogeeM: number | null,
): number => {
  if (phase === 'landed') {
    return 1;
  }
  return heightM !== null && apogeeM ? Math.max(heightM / apogeeM, 0) : 0;
};

/** The figure that matters most in the current phase. */
const getPhaseReading = (
  {tracker: {track}, readout, sightLine}: TrackerView,
  units: UnitSystem,
): Reading | null => {
  if (readout.timeToLandingMs !== null) {
    const quantity = createQuantity(formatDuration(readout.timeToLandingMs));
    return {label: 'Lands in', quantity};
  }
  if (track.phase === 'pad') {
    return {
      label: readout.heightLabel,
      quantity: formatHeight(readout.heightM, units),
      ageMs: readout.staleAgeMs,
    };
  }
  if (track.flight && track.phase !== 'ascent') {
    return {
      label: 'Apogee',
      quantity: formatHeight(getGpsApogeeM(track), units),
    };
  }
  return (
    sightLine && {
      label: 'Elevation',
      quantity: formatAngle(sightLine.elevationDeg),
      ageMs: readout.staleAgeMs,
    }
  );
};

const describeWait = (isHeard: boolean, isMonitoring: boolean): string => {
  if (isHeard) {
    return 'The tracker has no GPS position yet. Give it a few minutes under open sky.';
  }
  return isMonitoring
    ? 'No tracker has been heard on this channel yet.'
    : 'Your tracker has not been heard yet. Switch it on, on the ground station’s channel.';
};

const WaitingHero = ({
  view,
  readiness,
  isMonitoring,
  children,
}: TrackerHeroProps) => (
  <Hero
    gauge={
      readiness ? (
        <VerdictGauge readiness={readiness} />
      ) : (
        <RingGauge
          progress={0}
          value={view ? 'No fix' : 'No data'}
          icon={view ? 'satellite-variant' : 'access-point'}
          isStale
        />
      )
    }>
    {children}
    <AppText color="textSecondary" align="center">
      {describeWait(view !== null, isMonitoring)}
    </AppText>
    {view && <TrackerSourcePills tracker={view.tracker} />}
  </Hero>
);

export const TrackerHero = (props: TrackerHeroProps) => {
  const {view, readiness, children} = props;
  const units = useUnits();
  const fix = view?.tracker.track.lastFix;
  if (!view || !fix) {
    return <WaitingHero {...props} />;
  }
  const {tracker, readout, sightLine} = view;
  const {phase, staleAgeMs: ageMs} = readout;
  const phaseReading = getPhaseReading(view, units);

  return (
    <Hero
      left={{
        label: 'Vertical',
        quantity: formatSpeed(fix.verticalSpeedMps, units),
        ageMs,
      }}
      right={{
        label: 'Horizontal',
        quantity: formatSpeed(fix.horizontalSpeedMps, units),
        ageMs,
      }}
      gauge={
        readiness ? (
          <VerdictGauge readiness={readiness} />
        ) : (
          <RingGauge
            progress={getGaugeProgress(readout, getGpsApogeeM(tracker.track))}
            tone={phase === 'landed' ? 'good' : 'info'}
            label={
              ageMs !== null && isAirborne(phase)
                ? 'Last seen'
                : upperFirst(describePhase(readout))
            }
            value={formatHeight(readout.heightM, units)}
            caption={readout.heightLabel.toLowerCase()}
            isStale={ageMs !== null}
          />
        )
      }>
      {children}
      <TrackerSourcePills tracker={tracker} />
      {(sightLine ?? phaseReading) && (
        <TileRow>
          {getSightLineReadings(sightLine, units).map(reading => (
            <ValueTile key={reading.label} {...reading} ageMs={ageMs} />
          ))}
          {phaseReading && <ValueTile {...phaseReading} />}
        </TileRow>
      )}
      <PredictionNotice view={view} />
      <PositionRow view={view} position={fix} />
      {!sightLine && <LocationNotice variant="banner" />}
    </Hero>
  );
};
