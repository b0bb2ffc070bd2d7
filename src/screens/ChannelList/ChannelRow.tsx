import {memo} from 'react';
import {ActivityIndicator, View} from 'react-native';
import {
  AppText,
  Icon,
  type IconName,
  StatusPill,
  Touchable,
} from '../../components';
import {formatQuantity} from '../../domain/format';
import {
  COMPACT_MAX_FONT_SCALE,
  createThemedStyles,
  RADIUS,
  SPACING,
  useTheme,
} from '../../theme';
import type {ChannelRowData} from './buildChannelRows';

interface Props extends ChannelRowData {
  canMonitor: boolean;
  isTuning: boolean;
  onMonitor: (channel: number) => void;
}

const STRONG_SIGNAL_DBM = -85;
const WEAK_SIGNAL_DBM = -105;

const describeSignal = (rssiDbm: number): {icon: IconName; text: string} => {
  const {text} = formatQuantity(rssiDbm, 'dBm');
  if (rssiDbm >= STRONG_SIGNAL_DBM) {
    return {icon: 'signal-cellular-3', text: `Strong · ${text}`};
  }
  return rssiDbm >= WEAK_SIGNAL_DBM
    ? {icon: 'signal-cellular-2', text: `Fair · ${text}`}
    : {icon: 'signal-cellular-1', text: `Weak · ${text}`};
};

const MonitorLabel = ({isTuning}: Pick<Props, 'isTuning'>) => {
  const {colors} = useTheme();
  const styles = useStyles();
  return isTuning ? (
    <ActivityIndicator color={colors.action} aria-label="Tuning" />
  ) : (
    <View style={styles.inline}>
      <AppText
        variant="label"
        color="action"
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
        Monitor
      </AppText>
      <Icon name="chevron-right" size={20} color="action" />
    </View>
  );
};

export const ChannelRow = memo((props: Props) => {
  const {channel, title, rssiDbm, isOwnChannel, canMonitor, isTuning} = props;
  const styles = useStyles();
  const signal = rssiDbm === null ? null : describeSignal(rssiDbm);
  const description = [`channel ${channel}`, title, signal?.text]
    .filter(Boolean)
    .join(', ');

  const content = (
    <>
      <View style={[styles.number, signal && styles.activeNumber]}>
        <AppText
          variant="bodyStrong"
          color={signal ? 'onAvatar' : 'text'}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
          {channel}
        </AppText>
      </View>
      <View style={styles.text}>
        <AppText
          variant={signal ? 'bodyStrong' : 'body'}
          color={signal ? 'text' : 'textSecondary'}>
          {title}
        </AppText>
        {signal && (
          <View style={styles.inline}>
            <Icon name={signal.icon} size={16} color="action" />
            <AppText
              variant="caption"
              color="textSecondary"
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              style={styles.text}>
              {signal.text}
            </AppText>
          </View>
        )}
      </View>
    </>
  );

  if (isOwnChannel || !canMonitor) {
    return (
      <View
        accessible
        aria-label={isOwnChannel ? `Your ${description}` : description}
        style={styles.row}>
        {content}
        {isOwnChannel && <StatusPill tone="info" icon="star" label="Yours" />}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={`Monitor ${description}`}
      onPress={() => props.onMonitor(channel)}
      style={styles.row}>
      {content}
      {signal || isTuning ? (
        <MonitorLabel isTuning={isTuning} />
      ) : (
        <Icon name="binoculars" size={20} color="outline" />
      )}
    </Touchable>
  );
});

const useStyles = createThemedStyles(({colors}) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 56,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.card,
  },
  number: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 48,
    height: 36,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.tile,
  },
  activeNumber: {backgroundColor: colors.avatar},
  text: {flex: 1},
  inline: {flexDirection: 'row', alignItems: 'center', gap: SPACING.xs},
}));
