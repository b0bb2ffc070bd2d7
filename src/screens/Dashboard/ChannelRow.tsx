import type {ComponentProps} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {AppText, StatusPill, useCardContentWidth} from '../../components';
import type {
  ChannelState,
  ChannelStatus,
} from '../../domain/flightComputer/channelStatus';
import type {ChannelDeployment} from '../../domain/flightComputer/deploymentConfig';
import {summarizeChannel} from '../../domain/flightComputer/describeDeployment';
import type {UnitSystem} from '../../domain/settings';
import {SPACING} from '../../theme';
import {ChannelNumber} from './ChannelNumber';

interface ChannelRowProps {
  status: ChannelStatus;
  /** Null until the settings have been read. */
  deployment: ChannelDeployment | null;
  units: UnitSystem;
}

type Pill = Pick<ComponentProps<typeof StatusPill>, 'tone' | 'icon' | 'label'>;

const PENDING_PILL: Pill = {
  tone: 'caution',
  icon: 'timer-sand',
  label: 'Pending',
};

const STATE_PILLS: Record<ChannelState, Pill> = {
  armed: {tone: 'good', icon: 'shield-check', label: 'Armed'},
  armedWithoutContinuity: {
    tone: 'danger',
    icon: 'shield-alert',
    label: 'Armed',
  },
  arming: PENDING_PILL,
  disarming: PENDING_PILL,
  disarmed: {tone: 'outline', icon: 'shield-off-outline', label: 'Disarmed'},
  fired: {tone: 'info', icon: 'flare', label: 'Fired'},
  unknown: {tone: 'unknown', icon: 'help-circle-outline', label: 'Unknown'},
};

const MIN_ONE_LINE_WIDTH = 330;

const getContinuityPill = (
  {state, continuity}: ChannelStatus,
  deployment: ChannelDeployment | null,
): Pill => {
  const isOff = deployment?.trigger === 'off';
  if (continuity === null) {
    return {tone: 'unknown', icon: 'help-circle-outline', label: 'No data'};
  }
  if (continuity) {
    // A charge that is not meant to be live is never drawn in green.
    return isOff || state === 'disarming'
      ? {tone: 'caution', icon: 'alert', label: 'Continuity'}
      : {tone: 'good', icon: 'check-circle', label: 'Continuity'};
  }
  if (state === 'armedWithoutContinuity') {
    return {tone: 'danger', icon: 'close-circle', label: 'Open'};
  }
  return isOff || state === 'fired' || deployment === null
    ? {tone: 'unknown', icon: 'minus-circle-outline', label: 'Open'}
    : {tone: 'caution', icon: 'alert', label: 'Open'};
};

export const ChannelRow = ({status, deployment, units}: ChannelRowProps) => {
  const {fontScale} = useWindowDimensions();
  const isOneLine = useCardContentWidth() >= MIN_ONE_LINE_WIDTH * fontScale;
  const name = `Channel ${status.index}`;
  const {title, detail} = deployment
    ? summarizeChannel(deployment, units)
    : {title: name, detail: 'Not read yet'};
  const statePill = STATE_PILLS[status.state];
  const continuityPill = getContinuityPill(status, deployment);
  return (
    <View
      accessible
      aria-label={`${name}, ${statePill.label}, ${continuityPill.label}. ${title}, ${detail}`}
      style={styles.row}>
      <ChannelNumber index={status.index} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {detail}
        </AppText>
      </View>
      <View style={isOneLine ? styles.pillRow : styles.pillColumn}>
        <StatusPill {...continuityPill} plain isSilent />
        <View style={isOneLine && styles.stateColumn}>
          <StatusPill {...statePill} isSilent />
        </View>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  text: {flex: 1},
  pillRow: {flexDirection: 'row', alignItems: 'center', gap: SPACING.xs},
  pillColumn: {flexDirection: 'column-reverse', alignItems: 'flex-end', gap: 2},
  stateColumn: {minWidth: 105, alignItems: 'flex-end'},
});
