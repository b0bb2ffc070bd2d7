import difference from 'lodash/difference';
import intersection from 'lodash/intersection';
import xor from 'lodash/xor';
import {useState} from 'react';
import {
  Banner,
  ConfirmDialog,
  showToast,
  useDoubleTapGuard,
} from '../../components';
import {
  selectArmBlockReason,
  selectChannelStatuses,
} from '../../core/flightComputer/arming.selectors';
import {selectDeploymentConfig} from '../../core/flightComputer/deployment.selectors';
import {selectFreshSample} from '../../core/flightComputer/liveSamples.selectors';
import type {Device} from '../../domain/devices/device';
import {getUsedChannelIndexes} from '../../domain/flightComputer/deploymentConfig';
import {formatChannelList} from '../../domain/flightComputer/formatChannelList';
import {
  MAX_UPRIGHT_TILT_DEG,
  PYRO_CHANNEL_INDEXES,
} from '../../domain/flightComputer/liveSample';
import {formatCount} from '../../domain/format';
import {useAppSelector, useUnits} from '../../hooks/storeHooks';
import {useServices} from '../../hooks/useServices';
import {getUserMessage} from '../../utils/errors';
import {ChannelPicker} from './ChannelPicker';

interface ArmDialogProps {
  device: Device;
  onClose: () => void;
}

export const ArmDialog = ({
  device: {id, name, serial},
  onClose,
}: ArmDialogProps) => {
  const {arming} = useServices().flightComputer;
  const units = useUnits();
  const isGuarded = useDoubleTapGuard();
  const config = useAppSelector(state => selectDeploymentConfig(state, id));
  const statuses = useAppSelector(state => selectChannelStatuses(state, id));
  const blockReason = useAppSelector(state => selectArmBlockReason(state, id));
  const isTilted = useAppSelector(
    state =>
      (selectFreshSample(state, id)?.tiltDeg ?? 0) > MAX_UPRIGHT_TILT_DEG,
  );
  const [untickedIndexes, setUntickedIndexes] = useState<number[]>([]);
  const usedIndexes = config ? getUsedChannelIndexes(config) : [];
  const pickedIndexes = difference(usedIndexes, untickedIndexes);
  const openIndexes = intersection(
    pickedIndexes,
    statuses
      .filter(({continuity}) => continuity === false)
      .map(({index}) => index),
  );

  const armChannels = () => {
    try {
      arming.armChannels(id, pickedIndexes);
      onClose();
    } catch (error) {
      showToast('danger', 'Not armed', getUserMessage(error, 'Try again.'));
    }
  };

  return (
    <ConfirmDialog
      isVisible
      isDestructive
      icon="shield-alert"
      title={`Arm ${name} #${serial}?`}
      message="Armed channels can fire their charges. Keep everyone clear of the rocket."
      confirmLabel={
        pickedIndexes.length > 0
          ? `Arm ${formatCount(pickedIndexes.length, 'channel')}`
          : 'Arm'
      }
      isConfirmDisabled={
        isGuarded || blockReason !== null || pickedIndexes.length === 0
      }
      onConfirm={armChannels}
      onCancel={onClose}>
      {blockReason !== null && (
        <Banner tone="caution" title="Cannot arm yet" message={blockReason} />
      )}
      {isTilted && (
        <Banner tone="danger" title="Not upright: arm only on the pad" />
      )}
      {openIndexes.length > 0 && (
        <Banner
          tone="caution"
          title={`No continuity on ${formatChannelList(openIndexes)}`}
        />
      )}
      <ChannelPicker
        config={config}
        units={units}
        pickedIndexes={pickedIndexes}
        lockedIndexes={difference(PYRO_CHANNEL_INDEXES, usedIndexes)}
        onToggle={index => setUntickedIndexes(xor(untickedIndexes, [index]))}
      />
    </ConfirmDialog>
  );
};
