import {Card, StateMessage} from '../../../components';

export const RecoveryModeCard = ({
  onOpenFirmware,
}: {
  onOpenFirmware: () => void;
}) => (
  <Card>
    <StateMessage
      tone="caution"
      icon="lifebuoy"
      title="In recovery mode"
      message="A firmware update was interrupted. The outputs are off and nothing can fire until the update is finished."
      action={{
        label: 'Finish the update',
        icon: 'update',
        onPress: onOpenFirmware,
      }}
    />
  </Card>
);
