import {StyleSheet, View} from 'react-native';
import {StatusPill} from '../../../components';
import {formatElapsedTime} from '../../../domain/format';
import {getLinkState} from '../../../domain/tracking/radioLink';
import {
  isPacketFresh,
  type TrackerState,
} from '../../../domain/tracking/trackerState';
import {SPACING} from '../../../theme';

interface TrackerPillProps {
  tracker: TrackerState;
  nowMs: number;
}

const LINK_STATUSES = {
  none: {tone: 'unknown', icon: 'access-point-off', word: 'Not heard'},
  connected: {tone: 'good', icon: 'access-point', word: 'Connected'},
  stale: {tone: 'caution', icon: 'clock-alert-outline', word: 'Stale'},
  lost: {tone: 'danger', icon: 'access-point-off', word: 'Lost'},
} as const;

export const LinkStatePill = ({tracker: {link}, nowMs}: TrackerPillProps) => {
  const linkState = getLinkState(link, nowMs);
  const {tone, icon, word} = LINK_STATUSES[linkState];
  return (
    <StatusPill
      tone={tone}
      icon={icon}
      label={
        link && linkState !== 'connected'
          ? `${word} ${formatElapsedTime(nowMs - link.lastHeardAtMs)}`
          : word
      }
      announcement={`Radio link: ${word}`}
    />
  );
};

/** The radio link's state, unless the tracker is heard over Bluetooth only. */
export const TrackerStatusPill = ({tracker, nowMs}: TrackerPillProps) =>
  getLinkState(tracker.link, nowMs) !== 'connected' &&
  isPacketFresh(tracker, nowMs) ? (
    <StatusPill tone="good" icon="bluetooth" label="Bluetooth" />
  ) : (
    <LinkStatePill tracker={tracker} nowMs={nowMs} />
  );

/** Says when a position is simulated or relayed. */
export const TrackerSourcePills = ({tracker}: {tracker: TrackerState}) => {
  const {source, lastPacket} = tracker;
  return source !== 'simulated' && !lastPacket.isRelayed ? null : (
    <View style={styles.row}>
      {source === 'simulated' && (
        <StatusPill
          tone="caution"
          icon="flask-outline"
          label="Simulated flight"
        />
      )}
      {lastPacket.isRelayed && (
        <StatusPill
          tone="info"
          icon="transit-connection-variant"
          label="Relayed"
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
});
