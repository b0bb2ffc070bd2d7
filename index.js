import 'react-native-get-random-values';
import {App} from './src/App';
import {createNativeAdapters} from './src/platform/native/createNativeAdapters';
import {registerRootComponent} from './src/platform/native/registerRootComponent';
import {createServices} from './src/services/createServices';

registerRootComponent(App, createServices(createNativeAdapters()));
