import {useMemo, useState} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {
  PillButton,
  SCREEN_LIST_PROPS,
  ScreenLayout,
  SwitchRow,
} from '../../components';
import {
  selectDevices,
  selectIsConnected,
} from '../../core/devices/devices.selectors';
import {
  selectChannelScan,
  selectOwnChannel,
} from '../../core/radio/radio.selectors';
import type {Device} from '../../domain/devices/device';
import {
  formatRadioChannel,
  getSharedPlans,
} from '../../domain/radio/channelPlans';
import {useAppSelector} from '../../hooks/storeHooks';
import {SCREEN_MARGIN} from '../../theme';
import {ConnectionNotice} from '../shared/devices/ConnectionNotice';
import {MonitoringBanner} from '../shared/radio';
import {PlanToggle} from '../shared/radio/PlanToggle';
import {useChannelScan} from '../shared/radio/useChannelScan';
import {buildChannelRows} from './buildChannelRows';
import {ChannelRow} from './ChannelRow';
import {NoActiveChannelsCard} from './NoActiveChannelsCard';
import {ScanHero} from './ScanHero';
import {useMonitoring} from './useMonitoring';

export const ChannelList = ({groundStation}: {groundStation: Device}) => {
  const {id, name, generation} = groundStation;
  const isConnected = useAppSelector(state => selectIsConnected(state, id));
  const ownChannel = useAppSelector(state => selectOwnChannel(state, id));
  const scan = useAppSelector(selectChannelScan);
  const devices = useAppSelector(selectDevices);
  const plans = getSharedPlans([generation]);
  const [plan, setPlan] = useState(ownChannel?.plan ?? 'original');
  const [pickedActiveOnly, setPickedActiveOnly] = useState<boolean | null>(
    null,
  );
  // Once there is a scan, its few active channels would be lost among the free ones.
  const showsActiveOnly = pickedActiveOnly ?? scan !== null;
  const scanning = useChannelScan(id, plan);
  const monitoring = useMonitoring(id, plan);

  const rows = useMemo(
    () =>
      buildChannelRows({plan, scan, ownChannel, devices}).filter(
        ({useType}) => !showsActiveOnly || useType === 'active',
      ),
    [plan, scan, ownChannel, devices, showsActiveOnly],
  );

  const footer = scanning.isRunning ? (
    <PillButton
      label="Cancel scan"
      icon="close"
      variant="outline"
      onPress={scanning.cancelScan}
    />
  ) : (
    <PillButton
      label={scan === null ? 'Scan channels' : 'Scan again'}
      icon="radar"
      disabled={!isConnected}
      onPress={scanning.startScan}
    />
  );

  return (
    <ScreenLayout
      title="Channel list"
      subtitle={
        ownChannel ? `${name} · ${formatRadioChannel(ownChannel)}` : name
      }
      mode="fixed"
      footer={footer}>
      <FlatList
        {...SCREEN_LIST_PROPS}
        data={rows}
        keyExtractor={({channel}) => String(channel)}
        renderItem={({item}) => (
          <ChannelRow
            {...item}
            canMonitor={isConnected}
            isTuning={item.channel === monitoring.pendingChannel}
            onMonitor={monitoring.monitorChannel}
          />
        )}
        windowSize={7}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={[
          SCREEN_LIST_PROPS.contentContainerStyle,
          styles.rows,
        ]}
        ListHeaderComponent={
          <View style={styles.header}>
            <ScanHero scan={scan} plans={plans}>
              <ConnectionNotice deviceId={id} />
              <MonitoringBanner />
              <PlanToggle plans={plans} value={plan} onChange={setPlan} />
              <SwitchRow
                label="Active channels only"
                value={showsActiveOnly}
                onChange={setPickedActiveOnly}
              />
            </ScanHero>
          </View>
        }
        ListEmptyComponent={<NoActiveChannelsCard scan={scan} plan={plan} />}
      />
      {scanning.dialog}
      {monitoring.dialog}
    </ScreenLayout>
  );
};

const ROW_GAP = 6;

const styles = StyleSheet.create({
  header: {marginBottom: SCREEN_MARGIN - ROW_GAP},
  rows: {gap: ROW_GAP},
});
