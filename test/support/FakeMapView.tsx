import {act, screen} from '@testing-library/react-native';
import {View} from 'react-native';
import {GridMap} from '../../src/components/map/GridMap';
import type {MapViewProps} from '../../src/components/map/MapViewProps';

const TEST_ID = 'tiled-map';

/** Stands in for the tiled map. It draws the grid and reports nothing until a test does. */
export const FakeMapView = (props: MapViewProps) => (
  <View testID={TEST_ID}>
    <GridMap {...props} />
  </View>
);

/** False once the Map screen has replaced the tiled map with the grid. */
export const isTiledMapMounted = (): boolean =>
  screen.queryByTestId(TEST_ID) !== null;

/** The props of the map on screen, tiled or not. */
export const getMapProps = (): MapViewProps =>
  screen.UNSAFE_getByType(GridMap).props as MapViewProps;

export const reportTilesLoaded = (): void =>
  act(() => getMapProps().onTilesLoaded());

export const reportTileFailure = (): void =>
  act(() => getMapProps().onTilesUnavailable());
