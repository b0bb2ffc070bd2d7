import {Card, ScreenLayout, StateMessage} from '../../components';
import type {ScreenProps} from '../../navigation/routes';
import {formatDeviceTitle} from '../shared/devices/formatDeviceTitle';
import {SavedDeviceGate} from '../shared/devices/SavedDeviceGate';
import {OptionCards} from './OptionCards';

const TITLE = 'Tracker options';

export const TrackerOptionsScreen = ({
  route,
}: ScreenProps<'TrackerOptions'>) => (
  <SavedDeviceGate title={TITLE} deviceId={route.params.deviceId}>
    {device => (
      <ScreenLayout title={TITLE} subtitle={formatDeviceTitle(device)}>
        {device.kind === 'tracker' && device.generation === 'original' ? (
          <OptionCards tracker={device} />
        ) : (
          <Card>
            <StateMessage
              icon="tune"
              title="No options to set"
              message="Only original-generation trackers have extra options."
            />
          </Card>
        )}
      </ScreenLayout>
    )}
  </SavedDeviceGate>
);
