import {useEffect, useState} from 'react';
import {ButtonRow, PillButton, ScreenLayout} from '../../components';
import {selectBluetoothProblem} from '../../core/devices/devices.selectors';
import {useAppSelector} from '../../hooks/storeHooks';
import {useServices} from '../../hooks/useServices';
import type {ScreenProps} from '../../navigation/routes';
import {BluetoothExplainer} from '../shared/devices/BluetoothExplainer';
import {getDeviceRouteName} from '../shared/devices/getDeviceRouteName';
import {LastKnownPositionCards} from '../shared/recovery/LastKnownPositionCards';
import {NearbyDevicesCard} from './NearbyDevicesCard';

export const ScanScreen = ({navigation}: ScreenProps<'Scan'>) => {
  const {bluetooth} = useServices();
  const problem = useAppSelector(selectBluetoothProblem);
  const [scanNumber, setScanNumber] = useState(1);

  useEffect(() => {
    void bluetooth.requestAccess();
  }, [bluetooth, scanNumber]);

  return (
    <ScreenLayout
      title="Scan"
      subtitle="Tap each device that is yours"
      footer={
        <ButtonRow>
          <PillButton
            variant="outline"
            icon="refresh"
            label="Scan again"
            onPress={() => setScanNumber(scanNumber + 1)}
          />
          <PillButton
            icon="check"
            label="Done"
            onPress={() => navigation.goBack()}
          />
        </ButtonRow>
      }>
      {problem === null ? (
        <NearbyDevicesCard
          key={scanNumber}
          onOpen={({kind, id}) =>
            navigation.replace(getDeviceRouteName(kind), {deviceId: id})
          }
        />
      ) : (
        <>
          <BluetoothExplainer problem={problem} />
          <LastKnownPositionCards />
        </>
      )}
    </ScreenLayout>
  );
};
