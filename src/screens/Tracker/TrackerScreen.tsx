import noop from 'lodash/noop';
import {shallowEqual} from 'react-redux';
import {Banner, ButtonRow, PillButton, ScreenLayout} from '../../components';
import {
  selectClockSync,
  selectMonitoring,
} from '../../core/radio/radio.selectors';
import {selectHasUnsavedPackets} from '../../core/tracking/tracking.selectors';
import {isFlightOver} from '../../domain/recovery/trackerReadout';
import {useDisplayedTracker} from '../../hooks/recovery/useDisplayedTracker';
import {usePhonePositionWatch} from '../../hooks/recovery/usePhonePositionWatch';
import {useAppSelector} from '../../hooks/storeHooks';
import {useKeepAwake} from '../../hooks/useKeepAwake';
import type {ScreenProps} from '../../navigation/routes';
import {BatteryTypePrompt} from '../shared/devices/BatteryTypePrompt';
import {ClockSyncNotice} from '../shared/radio';
import {TapZone} from '../shared/readiness/TapZone';
import {useGoForLaunchTap} from '../shared/readiness/useGoForLaunchTap';
import {VerdictSummary} from '../shared/readiness/VerdictSummary';
import {SpeechEngineNotice} from '../shared/voice/SpeechEngineNotice';
import {GroundStationCard} from './GroundStationCard';
import {HeardTrackersCard} from './HeardTrackersCard';
import {RadioLinkCard} from './RadioLinkCard';
import {selectTrackerPage} from './selectTrackerPage';
import {TrackerHealthCard} from './TrackerHealthCard';
import {TrackerHero} from './TrackerHero';
import {TrackerLinks} from './TrackerLinks';
import {TrackerNotices} from './TrackerNotices';
import {useTrackerReadiness} from './useTrackerReadiness';
import {VoiceToggle} from './VoiceToggle';

/** The page of a tracker, or of a ground station with the tracker that it follows. */
export const TrackerScreen = ({navigation, route}: ScreenProps<'Tracker'>) => {
  const {deviceId} = route.params;
  const {
    device,
    trackerSerial,
    groundStationId,
    hasConnectedStation,
    title,
    subtitle,
  } = useAppSelector(state => selectTrackerPage(state, deviceId), shallowEqual);
  const view = useDisplayedTracker(trackerSerial);
  const hasUnsavedPackets = useAppSelector(selectHasUnsavedPackets);
  const isMonitoring = useAppSelector(selectMonitoring) !== null;
  const clockStatus = useAppSelector(
    state => selectClockSync(state, deviceId)?.status,
  );
  const hasClockWarning =
    clockStatus === 'untrusted' || clockStatus === 'failed';
  const isStationPage = trackerSerial === undefined;
  const readiness = useTrackerReadiness(deviceId, view);
  const handleTap = useGoForLaunchTap(deviceId);
  useKeepAwake();
  usePhonePositionWatch({shouldPrompt: true});

  return (
    <ScreenLayout
      title={title}
      subtitle={subtitle}
      headerRight={<VoiceToggle />}
      footer={
        <ButtonRow>
          <PillButton
            label="Map"
            icon="map-outline"
            variant="outline"
            onPress={() => navigation.navigate('Map', {trackerSerial})}
          />
          <PillButton
            label="Pointer"
            icon="navigation"
            onPress={() => navigation.navigate('Pointer', {trackerSerial})}
          />
        </ButtonRow>
      }>
      <TapZone onPress={isMonitoring ? noop : handleTap}>
        <TrackerHero
          view={view}
          readiness={readiness}
          isMonitoring={isMonitoring}>
          {readiness && (
            <VerdictSummary readiness={readiness} onPress={handleTap} />
          )}
          <TrackerNotices
            deviceId={deviceId}
            trackerSerial={trackerSerial}
            groundStationId={groundStationId}
            view={view}
          />
          {hasClockWarning && <ClockSyncNotice deviceId={deviceId} />}
          {hasUnsavedPackets && (
            <Banner
              tone="danger"
              title="The track is not being saved"
              message="The phone is out of storage. Free some space, and copy the position in the meantime."
            />
          )}
        </TrackerHero>
        {view && (
          <RadioLinkCard view={view} hasGroundStation={hasConnectedStation} />
        )}
        {view && <TrackerHealthCard view={view} />}
        {isStationPage && !isMonitoring && <HeardTrackersCard />}
        {isStationPage && <GroundStationCard deviceId={deviceId} />}
      </TapZone>
      <SpeechEngineNotice />
      <BatteryTypePrompt deviceId={deviceId} />
      {!hasClockWarning && <ClockSyncNotice deviceId={deviceId} />}
      <TrackerLinks
        device={isMonitoring ? null : device}
        groundStationId={groundStationId}
        trackId={
          view && isFlightOver(view.readout) ? view.tracker.trackId : null
        }
      />
    </ScreenLayout>
  );
};
