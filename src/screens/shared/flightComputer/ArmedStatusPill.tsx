import {StatusPill} from '../../../components';
import {selectArmedSummary} from '../../../core/flightComputer/arming.selectors';
import {selectWallTimeMs} from '../../../core/clock.selectors';
import {formatAge} from '../../../domain/format';
import {useAppSelector} from '../../../hooks/storeHooks';

const LastSeenArmedPill = ({seenAt}: {seenAt: number}) => {
  const age = useAppSelector(state =>
    formatAge(Math.max(selectWallTimeMs(state) - seenAt, 0)),
  );
  return (
    <StatusPill
      tone="unknown"
      icon="shield-alert-outline"
      label={`Last seen armed ${age}`}
      announcement="Last seen armed"
    />
  );
};

/** Renders nothing for a device that was last seen disarmed. */
export const ArmedStatusPill = ({deviceId}: {deviceId: string}) => {
  const summary = useAppSelector(state => selectArmedSummary(state, deviceId));
  switch (summary?.kind) {
    case undefined:
      return null;
    case 'armed':
      return <StatusPill tone="good" icon="shield-check" label="Armed" />;
    case 'armedWithoutContinuity':
      return (
        <StatusPill
          tone="danger"
          icon="shield-alert"
          label="Armed, no continuity"
        />
      );
    case 'armedAfterFiring':
      return (
        <StatusPill
          tone="caution"
          icon="shield-alert"
          label="Fired, still armed"
        />
      );
    case 'disarmUnconfirmed':
      return (
        <StatusPill
          tone="danger"
          icon="shield-alert"
          label="Disarm not confirmed"
        />
      );
    case 'mayBeArmed':
      return (
        <StatusPill tone="caution" icon="shield-alert" label="May be armed" />
      );
    case 'lastSeenArmed':
      return <LastSeenArmedPill seenAt={summary.seenAt} />;
  }
};
