import {Banner} from '../../../components';
import {selectMonitoring} from '../../../core/radio/radio.selectors';
import {formatRadioChannel} from '../../../domain/radio/channelPlans';
import {useAppSelector} from '../../../hooks/storeHooks';
import {useServices} from '../../../hooks/useServices';

/** Shown while a ground station listens to another flyer's channel. */
export const MonitoringBanner = () => {
  const {radio} = useServices();
  const monitoring = useAppSelector(selectMonitoring);
  if (monitoring === null) {
    return null;
  }
  return (
    <Banner
      tone="caution"
      icon="binoculars"
      title={`Monitoring ${formatRadioChannel(monitoring.channel)}`}
      message="Read-only. Your own tracker is not heard."
      action={{
        label: 'Stop monitoring',
        icon: 'stop',
        onPress: () => void radio.monitor.stopMonitoring(),
      }}
    />
  );
};
