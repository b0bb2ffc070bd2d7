import {StyleSheet, View} from 'react-native';
import {AppText, QuantityText, StatusPill} from '../../components';
import {formatQuantity} from '../../domain/format';
import {getSignalTrend} from '../../domain/recovery/approach';
import type {RadioLink} from '../../domain/tracking/radioLink';
import {SPACING} from '../../theme';

const TRENDS = {
  stronger: {tone: 'good', icon: 'trending-up', label: 'Getting stronger'},
  steady: {tone: 'info', icon: 'trending-neutral', label: 'Steady'},
  weaker: {tone: 'caution', icon: 'trending-down', label: 'Getting weaker'},
  unknown: {tone: 'unknown', icon: 'timer-sand', label: 'Measuring'},
} as const;

interface SignalTrendRowProps {
  link: RadioLink;
  nowMs: number;
}

export const SignalTrendRow = ({link, nowMs}: SignalTrendRowProps) => (
  <View style={styles.row}>
    <View accessible style={styles.text}>
      <AppText variant="caption" color="textSecondary">
        Radio signal
      </AppText>
      <QuantityText quantity={formatQuantity(link.reception.rssiDbm, 'dBm')} />
    </View>
    <StatusPill {...TRENDS[getSignalTrend(link.samples, nowMs) ?? 'unknown']} />
  </View>
);

const styles = StyleSheet.create({
  text: {flexShrink: 1},
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
});
