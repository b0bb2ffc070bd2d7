import type {CompleteFlight} from '../../../domain/flights/flight';
import type {Quantity as SampleQuantity} from '../../../domain/flights/samples';
import {
  convertFromMeters,
  formatAcceleration,
  formatHeight,
  formatSpeed,
  getLengthUnit,
  getSpeedUnit,
  type Quantity,
} from '../../../domain/format';
import type {UnitSystem} from '../../../domain/settings';
import {
  type ArtifactDescriber,
  describePressureSpikes,
  describeShocks,
  describeSpeedDrift,
} from './describeArtifacts';

export interface ChartKind {
  label: string;
  /** The first is the one that a comparison overlays. */
  series: {quantity: SampleQuantity; label: string}[];
  getUnit: (units: UnitSystem) => string;
  convertValue: (value: number, units: UnitSystem) => number;
  formatValue: (value: number | null, units: UnitSystem) => Quantity;
  describeArtifacts: ArtifactDescriber;
}

export const ALTITUDE_CHART: ChartKind = {
  label: 'Altitude',
  series: [{quantity: 'altitudeM', label: 'Above pad'}],
  getUnit: getLengthUnit,
  convertValue: convertFromMeters,
  formatValue: formatHeight,
  describeArtifacts: describePressureSpikes,
};

export const VELOCITY_CHART: ChartKind = {
  label: 'Velocity',
  series: [
    {quantity: 'verticalSpeedMps', label: 'Vertical'},
    {quantity: 'speedMps', label: 'Total'},
  ],
  getUnit: getSpeedUnit,
  convertValue: convertFromMeters,
  formatValue: formatSpeed,
  describeArtifacts: describeSpeedDrift,
};

export const ACCELERATION_CHART: ChartKind = {
  label: 'Acceleration',
  series: [
    {quantity: 'accelAxialG', label: 'Axial'},
    {quantity: 'accelLateralG', label: 'Lateral'},
  ],
  getUnit: () => 'g',
  convertValue: valueG => valueG,
  formatValue: formatAcceleration,
  describeArtifacts: describeShocks,
};

export const CHART_KINDS = [ALTITUDE_CHART, VELOCITY_CHART, ACCELERATION_CHART];

export const getRecordedSeries = (
  kind: ChartKind,
  {quantities}: Pick<CompleteFlight, 'quantities'>,
): ChartKind['series'] =>
  kind.series.filter(({quantity}) => quantities.includes(quantity));
