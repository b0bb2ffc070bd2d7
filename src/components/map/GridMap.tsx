import {useMemo} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {createThemedStyles} from '../../theme';
import {GridMapLabel, MAX_MAP_FONT_SCALE} from './GridMapLabel';
import {GridMapLegend} from './GridMapLegend';
import {GridMapLines} from './GridMapLines';
import {GridMapMarker} from './GridMapMarker';
import {getCenter, getUncoveredArea, layOutGridMap} from './layOutGridMap';
import type {MapViewProps} from './MapViewProps';
import {useLayoutSize} from './useLayoutSize';
import {useMapGestures} from './useMapGestures';

/** The offline map: north up, with a grid, range rings and a scale bar in place of tiles. */
export const GridMap = ({
  markers,
  trail,
  predictedPath,
  region,
  padding,
  units,
  onRegionChange,
}: MapViewProps) => {
  const styles = useStyles();
  const {width, height, fontScale} = useWindowDimensions();
  const [size, handleLayout] = useLayoutSize({width, height});
  const layout = useMemo(
    () =>
      layOutGridMap(
        {markers, trail, predictedPath, region, padding, units},
        size,
        Math.min(fontScale, MAX_MAP_FONT_SCALE),
      ),
    [markers, trail, predictedPath, region, padding, units, size, fontScale],
  );
  const gestureProps = useMapGestures(
    region,
    getCenter(getUncoveredArea(size, padding)),
    onRegionChange,
  );

  return (
    <View
      aria-label="Grid map"
      style={styles.map}
      onLayout={handleLayout}
      {...gestureProps}>
      <View style={[StyleSheet.absoluteFill, styles.content]}>
        <GridMapLines layout={layout} size={size} />
        {[...layout.markers].reverse().map(marker => (
          <GridMapMarker key={marker.id} marker={marker} />
        ))}
        {layout.labels.map(label => (
          <GridMapLabel key={label.key} label={label} />
        ))}
        <GridMapLegend frame={layout.legendFrame} scaleBar={layout.scaleBar} />
      </View>
    </View>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  map: {
    flex: 1,
    overflow: 'hidden',
    userSelect: 'none',
    backgroundColor: colors.mapBackground,
  },
  content: {pointerEvents: 'none'},
}));
