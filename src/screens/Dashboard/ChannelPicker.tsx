import {View} from 'react-native';
import {CheckboxRow} from '../../components';
import type {DeploymentConfig} from '../../domain/flightComputer/deploymentConfig';
import {describeChannel} from '../../domain/flightComputer/describeDeployment';
import {PYRO_CHANNEL_INDEXES} from '../../domain/flightComputer/liveSample';
import type {UnitSystem} from '../../domain/settings';

interface ChannelPickerProps {
  config: DeploymentConfig | null;
  units: UnitSystem;
  pickedIndexes: number[];
  lockedIndexes: number[];
  onToggle: (index: number) => void;
}

export const ChannelPicker = ({
  config,
  units,
  pickedIndexes,
  lockedIndexes,
  onToggle,
}: ChannelPickerProps) => (
  <View>
    {PYRO_CHANNEL_INDEXES.map(index => {
      const channel = config?.channels[index - 1];
      const trigger = channel
        ? describeChannel(channel, units)
        : 'Trigger not read yet';
      return (
        <CheckboxRow
          key={index}
          label={`Channel ${index}`}
          description={trigger}
          value={pickedIndexes.includes(index)}
          disabled={lockedIndexes.includes(index)}
          onChange={() => onToggle(index)}
        />
      );
    })}
  </View>
);
