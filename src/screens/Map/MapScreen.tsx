import isEqual from 'lodash/isEqual';
import {useMemo} from 'react';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {HEADER_OVERLAP, ScreenLayout} from '../../components';
import {GridMap} from '../../components/map/GridMap';
import {useLayoutSize} from '../../components/map/useLayoutSize';
import type {GeoPoint} from '../../domain/geo';
import {useDisplayedTracker} from '../../hooks/recovery/useDisplayedTracker';
import {usePhonePositionWatch} from '../../hooks/recovery/usePhonePositionWatch';
import {useAppSelector} from '../../hooks/storeHooks';
import {useKeepAwake} from '../../hooks/useKeepAwake';
import {useAppDependencies} from '../../hooks/useServices';
import type {ScreenProps} from '../../navigation/routes';
import {
  createThemedStyles,
  MAX_COLUMN_WIDTH,
  RADIUS,
  SCREEN_MARGIN,
  SHADOWS,
  SPACING,
} from '../../theme';
import {formatTrackerTitle} from '../shared/recovery/formatTrackerTitle';
import {LiveChargesDialog} from '../shared/recovery/LiveChargesDialog';
import {NoPositionCard} from '../shared/recovery/NoPositionCard';
import {TrackerStatusPill} from '../shared/recovery/TrackerPills';
import {MapControls, TILE_NOTICE_HEIGHT, TileNotice} from './MapControls';
import {MapMenu} from './MapMenu';
import {selectMapMarkers} from './selectMapMarkers';
import {TelemetryStrip} from './TelemetryStrip';
import {TrackerPicker} from './TrackerPicker';
import {useMapCamera} from './useMapCamera';
import {useTileStatus} from './useTileStatus';

const NO_POINTS: GeoPoint[] = [];
/** Keeps fitted markers and their labels clear of the edges, the legend and the buttons. */
const FIT_WIDTH_RATIO = 0.66;
const FIT_VERTICAL_MARGIN = 64;
const MIN_FIT_HEIGHT = 80;
const MAX_STRIP_HEIGHT_RATIO = 0.46;

export const MapScreen = ({navigation, route}: ScreenProps<'Map'>) => {
  const trackerSerial = route.params?.trackerSerial;
  const styles = useStyles();
  const {MapView} = useAppDependencies();
  const {mapStyle, units} = useAppSelector(state => state.settings);
  const view = useDisplayedTracker(trackerSerial);
  const tracker = view?.tracker ?? null;
  const markers = useAppSelector(
    state => selectMapMarkers(state, tracker),
    isEqual,
  );
  useKeepAwake();
  usePhonePositionWatch({shouldPrompt: true});

  const {trail = NO_POINTS, lastFix, prediction} = tracker?.track ?? {};
  const predictedPath = useMemo(
    () => (lastFix && prediction ? [lastFix, prediction] : NO_POINTS),
    [lastFix, prediction],
  );

  const tiles = useTileStatus(mapStyle !== 'grid' && markers.length > 0);
  const bottomInset = Math.max(useSafeAreaInsets().bottom, SPACING.md);
  const [mapSize, handleMapLayout] = useLayoutSize(useWindowDimensions());
  const [stripSize, handleStripLayout] = useLayoutSize({width: 0, height: 0});
  const top =
    HEADER_OVERLAP + (tiles.areTilesUnavailable ? TILE_NOTICE_HEIGHT : 0);
  const bottom = stripSize.height + bottomInset;
  const padding = useMemo(() => ({top, bottom}), [top, bottom]);
  const camera = useMapCamera(markers, trail, {
    width: mapSize.width * FIT_WIDTH_RATIO,
    height: Math.max(
      mapSize.height - top - bottom - 2 * FIT_VERTICAL_MARGIN,
      MIN_FIT_HEIGHT,
    ),
  });

  const headerProps = {
    title: 'Map',
    subtitle: view ? formatTrackerTitle(view) : undefined,
    headerRight: (
      <>
        {view && <TrackerStatusPill {...view} />}
        <View style={styles.menu}>
          <MapMenu
            tracker={tracker}
            onEnterCoordinates={() =>
              navigation.navigate('EnterTarget', {trackerSerial})
            }
          />
        </View>
      </>
    ),
  };
  if (camera.region === null) {
    return (
      <ScreenLayout {...headerProps}>
        <NoPositionCard trackerSerial={trackerSerial} />
      </ScreenLayout>
    );
  }

  const MapComponent = tiles.shouldShowTiles ? MapView : GridMap;
  return (
    <ScreenLayout {...headerProps} mode="fullBleed">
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
        <MapControls camera={camera} padding={padding} />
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
            <TelemetryStrip view={view} trackerSerial={trackerSerial}>
              <TrackerPicker
                displayed={tracker}
                onChange={serial =>
                  navigation.setParams({trackerSerial: serial})
                }
              />
            </TelemetryStrip>
          </ScrollView>
        </View>
      </View>
      {tracker && <LiveChargesDialog tracker={tracker} />}
    </ScreenLayout>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  map: {flex: 1},
  menu: {marginRight: -SPACING.md},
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
