import difference from 'lodash/difference';
import union from 'lodash/union';
import xor from 'lodash/xor';
import {useState} from 'react';
import {Banner, ConfirmDialog, useDoubleTapGuard} from '../../components';
import {selectUnconfirmedDisarm} from '../../core/flightComputer/arming.selectors';
import {selectDeploymentConfig} from '../../core/flightComputer/deployment.selectors';
import {selectLatestSample} from '../../core/flightComputer/liveSamples.selectors';
import type {Device} from '../../domain/devices/device';
import {PYRO_CHANNEL_INDEXES} from '../../domain/flightComputer/liveSample';
import {isAirborne} from '../../domain/flightPhase';
import {formatCount} from '../../domain/format';
import {useAppSelector, useUnits} from '../../hooks/storeHooks';
import {useServices} from '../../hooks/useServices';
import {ChannelPicker} from './ChannelPicker';

interface DisarmDialogProps {
  device: Device;
  onClose: () => void;
}

export const DisarmDialog = ({
  device: {id, name, serial},
  onClose,
}: DisarmDialogProps) => {
  const {arming} = useServices().flightComputer;
  const units = useUnits();
  const isGuarded = useDoubleTapGuard();
  const config = useAppSelector(state => selectDeploymentConfig(state, id));
  const earlierDisarm = useAppSelector(state =>
    selectUnconfirmedDisarm(state, id),
  );
  // The latest sample counts at any age: a rocket that fell silent can still be in the air.
  const isInFlight = useAppSelector(state =>
    isAirborne(selectLatestSample(state, id)?.sample.phase ?? 'pad'),
  );
  const [untickedIndexes, setUntickedIndexes] = useState<number[]>([]);
  const lockedIndexes = earlierDisarm?.channelIndexes ?? [];
  const pickedIndexes = union(
    difference(PYRO_CHANNEL_INDEXES, untickedIndexes),
    lockedIndexes,
  );
  const pickedLabel =
    pickedIndexes.length === PYRO_CHANNEL_INDEXES.length
      ? 'all'
      : formatCount(pickedIndexes.length, 'channel');

  return (
    <ConfirmDialog
      isVisible
      isDestructive={isInFlight}
      icon="shield-off-outline"
      title={`Disarm ${name} #${serial}?`}
      message="Treat the charges as live until each channel shows Disarmed."
      confirmLabel={
        pickedIndexes.length > 0 ? `Disarm ${pickedLabel}` : 'Disarm'
      }
      isConfirmDisabled={
        (isInFlight && isGuarded) || pickedIndexes.length === 0
      }
      onConfirm={() => {
        arming.disarmChannels(id, pickedIndexes);
        onClose();
      }}
      onCancel={onClose}>
      {isInFlight && (
        <Banner
          tone="danger"
          title="The rocket is in flight"
          message="If you disarm now, the parachutes will not deploy."
        />
      )}
      <ChannelPicker
        config={config}
        units={units}
        pickedIndexes={pickedIndexes}
        lockedIndexes={lockedIndexes}
        onToggle={index => setUntickedIndexes(xor(untickedIndexes, [index]))}
      />
    </ConfirmDialog>
  );
};
