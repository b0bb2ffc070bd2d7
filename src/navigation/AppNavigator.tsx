import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {selectInterruptedFirmwareDeviceId} from '../core/transfers/transfers.selectors';
import {useServices} from '../hooks/useServices';
import {DisarmAlertBanner} from '../screens/shared/flightComputer/DisarmAlertBanner';
import {navigationRef} from './navigationRef';
import {ScreenStack} from './ScreenStack';

export const AppNavigator = () => {
  const {store} = useServices();

  useEffect(() => {
    const deviceId = selectInterruptedFirmwareDeviceId(store.getState());
    if (deviceId !== null) {
      navigationRef.navigate('Firmware', {deviceId});
    }
  }, [store]);

  return (
    <View style={styles.fill}>
      {/* Measures the insets again, so that screens drop the bottom one while the banner covers it. */}
      <SafeAreaProvider>
        <ScreenStack />
      </SafeAreaProvider>
      <DisarmAlertBanner />
    </View>
  );
};

const styles = StyleSheet.create({fill: {flex: 1}});
