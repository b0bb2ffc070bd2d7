import {AppText, Banner} from '../../components';
import {
  selectFollowedSerial,
  selectTrackerName,
} from '../../core/tracking/tracking.selectors';
import {isPacketFresh} from '../../domain/tracking/trackerState';
import type {TrackerView} from '../../hooks/recovery/useTrackerView';
import {useAppSelector} from '../../hooks/storeHooks';
import {useServices} from '../../hooks/useServices';
import {ConnectionNotice} from '../shared/devices/ConnectionNotice';
import {MonitoringBanner, RadioNotices} from '../shared/radio';
import {formatTrackerTitle} from '../shared/recovery/formatTrackerTitle';

interface TrackerNoticesProps {
  deviceId: string;
  /** Undefined on a ground station's page. */
  trackerSerial: number | undefined;
  groundStationId: string | undefined;
  view: TrackerView | null;
}

const FollowNotice = ({trackerSerial}: {trackerSerial: number}) => {
  const {tracking} = useServices();
  const otherName = useAppSelector(state => {
    const followedSerial = selectFollowedSerial(state);
    return followedSerial === null || followedSerial === trackerSerial
      ? null
      : selectTrackerName(state, followedSerial);
  });
  return (
    otherName !== null && (
      <Banner
        tone="info"
        icon="account-voice"
        title={`Voice is following ${otherName}`}
        action={{
          label: 'Follow this tracker',
          onPress: () => tracking.followTracker(trackerSerial),
        }}
      />
    )
  );
};

export const TrackerNotices = ({
  deviceId,
  trackerSerial,
  groundStationId,
  view,
}: TrackerNoticesProps) => {
  const followedSerial = useAppSelector(selectFollowedSerial);
  const isTrackerPage = trackerSerial !== undefined;
  const isHeard = view !== null && isPacketFresh(view.tracker, view.nowMs);
  return (
    <>
      {!isTrackerPage && view && (
        <AppText variant="heading" align="center">
          {formatTrackerTitle(view)}
        </AppText>
      )}
      {/* A tracker out of Bluetooth range is normal once a ground station has heard it. */}
      {isTrackerPage && !isHeard && !view?.tracker.link && (
        <ConnectionNotice deviceId={deviceId} />
      )}
      {groundStationId !== undefined &&
        (!isTrackerPage || view?.tracker.link) && (
          <ConnectionNotice deviceId={groundStationId} />
        )}
      <MonitoringBanner />
      <RadioNotices
        deviceId={deviceId}
        trackerSerial={trackerSerial ?? followedSerial}
      />
      {isTrackerPage && <FollowNotice trackerSerial={trackerSerial} />}
    </>
  );
};
