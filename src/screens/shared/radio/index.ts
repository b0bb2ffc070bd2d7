export {ClockSyncNotice} from './ClockSyncNotice';
export {MonitoringBanner} from './MonitoringBanner';
export {RadioNotices} from './RadioNotices';
