import Slider from '@react-native-community/slider';
import {useMemo} from 'react';
import {View} from 'react-native';
import {
  AppText,
  Card,
  IconButton,
  QuantityText,
  Touchable,
  useCardContentWidth,
} from '../../components';
import {getValueAtTime} from '../../components/charts/chartSeries';
import type {TiltSeries, TimeRange} from '../../domain/flights/chartData';
import {formatAngle, formatSeconds} from '../../domain/format';
import type {FlightCursor} from '../../hooks/review/useFlightCursor';
import {
  createThemedStyles,
  MIN_TOUCH_SIZE,
  RADIUS,
  SPACING,
  useTheme,
} from '../../theme';
import {TiltDial} from './TiltDial';

interface TiltReplayCardProps {
  tilt: TiltSeries;
  bounds: TimeRange;
  cursor: FlightCursor;
}

export const TiltReplayCard = ({tilt, bounds, cursor}: TiltReplayCardProps) => {
  const {colors} = useTheme();
  const styles = useStyles();
  const isNarrow = useCardContentWidth() < 320;
  const points = useMemo(
    () =>
      tilt.timesMs.map((timeMs, index) => ({
        timeMs,
        value: tilt.tiltsDeg[index] ?? NaN,
      })),
    [tilt],
  );
  const angle = formatAngle(getValueAtTime(points, cursor.timeMs));
  const time = formatSeconds(cursor.timeMs);

  return (
    <Card style={styles.card}>
      <TiltDial
        tilt={tilt}
        cursorMs={cursor.cursorMs}
        size={isNarrow ? 72 : 104}
      />
      <View style={styles.controls}>
        <View style={styles.row}>
          <View
            accessible
            aria-label={`Tilt at ${time.text}, ${angle.text}`}
            style={styles.readout}>
            <AppText
              variant="caption"
              color="textSecondary"
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}>
              {isNarrow ? 'Tilt' : `Tilt at ${time.text}`}
            </AppText>
            <QuantityText
              quantity={angle}
              variant="hero"
              fontSize={28}
              maxFontScale={1.1}
            />
          </View>
          <Touchable
            aria-label={`Replay speed, ${cursor.speed}×`}
            onPress={cursor.cycleSpeed}
            style={styles.speedButton}>
            <AppText variant="label" color="action" allowFontScaling={false}>
              {`${cursor.speed}×`}
            </AppText>
          </Touchable>
          <IconButton
            icon={cursor.isPlaying ? 'pause' : 'play'}
            label={cursor.isPlaying ? 'Pause replay' : 'Play replay'}
            variant="filled"
            onPress={cursor.togglePlayback}
          />
        </View>
        <Slider
          accessibilityLabel="Replay position"
          aria-valuetext={`${time.text}, tilt ${angle.text}`}
          minimumValue={bounds.startMs}
          maximumValue={bounds.endMs}
          value={cursor.timeMs}
          onValueChange={cursor.seekTo}
          tapToSeek
          minimumTrackTintColor={colors.action}
          maximumTrackTintColor={colors.divider}
          thumbTintColor={colors.action}
          style={styles.slider}
        />
      </View>
    </Card>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  card: {flexDirection: 'row', alignItems: 'center'},
  controls: {flex: 1},
  row: {flexDirection: 'row', alignItems: 'center', gap: 6},
  readout: {flex: 1},
  speedButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.tile,
  },
  slider: {height: MIN_TOUCH_SIZE, marginBottom: -SPACING.sm},
}));
