import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type {PointerTargetKind} from '../domain/recovery/pointerTargets';

interface DeviceParams {
  deviceId: string;
}

/** Without `trackerSerial`, the screen shows the followed or monitored tracker. */
type TrackerParams = {trackerSerial?: number} | undefined;

export type RouteParams = {
  Devices: undefined;
  Scan: undefined;
  Settings: undefined;

  Dashboard: DeviceParams;
  Deployment: DeviceParams;
  Calibration: DeviceParams;
  /** `deviceId` is the device from whose page the checks were opened. */
  GoForLaunch: DeviceParams;

  /** The page of a tracker or a ground station. A tracker heard only by radio need not be saved. */
  Tracker: DeviceParams;
  Pointer: {trackerSerial?: number; target?: PointerTargetKind} | undefined;
  Map: TrackerParams;
  SharePosition: TrackerParams;
  EnterTarget: TrackerParams;

  /** `deviceId` is the ground station. */
  ChannelList: DeviceParams;
  ChangeChannel: DeviceParams;
  TrackerOptions: DeviceParams;

  /** With `deviceId`, that device's flights come first. */
  Recordings: Partial<DeviceParams> | undefined;
  FlightReview: {flightId: string};
  LaunchComparison: {launchGroupId: string};
  Firmware: DeviceParams;
};

export type ScreenProps<Name extends keyof RouteParams> =
  NativeStackScreenProps<RouteParams, Name>;

export type AppNavigation = NativeStackNavigationProp<RouteParams>;
