import {useEffect, useState} from 'react';
import {Text, View} from 'react-native';
import {Circle, Marker} from 'react-native-maps';
import type {MapMarker} from '../../components/map/MapViewProps';
import {MARKER_SIZES} from '../../components/map/markerSizes';
import {MarkerSymbol} from '../../components/map/MarkerSymbol';
import {
  createThemedStyles,
  RADIUS,
  SPACING,
  TEXT_VARIANTS,
  useTheme,
} from '../../theme';
import {toLatLng} from './mapCamera';

const RENDER_DURATION_MS = 400;
const CENTER_ANCHOR = {x: 0.5, y: 0.5};
const CIRCLE_FILL_ALPHA_HEX = '24';

/** The map rasterizes a marker on every frame while it tracks changes, so it does so only briefly after one. */
const useIsChanging = (appearance: string): boolean => {
  const [settledAppearance, setSettledAppearance] = useState<string>();
  useEffect(() => {
    const timeout = setTimeout(
      () => setSettledAppearance(appearance),
      RENDER_DURATION_MS,
    );
    return () => clearTimeout(timeout);
  }, [appearance]);
  return settledAppearance !== appearance;
};

export const GoogleMapMarker = ({marker}: {marker: MapMarker}) => {
  const {kind, label, isStale, radiusM} = marker;
  const {colors, isDark} = useTheme();
  const styles = useStyles();
  const isChanging = useIsChanging([kind, label, isStale, isDark].join());
  const coordinate = toLatLng(marker.position);
  const positionColor = isStale ? colors.textSecondary : colors.text;
  const color = kind === 'prediction' ? colors.prediction : positionColor;
  const size = MARKER_SIZES[kind];

  return (
    <>
      {radiusM !== undefined && (
        <Circle
          center={coordinate}
          radius={radiusM}
          strokeColor={color}
          strokeWidth={1.5}
          fillColor={color + CIRCLE_FILL_ALPHA_HEX}
        />
      )}
      <Marker
        coordinate={coordinate}
        anchor={CENTER_ANCHOR}
        tracksViewChanges={isChanging}
        zIndex={kind === 'tracker' ? 1 : 0}
        accessibilityLabel={`Map marker: ${label}`}>
        <View collapsable={false} style={styles.frame}>
          <View style={{width: size, height: size}}>
            <MarkerSymbol marker={marker} />
          </View>
          <Text
            numberOfLines={1}
            allowFontScaling={false}
            style={[styles.label, {color}]}>
            {label}
          </Text>
        </View>
      </Marker>
    </>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  // The symbol stays at the frame's center, which is the anchor.
  frame: {
    width: 160,
    height: 80,
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: {
    ...TEXT_VARIANTS.label,
    position: 'absolute',
    bottom: 0,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
    backgroundColor: colors.card,
  },
}));
