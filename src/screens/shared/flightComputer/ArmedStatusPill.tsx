import {StatusPill} from '../../../components';
import {
  selectArmedSummary,
  selectLastSeenAgeMs,
} from '../../../core/flightComputer/arming.selectors';
import {formatAge} from '../../../domain/format';
import {useAppSelector} from '../../../hooks/storeHooks';

const PILLS = {
  armed: {tone: 'good', icon: 'shield-check', label: 'Armed'},
  armedWithoutContinuity: {
    tone: 'danger',
    icon: 'shield-alert',
    label: 'Armed, no continuity',
  },
  armedAfterFiring: {
    tone: 'caution',
    icon: 'shield-alert',
    label: 'Fired, still armed',
  },
  disarmUnconfirmed: {
    tone: 'danger',
    icon: 'shield-alert',
    label: 'Disarm not confirmed',
  },
  mayBeArmed: {tone: 'caution', icon: 'shield-alert', label: 'May be armed'},
  lastSeenArmed: {
    tone: 'unknown',
    icon: 'shield-alert-outline',
    label: 'Last seen armed',
  },
} as const;

/** Renders nothing for a device that was last seen disarmed. */
export const ArmedStatusPill = ({deviceId}: {deviceId: string}) => {
  const kind = useAppSelector(
    state => selectArmedSummary(state, deviceId)?.kind,
  );
  const ageText = useAppSelector(state => {
    const ageMs =
      kind === 'lastSeenArmed' ? selectLastSeenAgeMs(state, deviceId) : null;
    return ageMs === null ? null : formatAge(ageMs);
  });
  if (kind === undefined) {
    return null;
  }
  const {label, ...pill} = PILLS[kind];
  return (
    <StatusPill
      {...pill}
      label={ageText === null ? label : `${label} ${ageText}`}
      announcement={label}
    />
  );
};
