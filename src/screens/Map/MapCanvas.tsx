import {type ReactNode, useMemo} from 'react';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {HEADER_OVERLAP} from '../../components';
import {GridMap} from '../../components/map/GridMap';
import type {MapMarker} from '../../components/map/MapViewProps';
import {useLayoutSize} from '../../components/map/useLayoutSize';
import type {GeoPoint} from '../../domain/geo';
import type {Track} from '../../domain/tracking/track';
import {useAppSelector} from '../../hooks/storeHooks';
import {useAppDependencies} from '../../hooks/useServices';
import {
  createThemedStyles,
  MAX_COLUMN_WIDTH,
  RADIUS,
  SCREEN_MARGIN,
  SHADOWS,
  SPACING,
} from '../../theme';
import {MapControls} from './MapControls';
import {TILE_NOTICE_HEIGHT, TileNotice} from './TileNotice';
import {useMapCamera} from './useMapCamera';
import {useTileStatus} from './useTileStatus';

interface MapCanvasProps {
  markers: MapMarker[];
  /** The rocket or target that the user is heading for. */
  destination: MapMarker | undefined;
  track: Track | undefined;
  /** The content of the card that floats over the map. */
  children: ReactNode;
}

const NO_POINTS: GeoPoint[] = [];
/** Keeps fitted markers and their labels clear of the edges, the legend and the buttons. */
const FIT_WIDTH_RATIO = 0.66;
const FIT_VERTICAL_MARGIN = 64;
const MIN_FIT_HEIGHT = 80;
const MAX_STRIP_HEIGHT_RATIO = 0.46;

/** The map and its camera. A pan renders this component only, not the screen around it. */
export const MapCanvas = ({
  markers,
  destination,
  track,
  children,
}: MapCanvasProps) => {
  const styles = useStyles();
  const {MapView} = useAppDependencies();
  const {mapStyle, units} = useAppSelector(state => state.settings);
  const {trail = NO_POINTS, lastFix, prediction} = track ?? {};
  const predictedPath = useMemo(
    () => (lastFix && prediction ? [lastFix, prediction] : NO_POINTS),
    [lastFix, prediction],
  );

  const tiles = useTileStatus(mapStyle !== 'grid');
  const bottomInset = Math.max(useSafeAreaInsets().bottom, SPACING.md);
  const [mapSize, handleMapLayout] = useLayoutSize(useWindowDimensions());
  const [stripSize, handleStripLayout] = useLayoutSize({width: 0, height: 0});
  const top =
    HEADER_OVERLAP + (tiles.areTilesUnavailable ? TILE_NOTICE_HEIGHT : 0);
  const bottom = stripSize.height + bottomInset;
  const padding = useMemo(() => ({top, bottom}), [top, bottom]);
  const camera = useMapCamera(markers, destination, trail, {
    width: mapSize.width * FIT_WIDTH_RATIO,
    height: Math.max(
      mapSize.height - top - bottom - 2 * FIT_VERTICAL_MARGIN,
      MIN_FIT_HEIGHT,
    ),
  });

  if (camera.region === null) {
    return null;
  }
  const MapComponent = tiles.shouldShowTiles ? MapView : GridMap;
  return (
    <View style={styles.map} onLayout={handleMapLayout}>
      <MapComponent
        markers={markers}
        trail={trail}
        predictedPath={predictedPath}
        region={camera.region}
        padding={padding}
        mapType={mapStyle === 'satellite' ? 'satellite' : 'standard'}
        units={units}
        onRegionChange={camera.setRegion}
        onTilesLoaded={tiles.handleTilesLoaded}
        onTilesUnavailable={tiles.handleTilesUnavailable}
      />
      {tiles.areTilesUnavailable && (
        <TileNotice top={HEADER_OVERLAP} onRetry={tiles.retryTiles} />
      )}
      <MapControls
        camera={camera}
        destination={destination}
        padding={padding}
      />
      <View
        onLayout={handleStripLayout}
        style={[
          styles.strip,
          {
            bottom: bottomInset,
            width:
              Math.min(mapSize.width, MAX_COLUMN_WIDTH) - 2 * SCREEN_MARGIN,
            maxHeight: mapSize.height * MAX_STRIP_HEIGHT_RATIO,
          },
        ]}>
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={styles.stripContent}>
          {children}
        </ScrollView>
      </View>
    </View>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  map: {flex: 1},
  strip: {
    position: 'absolute',
    alignSelf: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
    boxShadow: SHADOWS.raised,
  },
  stripContent: {gap: SPACING.sm + 2, padding: SPACING.md},
}));
