import {type ComponentType, createContext, useContext} from 'react';
import type {MapViewProps} from '../components/map/MapViewProps';
import type {Services} from '../services/createServices';

/** What an entry point hands to the app. */
export interface AppDependencies {
  services: Services;
  MapView: ComponentType<MapViewProps>;
}

export const AppDependenciesContext = createContext<AppDependencies | null>(
  null,
);

export const useAppDependencies = (): AppDependencies => {
  const dependencies = useContext(AppDependenciesContext);
  if (dependencies === null) {
    throw new Error('useAppDependencies was called outside <App>');
  }
  return dependencies;
};

export const useServices = (): Services => useAppDependencies().services;
