import {StyleSheet, View} from 'react-native';
import {StatusPill, Touchable} from '../../components';
import {MIN_TOUCH_SIZE, SPACING} from '../../theme';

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
