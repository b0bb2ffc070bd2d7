// Debug entry point for a phone: the native adapters, with simulated devices in place of Bluetooth.
import 'react-native-get-random-values';
import {App} from '../../src/App';
import {createNativeAdapters} from '../../src/platform/native/createNativeAdapters';
import {registerRootComponent} from '../../src/platform/native/registerRootComponent';
import {createServices} from '../../src/services/createServices';
import {Simulation} from '../simulator/Simulation';
import {addSimulatedLaunchSite} from './addSimulatedLaunchSite';

const simulation = new Simulation();
const adapters = {...createNativeAdapters(), deviceLink: simulation.deviceLink};
addSimulatedLaunchSite(simulation, adapters);
registerRootComponent(App, createServices(adapters));
