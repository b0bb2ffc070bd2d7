import upperFirst from 'lodash/upperFirst';
import {Banner} from '../../components';
import {selectArmRequest} from '../../core/flightComputer/arming.selectors';
import {ARMING_ALERT_TITLES} from '../../domain/flightComputer/armingAlerts';
import {formatChannelList} from '../../domain/flightComputer/formatChannelList';
import {useAppSelector} from '../../hooks/storeHooks';
import {useServices} from '../../hooks/useServices';

export const ArmUnconfirmedNotice = ({deviceId}: {deviceId: string}) => {
  const {arming} = useServices().flightComputer;
  const request = useAppSelector(state => selectArmRequest(state, deviceId));
  return (
    request?.status === 'unconfirmed' && (
      <Banner
        tone="caution"
        title={ARMING_ALERT_TITLES.armUnconfirmed}
        message={`${upperFirst(formatChannelList(request.channelIndexes))} may or may not be armed. ${request.failureMessage ?? 'Try again before you fly.'}`}
        onDismiss={() => arming.dismissArmAlert(deviceId)}
      />
    )
  );
};
