import {
  Card,
  IconAvatar,
  ListRow,
  PillButton,
  StatusPill,
} from '../../components';
import {
  selectFollowedSerial,
  selectIsFollowedTrackerAmbiguous,
  selectOwnTrackers,
  selectUnownedTrackers,
} from '../../core/tracking/tracking.selectors';
import {describePhase} from '../../domain/recovery/trackerReadout';
import type {TrackerState} from '../../domain/tracking/trackerState';
import {useTrackerView} from '../../hooks/recovery/useTrackerView';
import {useAppSelector} from '../../hooks/storeHooks';
import {useServices} from '../../hooks/useServices';
import {DEVICE_KIND_ICONS} from '../shared/devices/deviceIcons';
import {LinkStatePill} from '../shared/recovery/TrackerPills';

interface TrackerRowProps {
  tracker: TrackerState;
  isOwn: boolean;
  isFollowed: boolean;
}

const TrackerRow = ({tracker, isOwn, isFollowed}: TrackerRowProps) => {
  const {tracking} = useServices();
  const view = useTrackerView(tracker);
  if (view === null) {
    return null;
  }
  const {name, readout, nowMs} = view;
  return (
    <ListRow
      title={name}
      subtitle={`${isOwn ? 'Yours' : 'Unknown'} · ${readout.position ? describePhase(readout) : 'no fix'}`}
      left={
        <IconAvatar
          icon={DEVICE_KIND_ICONS.tracker}
          size={40}
          tone={isOwn ? undefined : 'unknown'}
        />
      }
      right={
        isFollowed ? (
          <StatusPill tone="info" icon="check" label="Following" />
        ) : (
          <PillButton
            label="Follow"
            accessibilityLabel={`Follow ${name}`}
            variant="outline"
            onPress={() => tracking.followTracker(tracker.serial)}
          />
        )
      }>
      <LinkStatePill tracker={tracker} nowMs={nowMs} />
    </ListRow>
  );
};

/** Lists the trackers to pick from, once there is one besides the followed tracker. */
export const HeardTrackersCard = () => {
  const followedSerial = useAppSelector(selectFollowedSerial);
  const ownTrackers = useAppSelector(selectOwnTrackers);
  const unownedTrackers = useAppSelector(selectUnownedTrackers);
  const isAmbiguous = useAppSelector(selectIsFollowedTrackerAmbiguous);
  const isUnconfirmed = (serial: number) =>
    isAmbiguous && serial === followedSerial;
  const trackers = [...ownTrackers, ...unownedTrackers].filter(
    ({link, serial}) => link !== null || serial === followedSerial,
  );
  return (
    trackers.some(({serial}) => serial !== followedSerial) && (
      <Card title="Trackers heard">
        {trackers.map(tracker => (
          <TrackerRow
            key={tracker.serial}
            tracker={tracker}
            isOwn={
              ownTrackers.includes(tracker) && !isUnconfirmed(tracker.serial)
            }
            isFollowed={
              tracker.serial === followedSerial &&
              !isUnconfirmed(tracker.serial)
            }
          />
        ))}
      </Card>
    )
  );
};
