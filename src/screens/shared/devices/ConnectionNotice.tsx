import {Banner} from '../../../components';
import {useConnectionNotice} from './useConnectionNotice';

export const ConnectionNotice = ({deviceId}: {deviceId: string}) => {
  const notice = useConnectionNotice(deviceId);
  return notice && <Banner {...notice} />;
};
