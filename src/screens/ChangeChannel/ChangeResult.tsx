import {
  ButtonRow,
  Card,
  ChecklistRow,
  PillButton,
  ScreenLayout,
  StateMessage,
} from '../../components';
import type {Device} from '../../domain/devices/device';
import {
  type ChannelChange,
  type ChannelReadBack,
  getChangeOutcome,
} from '../../domain/radio/channelChange';
import {
  formatRadioChannel,
  isSameChannel,
  type RadioChannel,
} from '../../domain/radio/channelPlans';
import {describeChannelChange} from '../../domain/radio/describeChannelChange';
import {formatDeviceTitle} from '../shared/devices/formatDeviceTitle';
import {WaitingForChannelNotice} from '../shared/radio/WaitingForChannelNotice';

interface Props {
  device: Device;
  change: ChannelChange;
  isChanging: boolean;
  onRetry: () => void;
  onChangeAgain: () => void;
  onDone: () => void;
}

const ReadBackRow = ({
  readBack,
  requested,
}: {
  readBack: ChannelReadBack;
  requested: RadioChannel;
}) =>
  readBack.state === null ? (
    <ChecklistRow
      tone="unknown"
      label={readBack.name}
      detail={readBack.failureMessage}
      statusLabel="Unknown"
    />
  ) : (
    <ChecklistRow
      tone={isSameChannel(readBack.state, requested) ? 'good' : 'caution'}
      label={readBack.name}
      statusLabel={formatRadioChannel(readBack.state)}
    />
  );

export const ChangeResult = ({
  device,
  change,
  isChanging,
  onRetry,
  onChangeAgain,
  onDone,
}: Props) => {
  const {requested, readBacks} = change;
  const isStationMissing =
    device.kind === 'tracker' &&
    readBacks.length === 1 &&
    readBacks[0]?.state !== null;
  return (
    <ScreenLayout
      title="Change channel"
      subtitle={formatDeviceTitle(device)}
      footer={
        <ButtonRow>
          <PillButton
            label="Pick another"
            variant="outline"
            onPress={onChangeAgain}
          />
          {getChangeOutcome(change) === 'changed' ? (
            <PillButton label="Done" onPress={onDone} />
          ) : (
            <PillButton
              label="Try again"
              isBusy={isChanging}
              onPress={onRetry}
            />
          )}
        </ButtonRow>
      }>
      <WaitingForChannelNotice trackerId={device.id} hidesAction />
      <Card>
        <StateMessage {...describeChannelChange(change)} />
      </Card>
      <Card title="Read back">
        {readBacks.map(readBack => (
          <ReadBackRow
            key={readBack.deviceId}
            readBack={readBack}
            requested={requested}
          />
        ))}
        {isStationMissing && (
          <ChecklistRow
            tone="caution"
            label="No ground station connected"
            detail="Connect it before you fly. The tracker page then offers to retune it."
          />
        )}
      </Card>
    </ScreenLayout>
  );
};
