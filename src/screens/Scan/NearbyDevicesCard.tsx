import {Fragment} from 'react';
import {ActivityIndicator} from 'react-native-paper';
import {Card, Divider, StateMessage} from '../../components';
import type {Device} from '../../domain/devices/device';
import {ScanResultRow} from './ScanResultRow';
import {useScanResults} from './useScanResults';

const HINT_DELAY_MS = 10_000;

export const NearbyDevicesCard = ({
  onOpen,
}: {
  onOpen: (device: Device) => void;
}) => {
  const {results, elapsedMs} = useScanResults();

  if (results.length === 0) {
    return (
      <Card>
        {elapsedMs < HINT_DELAY_MS ? (
          <StateMessage
            isLoading
            title="Looking for devices"
            message="Power your device on and hold the phone near it."
          />
        ) : (
          <StateMessage
            icon="radar"
            title="Nothing found yet"
            message="Check that the device is on, within a few steps, and not connected to another phone. The search goes on."
          />
        )}
      </Card>
    );
  }
  return (
    <Card
      title="Nearby devices"
      titleRight={<ActivityIndicator size={18} aria-label="Scanning" />}>
      {results.map((result, index) => (
        <Fragment key={result.bluetoothId}>
          {index > 0 && <Divider />}
          <ScanResultRow result={result} onOpen={onOpen} />
        </Fragment>
      ))}
    </Card>
  );
};
