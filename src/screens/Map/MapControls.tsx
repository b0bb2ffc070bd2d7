import {StyleSheet, View} from 'react-native';
import {IconButton} from '../../components';
import type {MapMarker, MapViewProps} from '../../components/map/MapViewProps';
import {SCREEN_MARGIN, SPACING} from '../../theme';
import type {MapCamera} from './useMapCamera';

interface MapControlsProps {
  camera: MapCamera;
  destination: MapMarker | undefined;
  padding: MapViewProps['padding'];
}

export const MapControls = ({
  camera,
  destination,
  padding,
}: MapControlsProps) => (
  <View style={[styles.controls, {bottom: padding.bottom + SPACING.md}]}>
    <IconButton
      icon="plus"
      label="Zoom in"
      variant="floating"
      onPress={camera.zoomIn}
    />
    <IconButton
      icon="minus"
      label="Zoom out"
      variant="floating"
      onPress={camera.zoomOut}
    />
    {camera.isFollowing && destination ? (
      <IconButton
        icon="crosshairs-gps"
        label={`Zoom to the ${destination.kind === 'tracker' ? 'rocket' : 'target'}`}
        variant="floating"
        onPress={() => camera.zoomTo(destination.position)}
      />
    ) : (
      <IconButton
        icon="fit-to-screen-outline"
        label="Fit everything"
        variant={camera.isFollowing ? 'floating' : 'filled'}
        onPress={camera.fitEverything}
      />
    )}
  </View>
);

const styles = StyleSheet.create({
  controls: {position: 'absolute', right: SCREEN_MARGIN + 2, gap: SPACING.sm},
});
