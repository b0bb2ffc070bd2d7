import {Banner} from '../../../components';
import {selectGroundStationFor} from '../../../core/radio/channelChoice.selectors';
import {
  selectMonitoring,
  selectNeedsRestore,
} from '../../../core/radio/radio.selectors';
import {getTrackerId} from '../../../domain/devices/device';
import {useAppSelector} from '../../../hooks/storeHooks';
import {RetuneOffer} from './RetuneOffer';
import {WaitingForChannelNotice} from './WaitingForChannelNotice';

interface Props {
  /** The tracker or ground station whose page this is. */
  deviceId: string;
  /** The tracker that the page shows. */
  trackerSerial?: number | null;
}

/** Says why the ground station does not hear the user's tracker, when the cause is a channel. */
export const RadioNotices = ({deviceId, trackerSerial = null}: Props) => {
  const isMonitoring = useAppSelector(
    state => selectMonitoring(state) !== null,
  );
  const detunedStationName = useAppSelector(state => {
    const station = selectGroundStationFor(state, deviceId);
    return station && selectNeedsRestore(state, station.id)
      ? station.name
      : null;
  });
  if (isMonitoring) {
    return null;
  }
  return (
    <>
      {detunedStationName !== null && (
        <Banner
          tone="caution"
          icon="backup-restore"
          title="Returning to your channel"
          message={`${detunedStationName} does not hear your tracker until it is back.`}
        />
      )}
      {trackerSerial !== null && (
        <>
          <WaitingForChannelNotice trackerId={getTrackerId(trackerSerial)} />
          <RetuneOffer trackerSerial={trackerSerial} />
        </>
      )}
    </>
  );
};
