import {useState} from 'react';
import {ButtonRow, PillButton} from '../../components';
import type {Device} from '../../domain/devices/device';
import {useConnectionNotice} from '../shared/devices/useConnectionNotice';
import {ArmDialog} from './ArmDialog';
import {ConnectionFooter} from './ConnectionFooter';
import {DisarmDialog} from './DisarmDialog';

/** Pinned below the tap zone, so that Disarm needs no scrolling and a tap on the center never reaches it. */
export const ArmingControls = ({device}: {device: Device}) => {
  const connectionNotice = useConnectionNotice(device.id);
  const [openDialog, setOpenDialog] = useState<'arm' | 'disarm' | null>(null);
  const closeDialog = () => setOpenDialog(null);

  return (
    <>
      {connectionNotice ? (
        <ConnectionFooter {...connectionNotice} />
      ) : (
        <ButtonRow>
          <PillButton
            label="Disarm"
            variant="outline"
            onPress={() => setOpenDialog('disarm')}
          />
          <PillButton
            label="Arm"
            variant="danger"
            icon="shield-alert"
            disabled={device.isInRecoveryMode}
            onPress={() => setOpenDialog('arm')}
          />
        </ButtonRow>
      )}
      {openDialog === 'arm' && (
        <ArmDialog device={device} onClose={closeDialog} />
      )}
      {openDialog === 'disarm' && (
        <DisarmDialog device={device} onClose={closeDialog} />
      )}
    </>
  );
};
