import {Card, StateMessage} from '../../components';
import {
  CHANNEL_PLAN_DETAILS,
  type ChannelPlan,
} from '../../domain/radio/channelPlans';
import {type ChannelScan, getPlanScan} from '../../domain/radio/channelScan';

interface Props {
  scan: ChannelScan | null;
  plan: ChannelPlan;
}

export const NoActiveChannelsCard = ({scan, plan}: Props) => {
  const {channelCount} = CHANNEL_PLAN_DETAILS[plan];
  const scannedCount = getPlanScan(scan, plan)?.scannedChannelCount ?? 0;
  return (
    <Card>
      {scannedCount === 0 ? (
        <StateMessage
          icon="radar"
          title="Not scanned yet"
          message="Trackers that a scan hears on this plan appear here."
        />
      ) : (
        <StateMessage
          icon="access-point-off"
          title="No trackers heard"
          message={`${scannedCount} of ${channelCount} channels on this plan were scanned, and all were free.`}
        />
      )}
    </Card>
  );
};
