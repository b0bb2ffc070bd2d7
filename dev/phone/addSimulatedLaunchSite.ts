import noop from 'lodash/noop';
import {DevSettings} from 'react-native';
import {getDestination} from '../../src/domain/geo';
import type {PlatformAdapters} from '../../src/platform/PlatformAdapters';
import {LAUNCH_SITE} from '../simulator/launchSite';
import type {Simulation} from '../simulator/Simulation';

const PAD_DISTANCE_M = 90;

/** Adds one device of each kind, and the React Native Dev Menu items that control them. */
export const addSimulatedLaunchSite = (
  simulation: Simulation,
  {location, permissions}: PlatformAdapters,
): void => {
  simulation.addFlightComputer();
  const tracker = simulation.addTracker();
  const groundStation = simulation.addGroundStation();

  const moveSiteToPhone = async (): Promise<void> => {
    if ((await permissions.requestPermission('location')) === 'denied') {
      return;
    }
    const stopWatching = location.watchPosition({
      onPosition: ({lat, lon, altitude}) => {
        stopWatching();
        const altitudeM = altitude?.valueM ?? LAUNCH_SITE.altitudeM;
        groundStation.position = {lat, lon, altitudeM};
        tracker.setPosition({
          ...getDestination({lat, lon}, PAD_DISTANCE_M, 0),
          altitudeM,
        });
      },
      onUnavailable: noop,
    });
  };

  const menuItems: Record<string, () => unknown> = {
    'Move the launch site here': moveSiteToPhone,
    'Launch the rocket': () => simulation.launchRocket(),
    'Stop tracker packets': () => tracker.stopPackets(),
    'Resume tracker packets': () => tracker.resumePackets(),
    'Drop Bluetooth connections': () =>
      simulation.devices.forEach(device => device.dropConnection()),
  };
  Object.entries(menuItems).forEach(([title, handler]) =>
    DevSettings.addMenuItem(title, handler),
  );
};
