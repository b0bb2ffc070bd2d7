import {
  selectFreshSample,
  selectLatestSample,
  selectSampleAgeMs,
} from '../../core/flightComputer/liveSamples.selectors';
import type {Device} from '../../domain/devices/device';
import {useAppSelector, useUnits} from '../../hooks/storeHooks';
import {useLaunchReadiness} from '../shared/readiness/useLaunchReadiness';
import {VerdictGauge} from '../shared/readiness/VerdictGauge';
import {VerdictSummary} from '../shared/readiness/VerdictSummary';
import {ArmUnconfirmedNotice} from './ArmUnconfirmedNotice';
import {PhaseGauge} from './PhaseGauge';
import {ReadingsHero} from './ReadingsHero';

interface LiveReadingsProps {
  device: Device;
  onTap: () => void;
}

const UNTICKED_NOTICE = 'Not ticked as being in this rocket.';

/** The only part of the dashboard that renders for each published sample. */
export const LiveReadings = ({device, onTap}: LiveReadingsProps) => {
  const units = useUnits();
  const sample = useAppSelector(
    state => selectLatestSample(state, device.id)?.sample ?? null,
  );
  const ageMs = useAppSelector(state =>
    selectFreshSample(state, device.id)
      ? null
      : selectSampleAgeMs(state, device.id),
  );
  const readiness = useLaunchReadiness(device.id);
  // The verdict then covers other devices only, and must not appear as this one's.
  const isUnticked = useAppSelector(
    state => state.rocket.isInRocketByDeviceId[device.id] === false,
  );
  const hasLeftPad =
    sample !== null && ageMs === null && sample.phase !== 'pad';
  return (
    <ReadingsHero
      gauge={
        hasLeftPad || isUnticked ? (
          <PhaseGauge phase={sample?.phase ?? null} ageMs={ageMs} />
        ) : (
          <VerdictGauge readiness={readiness} />
        )
      }
      sample={sample}
      ageMs={ageMs}
      batteryType={device.batteryType}
      units={units}>
      {!hasLeftPad && (
        <VerdictSummary
          readiness={readiness}
          notice={isUnticked ? UNTICKED_NOTICE : undefined}
          onPress={onTap}
        />
      )}
      <ArmUnconfirmedNotice deviceId={device.id} />
    </ReadingsHero>
  );
};
