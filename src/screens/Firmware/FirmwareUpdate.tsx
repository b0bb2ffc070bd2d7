import {useNavigation} from '@react-navigation/native';
import isEqual from 'lodash/isEqual';
import {
  Banner,
  ButtonRow,
  ConfirmDialog,
  PillButton,
  ScreenLayout,
} from '../../components';
import {selectDisplayTimeMs} from '../../core/clock.selectors';
import {selectIsConnected} from '../../core/devices/devices.selectors';
import {selectFirmwareChecks} from '../../core/transfers/firmwareChecks.selectors';
import {
  selectFirmwareJob,
  selectTransferProgress,
} from '../../core/transfers/transfers.selectors';
import type {Device} from '../../domain/devices/device';
import {hasFirmwareUpdate} from '../../domain/transfers/bundledFirmware';
import {isJobRunning, isJobStopped} from '../../domain/transfers/firmwareJob';
import {useAppSelector} from '../../hooks/storeHooks';
import {useKeepAwake} from '../../hooks/useKeepAwake';
import {useLeaveGuard} from '../../hooks/useLeaveGuard';
import {useServices} from '../../hooks/useServices';
import {ConnectionNotice} from '../shared/devices/ConnectionNotice';
import {formatDeviceTitle} from '../shared/devices/formatDeviceTitle';
import {UpdateChangesCard} from '../shared/flightComputer/UpdateChangesCard';
import {FirmwareChecklist} from './FirmwareChecklist';
import {FirmwareHero} from './FirmwareHero';
import {FirmwareSteps} from './FirmwareSteps';
import {useFirmwareUpdate} from './useFirmwareUpdate';

export const FirmwareUpdate = ({device}: {device: Device}) => {
  const deviceId = device.id;
  const navigation = useNavigation();
  const {updater} = useServices().transfers;
  const isConnected = useAppSelector(state =>
    selectIsConnected(state, deviceId),
  );
  const job = useAppSelector(state => selectFirmwareJob(state, deviceId));
  const progress = useAppSelector(state =>
    selectTransferProgress(state, deviceId),
  );
  const checks = useAppSelector(
    state => selectFirmwareChecks(state, deviceId, selectDisplayTimeMs(state)),
    isEqual,
  );
  const {startUpdate, isBusy, refusalMessage} = useFirmwareUpdate(deviceId);
  const isRunning = job !== null && isJobRunning(job);
  const leaveGuard = useLeaveGuard(isRunning);
  useKeepAwake();

  const isStopped = job !== null && isJobStopped(job);
  const isDone = job?.status.state === 'done';
  const canStart = isStopped || (job === null && hasFirmwareUpdate(device));
  const isReady = checks.every(({result}) => result === 'passed');
  const checklist = canStart && <FirmwareChecklist checks={checks} />;
  // The reason for a disabled Retry must not be hidden below the recovery steps.
  const showsChecklistFirst = isConnected && !isReady;

  const closeResult = () => {
    updater.closeJob(deviceId);
    navigation.goBack();
  };

  const footer = (canStart || isDone) && (
    <ButtonRow>
      {isStopped && (
        <PillButton label="Not now" variant="outline" onPress={closeResult} />
      )}
      {isDone ? (
        <PillButton label="Done" onPress={closeResult} />
      ) : (
        <PillButton
          label={isStopped ? 'Retry' : 'Update'}
          icon={isStopped ? 'refresh' : 'update'}
          disabled={!isReady}
          isBusy={isBusy}
          onPress={startUpdate}
        />
      )}
    </ButtonRow>
  );

  return (
    <ScreenLayout
      title="Firmware"
      subtitle={formatDeviceTitle(device)}
      footer={footer}>
      <FirmwareHero
        device={device}
        isConnected={isConnected}
        job={job}
        progress={progress}
      />
      {refusalMessage !== null && (
        <Banner
          tone="danger"
          title="The update was not started"
          message={refusalMessage}
        />
      )}
      <UpdateChangesCard deviceId={deviceId} />
      {showsChecklistFirst && checklist}
      {job !== null && <FirmwareSteps job={job} />}
      <ConnectionNotice deviceId={deviceId} />
      {!showsChecklistFirst && checklist}
      <ConfirmDialog
        {...leaveGuard}
        title="Leave during the update?"
        message={`The update continues, but the screen may lock. Keep ${device.name} switched on and close to the phone, and come back for the result.`}
        confirmLabel="Leave"
        cancelLabel="Stay"
      />
    </ScreenLayout>
  );
};
