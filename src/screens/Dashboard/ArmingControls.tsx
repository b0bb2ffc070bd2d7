import upperFirst from 'lodash/upperFirst';
import {useState} from 'react';
import {Banner, ButtonRow, PillButton} from '../../components';
import {selectIsConnected} from '../../core/devices/devices.selectors';
import {selectArmRequest} from '../../core/flightComputer/arming.selectors';
import type {Device} from '../../domain/devices/device';
import {ARMING_ALERT_TITLES} from '../../domain/flightComputer/armingAlerts';
import {formatChannelList} from '../../domain/flightComputer/formatChannelList';
import {useAppSelector} from '../../hooks/storeHooks';
import {useServices} from '../../hooks/useServices';
import {ArmDialog} from './ArmDialog';
import {DisarmDialog} from './DisarmDialog';

/** Pinned below the tap zone, so that Disarm needs no scrolling and a tap on the center never reaches it. */
export const ArmingControls = ({device}: {device: Device}) => {
  const {arming} = useServices().flightComputer;
  const isConnected = useAppSelector(state =>
    selectIsConnected(state, device.id),
  );
  const armRequest = useAppSelector(state =>
    selectArmRequest(state, device.id),
  );
  const [openDialog, setOpenDialog] = useState<'arm' | 'disarm' | null>(null);
  const closeDialog = () => setOpenDialog(null);

  return (
    <>
      {armRequest?.status === 'unconfirmed' && (
        <Banner
          tone="caution"
          title={ARMING_ALERT_TITLES.armUnconfirmed}
          message={`${upperFirst(formatChannelList(armRequest.channelIndexes))} may or may not be armed. ${armRequest.failureMessage ?? 'Try again before you fly.'}`}
          onDismiss={() => arming.dismissArmAlert(device.id)}
        />
      )}
      <ButtonRow>
        <PillButton
          label="Disarm"
          variant="outline"
          disabled={!isConnected}
          onPress={() => setOpenDialog('disarm')}
        />
        <PillButton
          label="Arm"
          variant="danger"
          icon="shield-alert"
          disabled={!isConnected || device.isInRecoveryMode}
          onPress={() => setOpenDialog('arm')}
        />
      </ButtonRow>
      {openDialog === 'arm' && (
        <ArmDialog device={device} onClose={closeDialog} />
      )}
      {openDialog === 'disarm' && (
        <DisarmDialog device={device} onClose={closeDialog} />
      )}
    </>
  );
};
