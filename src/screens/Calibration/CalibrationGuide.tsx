import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {
  Banner,
  ButtonRow,
  ConfirmDialog,
  PillButton,
  ScreenLayout,
  showToast,
} from '../../components';
import {selectIsConnected} from '../../core/devices/devices.selectors';
import {selectConfigurationBlockReason} from '../../core/flightComputer/arming.selectors';
import {selectCalibrationProgress} from '../../core/flightComputer/calibration.selectors';
import type {Device} from '../../domain/devices/device';
import {useAppSelector} from '../../hooks/storeHooks';
import {useKeepAwake} from '../../hooks/useKeepAwake';
import {useLeaveGuard} from '../../hooks/useLeaveGuard';
import {useServices} from '../../hooks/useServices';
import {getUserMessage} from '../../utils/errors';
import {ConnectionNotice} from '../shared/devices/ConnectionNotice';
import {formatDeviceTitle} from '../shared/devices/formatDeviceTitle';
import {CalibrationIntro} from './CalibrationIntro';
import {CalibrationResult} from './CalibrationResult';
import {FaceMeasurement} from './FaceMeasurement';

export const CalibrationGuide = ({device}: {device: Device}) => {
  const deviceId = device.id;
  const navigation = useNavigation();
  useKeepAwake();
  const {calibration} = useServices().flightComputer;
  const isConnected = useAppSelector(state =>
    selectIsConnected(state, deviceId),
  );
  const blockReason = useAppSelector(state =>
    selectConfigurationBlockReason(state, deviceId),
  );
  const progress = useAppSelector(state =>
    selectCalibrationProgress(state, deviceId),
  );
  const step = progress?.step ?? 'intro';
  const leaveGuard = useLeaveGuard(
    ['measuring', 'measured', 'saving'].includes(step),
  );
  useEffect(
    () => () => calibration.closeCalibration(deviceId),
    [calibration, deviceId],
  );

  const isBlocked = blockReason !== null;
  const wasSaveAttempted =
    step === 'saving' ||
    (progress?.step === 'measured' && progress.errorMessage !== null);
  const startCalibration = () => {
    try {
      calibration.startCalibration(deviceId);
    } catch (error) {
      showToast('danger', 'Not started', getUserMessage(error, 'Try again.'));
    }
  };
  const footer = (
    <ButtonRow>
      {(step === 'measuring' || step === 'measured') && (
        <PillButton
          label="Cancel"
          variant="outline"
          onPress={() => navigation.goBack()}
        />
      )}
      {(step === 'intro' || step === 'rejected') && (
        <PillButton
          label={step === 'intro' ? 'Start calibration' : 'Start again'}
          icon="play"
          disabled={isBlocked}
          onPress={startCalibration}
        />
      )}
      {(step === 'measured' || step === 'saving') && (
        <PillButton
          label={step === 'saving' ? 'Saving' : 'Save'}
          icon="check"
          isBusy={step === 'saving'}
          disabled={isBlocked}
          onPress={() => void calibration.saveCalibration(deviceId)}
        />
      )}
      {step === 'saved' && (
        <PillButton label="Done" onPress={() => navigation.goBack()} />
      )}
    </ButtonRow>
  );

  return (
    <ScreenLayout
      title="Calibration"
      subtitle={formatDeviceTitle(device)}
      footer={footer}>
      {step !== 'saved' && <ConnectionNotice deviceId={deviceId} />}
      {step !== 'saved' && isConnected && isBlocked && (
        <Banner
          tone="caution"
          icon="lock"
          title="Calibration is locked"
          message={blockReason}
        />
      )}
      {progress === null && <CalibrationIntro />}
      {progress?.step === 'measuring' && (
        <FaceMeasurement progress={progress} isPaused={isBlocked} />
      )}
      {progress !== null && progress.step !== 'measuring' && (
        <CalibrationResult progress={progress} />
      )}
      <ConfirmDialog
        {...leaveGuard}
        icon="axis-arrow"
        title="Stop calibrating?"
        message={
          wasSaveAttempted
            ? 'The save is not confirmed, so the device may hold the old or the new calibration.'
            : 'The measurements are discarded, and the device keeps its old calibration.'
        }
        cancelLabel="Continue"
        confirmLabel="Stop"
      />
    </ScreenLayout>
  );
};
