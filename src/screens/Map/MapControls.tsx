import {StyleSheet, View} from 'react-native';
import {IconButton, StatusPill, Touchable} from '../../components';
import {MIN_TOUCH_SIZE, SCREEN_MARGIN, SPACING} from '../../theme';
import type {MapViewProps} from '../../components/map/MapViewProps';
import type {MapCamera} from './useMapCamera';

interface MapControlsProps {
  camera: MapCamera;
  padding: MapViewProps['padding'];
}

export const MapControls = ({camera, padding}: MapControlsProps) => (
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
    <IconButton
      icon="fit-to-screen-outline"
      label="Fit everything"
      variant={camera.isFollowing ? 'floating' : 'filled'}
      onPress={camera.fitEverything}
    />
  </View>
);

export const TILE_NOTICE_HEIGHT = MIN_TOUCH_SIZE;

interface TileNoticeProps {
  top: number;
  onRetry: (() => void) | null;
}

export const TileNotice = ({top, onRetry}: TileNoticeProps) => (
  <View style={[styles.notice, {top}]}>
    <StatusPill
      tone="caution"
      icon="cloud-off-outline"
      label="Map tiles unavailable"
    />
    {onRetry && (
      <Touchable
        aria-label="Retry map tiles"
        onPress={onRetry}
        style={styles.retry}>
        <StatusPill tone="info" icon="refresh" label="Retry" />
      </Touchable>
    )}
  </View>
);

const styles = StyleSheet.create({
  controls: {position: 'absolute', right: SCREEN_MARGIN + 2, gap: SPACING.sm},
  notice: {
    position: 'absolute',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    height: TILE_NOTICE_HEIGHT,
    pointerEvents: 'box-none',
  },
  retry: {height: '100%', justifyContent: 'center'},
});
