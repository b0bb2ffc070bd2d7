import {
  selectFreshSample,
  selectLatestSample,
  selectSampleAgeMs,
} from '../../core/flightComputer/liveSamples.selectors';
import type {Device} from '../../domain/devices/device';
import {useAppSelector, useUnits} from '../../hooks/storeHooks';
import {PhaseGauge} from './PhaseGauge';
import {ReadingsHero} from './ReadingsHero';

/** The only part of the dashboard that renders for each published sample. */
export const LiveReadings = ({device}: {device: Device}) => {
  const units = useUnits();
  const sample = useAppSelector(
    state => selectLatestSample(state, device.id)?.sample ?? null,
  );
  const ageMs = useAppSelector(state =>
    selectFreshSample(state, device.id)
      ? null
      : selectSampleAgeMs(state, device.id),
  );
  return (
    <ReadingsHero
      gauge={<PhaseGauge phase={sample?.phase ?? null} ageMs={ageMs} />}
      sample={sample}
      ageMs={ageMs}
      batteryType={device.batteryType}
      units={units}
    />
  );
};
