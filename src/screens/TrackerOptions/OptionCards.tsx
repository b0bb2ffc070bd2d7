import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  AppText,
  Banner,
  Card,
  IconAvatar,
  type IconName,
  StateMessage,
  SwitchRow,
} from '../../components';
import type {Device} from '../../domain/devices/device';
import type {TrackerOptions} from '../../domain/radio/trackerOptions';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useServices} from '../../hooks/useServices';
import {SPACING} from '../../theme';
import {ConnectionNotice} from '../shared/devices/ConnectionNotice';
import {useTrackerOptions} from './useTrackerOptions';

type OptionName = keyof TrackerOptions;

const OPTIONS: {
  name: OptionName;
  icon: IconName;
  label: string;
  explanation: string;
}[] = [
  {
    name: 'isRelayEnabled',
    icon: 'access-point-network',
    label: 'Over-the-horizon relay',
    explanation:
      'Passes on the position of another tracker on this channel, such as one that landed behind a hill. Those positions are marked Relayed.',
  },
  {
    name: 'isRecordingEnabled',
    icon: 'content-save-outline',
    label: 'On-board recording',
    explanation:
      'Keeps the whole track in the tracker, including what the radio missed. Download it from Recordings after the flight.',
  },
  {
    name: 'isSimulatingFlight',
    icon: 'flask-outline',
    label: 'Simulated flight',
    explanation:
      'Sends a practice flight to try the pointer, map and voice. It is marked Simulated and never replaces the real last known position.',
  },
];

export const OptionCards = ({tracker}: {tracker: Device}) => {
  const {optionsEditor} = useServices().radio;
  const {isConnected, options, failureMessage, retryRead} = useTrackerOptions(
    tracker.id,
  );
  const [changingName, setChangingName] = useState<OptionName | null>(null);
  const change = useAsyncAction((name: OptionName, value: boolean) => {
    setChangingName(name);
    return optionsEditor.changeOptions(tracker.id, {[name]: value});
  }, 'The option was not changed.');

  if (!isConnected) {
    return (
      <>
        <ConnectionNotice deviceId={tracker.id} />
        <Card>
          <StateMessage
            icon="tune"
            title="Connect to see the options"
            message="Relay, on-board recording and simulated flight are set over Bluetooth."
          />
        </Card>
      </>
    );
  }
  if (options === null) {
    return (
      <Card>
        {failureMessage === null ? (
          <StateMessage isLoading title="Reading the options" />
        ) : (
          <StateMessage
            tone="danger"
            title="Could not read the options"
            message={failureMessage}
            action={{label: 'Try again', icon: 'refresh', onPress: retryRead}}
          />
        )}
      </Card>
    );
  }

  const describeState = (name: OptionName): string => {
    if (change.isBusy && name === changingName) {
      return 'Saving to the tracker';
    }
    return options[name] ? 'On' : 'Off';
  };
  return OPTIONS.map(({name, icon, label, explanation}) => (
    <Card key={name}>
      <View style={styles.row}>
        <IconAvatar icon={icon} />
        <View style={styles.fill}>
          <SwitchRow
            label={label}
            description={describeState(name)}
            value={options[name]}
            disabled={change.isBusy}
            onChange={value => change.run(name, value)}
          />
        </View>
      </View>
      <AppText variant="caption" color="textSecondary">
        {explanation}
      </AppText>
      {name === 'isSimulatingFlight' && options[name] && (
        <Banner
          tone="caution"
          title="Switch this off before you fly"
          message="The tracker does not send its real position while it simulates."
        />
      )}
    </Card>
  ));
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  fill: {flex: 1},
});
