import type {ChartData} from '../../../domain/flights/chartData';
import type {CompleteFlight} from '../../../domain/flights/flight';

/** Explains sensor effects that make an altimeter's chart disagree with its summary; null without any. */
export type ArtifactDescriber = (
  flight: Pick<CompleteFlight, 'apogeeM' | 'maxAxialG' | 'hasLanded'>,
  series: ChartData['series'],
) => string | null;

/** A smaller excess over a summary value is not noticeable in a chart. */
const MIN_SPIKE_RATIO = 1.1;
const MAX_SPEED_ON_GROUND_MPS = 20;

export const describePressureSpikes: ArtifactDescriber = (
  {apogeeM},
  {altitudeM},
) =>
  altitudeM.some(({value}) => value > apogeeM * MIN_SPIKE_RATIO)
    ? 'Spikes above the apogee are pressure pulses, not height.'
    : null;

export const describeSpeedDrift: ArtifactDescriber = (
  {hasLanded},
  {verticalSpeedMps, speedMps},
) => {
  const finalSpeedMps = Math.max(
    ...[verticalSpeedMps, speedMps].map(points =>
      Math.abs(points.at(-1)?.value ?? 0),
    ),
  );
  return hasLanded && finalSpeedMps > MAX_SPEED_ON_GROUND_MPS
    ? 'This altimeter’s speed drifts on the way down. Use the descent rates in the deployment report.'
    : null;
};

export const describeShocks: ArtifactDescriber = (
  {maxAxialG},
  {accelAxialG, accelLateralG},
) =>
  maxAxialG !== null &&
  [...accelAxialG, ...accelLateralG].some(
    ({value}) => Math.abs(value) > maxAxialG * MIN_SPIKE_RATIO,
  )
    ? 'Top acceleration is the motor’s. Larger spikes are shocks, such as a charge or the landing.'
    : null;
