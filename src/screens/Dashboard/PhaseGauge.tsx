import {RingGauge} from '../../components';
import {FLIGHT_PHASES, type FlightPhase} from '../../domain/flightPhase';
import {formatAge, MISSING_VALUE} from '../../domain/format';

interface PhaseGaugeProps {
  phase: FlightPhase | null;
  /** Null while the sample is fresh. */
  ageMs: number | null;
}

const PHASE_LABELS: Record<FlightPhase, string> = {
  pad: 'On pad',
  ascent: 'Ascent',
  descent: 'Descent',
  landed: 'Landed',
};

export const PhaseGauge = ({phase, ageMs}: PhaseGaugeProps) => (
  <RingGauge
    progress={
      phase ? FLIGHT_PHASES.indexOf(phase) / (FLIGHT_PHASES.length - 1) : 0
    }
    label="Flight phase"
    value={phase ? PHASE_LABELS[phase] : MISSING_VALUE}
    caption={ageMs === null ? undefined : formatAge(ageMs)}
    isStale={phase === null || ageMs !== null}
  />
);
