import isEqual from 'lodash/isEqual';
import {useState} from 'react';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {
  AppText,
  Icon,
  PillButton,
  useChangeAnnouncement,
} from '../../../components';
import {selectArmingAlerts} from '../../../core/flightComputer/arming.selectors';
import {
  ARMING_ALERT_TITLES,
  type ArmingAlert,
  isDisarmAlert,
} from '../../../domain/flightComputer/armingAlerts';
import {formatChannelList} from '../../../domain/flightComputer/formatChannelList';
import {useAppSelector} from '../../../hooks/storeHooks';
import {useServices} from '../../../hooks/useServices';
import {
  COMPACT_MAX_FONT_SCALE,
  createThemedStyles,
  MAX_COLUMN_WIDTH,
  SPACING,
} from '../../../theme';
import {SwitchOffDialog} from './SwitchOffDialog';

/** Keeps the banner and a screen's footer below the center, which belongs to the tap zone. */
const MAX_HEIGHT_FRACTION = 0.345;

const describeAlert = ({
  kind,
  deviceName,
  channelIndexes,
  failureMessage,
}: ArmingAlert): string => {
  const channels = formatChannelList(channelIndexes);
  const summary =
    kind === 'stillArmed'
      ? `${deviceName} still reports ${channels} armed. Disarm again, or switch it off.`
      : `${deviceName} has not confirmed Disarm on ${channels}.`;
  return failureMessage === null ? summary : `${summary} ${failureMessage}`;
};

const DisarmAlert = ({alert}: {alert: ArmingAlert}) => {
  const styles = useStyles();
  const {arming} = useServices().flightComputer;
  const [isAsking, setIsAsking] = useState(false);
  const {deviceId, deviceName, kind, channelIndexes} = alert;
  const title = ARMING_ALERT_TITLES[kind];
  useChangeAnnouncement(title, {announceOnMount: true});
  const isSilent = kind === 'treatAsArmed';
  return (
    <View style={styles.alert}>
      <View accessible role="alert" style={styles.message}>
        <Icon name="alert-octagon" size={28} color="onDangerFill" />
        <View style={styles.text}>
          <AppText
            variant="heading"
            color="onDangerFill"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
            {title}
          </AppText>
          <AppText
            variant="caption"
            color="onDangerFill"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
            {describeAlert(alert)}
          </AppText>
        </View>
      </View>
      {isSilent ? (
        <PillButton
          label="I switched it off"
          variant="outline"
          onPress={() => setIsAsking(true)}
        />
      ) : (
        <PillButton
          label="Disarm again"
          variant="outline"
          onPress={() => arming.disarmChannels(deviceId, channelIndexes)}
        />
      )}
      {isAsking && isSilent && (
        <SwitchOffDialog
          deviceName={deviceName}
          onConfirm={() => arming.acknowledgeSwitchOff(deviceId)}
          onCancel={() => setIsAsking(false)}
        />
      )}
    </View>
  );
};

/** The danger alert of every unconfirmed Disarm. It sits below the navigator, so that every screen shows it. */
export const DisarmAlertBanner = () => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {height} = useWindowDimensions();
  const alerts = useAppSelector(
    state => selectArmingAlerts(state).filter(isDisarmAlert),
    isEqual,
  );
  if (alerts.length === 0) {
    return null;
  }
  return (
    <View
      style={[
        styles.banner,
        {paddingBottom: Math.max(insets.bottom, SPACING.md)},
      ]}>
      <ScrollView style={{maxHeight: height * MAX_HEIGHT_FRACTION}}>
        {alerts.map(alert => (
          <DisarmAlert key={alert.deviceId} alert={alert} />
        ))}
      </ScrollView>
    </View>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  banner: {backgroundColor: colors.dangerFill},
  alert: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_COLUMN_WIDTH,
    gap: SPACING.xs,
    paddingTop: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  message: {flexDirection: 'row', gap: SPACING.md},
  text: {flex: 1},
}));
