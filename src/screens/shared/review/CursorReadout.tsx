import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components';
import {formatSeconds, type Quantity} from '../../../domain/format';
import {SeriesSwatch} from './SeriesSwatch';

interface CursorReadoutProps {
  timeMs: number;
  readings: {key: string; label: string; color: string; quantity: Quantity}[];
  /** Called when a screen reader moves the cursor. */
  onStep: (direction: 1 | -1) => void;
}

const STEP_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

/** The chart's legend, with each line's value at the cursor. */
export const CursorReadout = ({
  timeMs,
  readings,
  onStep,
}: CursorReadoutProps) => {
  const time = `At ${formatSeconds(timeMs).text}`;
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label="Chart cursor"
      aria-valuetext={[
        time,
        ...readings.map(({label, quantity}) => `${label} ${quantity.text}`),
      ].join(', ')}
      accessibilityActions={STEP_ACTIONS}
      onAccessibilityAction={({nativeEvent}) =>
        onStep(nativeEvent.actionName === 'increment' ? 1 : -1)
      }
      style={styles.readout}>
      <AppText variant="caption" color="textSecondary">
        {time}
      </AppText>
      {readings.map(({key, label, color, quantity}) => (
        <View key={key} style={styles.row}>
          <SeriesSwatch color={color} />
          <AppText variant="caption" numberOfLines={2} style={styles.label}>
            {label}
          </AppText>
          <AppText variant="bodyStrong">{quantity.text}</AppText>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  readout: {flex: 1},
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
  },
  label: {maxWidth: '85%'},
});
