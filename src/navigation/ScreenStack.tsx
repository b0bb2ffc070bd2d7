import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {ErrorBoundary} from '../components';
import {CalibrationScreen} from '../screens/Calibration/CalibrationScreen';
import {ChangeChannelScreen} from '../screens/ChangeChannel/ChangeChannelScreen';
import {ChannelListScreen} from '../screens/ChannelList/ChannelListScreen';
import {DashboardScreen} from '../screens/Dashboard/DashboardScreen';
import {DeploymentScreen} from '../screens/Deployment/DeploymentScreen';
import {DevicesScreen} from '../screens/Devices/DevicesScreen';
import {EnterTargetScreen} from '../screens/EnterTarget/EnterTargetScreen';
import {FirmwareScreen} from '../screens/Firmware/FirmwareScreen';
import {FlightReviewScreen} from '../screens/FlightReview/FlightReviewScreen';
import {GoForLaunchScreen} from '../screens/GoForLaunch/GoForLaunchScreen';
import {LaunchComparisonScreen} from '../screens/LaunchComparison/LaunchComparisonScreen';
import {MapScreen} from '../screens/Map/MapScreen';
import {PointerScreen} from '../screens/Pointer/PointerScreen';
import {RecordingsScreen} from '../screens/Recordings/RecordingsScreen';
import {ScanScreen} from '../screens/Scan/ScanScreen';
import {SettingsScreen} from '../screens/Settings/SettingsScreen';
import {SharePositionScreen} from '../screens/SharePosition/SharePositionScreen';
import {TrackerScreen} from '../screens/Tracker/TrackerScreen';
import {TrackerOptionsScreen} from '../screens/TrackerOptions/TrackerOptionsScreen';
import type {RouteParams} from './routes';

const Stack = createNativeStackNavigator<RouteParams>();

const SCREEN_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  // From iOS 26 any rightward swipe goes back by default, also one on a chart, slider or map.
  fullScreenGestureEnabled: false,
};

const wrapScreen = ({children}: {children: ReactElement}) => (
  <ErrorBoundary>{children}</ErrorBoundary>
);

export const ScreenStack = () => (
  <Stack.Navigator screenOptions={SCREEN_OPTIONS} screenLayout={wrapScreen}>
    <Stack.Screen name="Devices" component={DevicesScreen} />
    <Stack.Screen name="Scan" component={ScanScreen} />
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="Dashboard" component={DashboardScreen} />
    <Stack.Screen name="Deployment" component={DeploymentScreen} />
    <Stack.Screen name="Calibration" component={CalibrationScreen} />
    <Stack.Screen name="GoForLaunch" component={GoForLaunchScreen} />
    <Stack.Screen name="Tracker" component={TrackerScreen} />
    <Stack.Screen name="Pointer" component={PointerScreen} />
    <Stack.Screen name="Map" component={MapScreen} />
    <Stack.Screen name="SharePosition" component={SharePositionScreen} />
    <Stack.Screen name="EnterTarget" component={EnterTargetScreen} />
    <Stack.Screen name="ChannelList" component={ChannelListScreen} />
    <Stack.Screen name="ChangeChannel" component={ChangeChannelScreen} />
    <Stack.Screen name="TrackerOptions" component={TrackerOptionsScreen} />
    <Stack.Screen name="Recordings" component={RecordingsScreen} />
    <Stack.Screen name="FlightReview" component={FlightReviewScreen} />
    <Stack.Screen name="LaunchComparison" component={LaunchComparisonScreen} />
    <Stack.Screen name="Firmware" component={FirmwareScreen} />
  </Stack.Navigator>
);
