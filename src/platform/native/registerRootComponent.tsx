import type {ComponentType} from 'react';
import {AppRegistry} from 'react-native';
import {name as appName} from '../../../app.json';
import type {MapViewProps} from '../../components/map/MapViewProps';
import {GoogleMapView, HasMapsApiKeyContext} from './GoogleMapView';

/** Set by MainActivity.kt and AppDelegate.swift. */
interface RootProps {
  hasMapsApiKey: boolean;
}

export const registerRootComponent = <Services,>(
  App: ComponentType<{
    services: Services;
    MapView: ComponentType<MapViewProps>;
  }>,
  services: Services,
): void => {
  const Root = ({hasMapsApiKey}: RootProps) => (
    <HasMapsApiKeyContext value={hasMapsApiKey}>
      <App services={services} MapView={GoogleMapView} />
    </HasMapsApiKeyContext>
  );
  AppRegistry.registerComponent(appName, () => Root);
};
