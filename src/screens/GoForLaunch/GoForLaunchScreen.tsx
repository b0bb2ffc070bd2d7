import isEqual from 'lodash/isEqual';
import {Fragment} from 'react';
import {ButtonRow, Hero, PillButton, ScreenLayout} from '../../components';
import {selectIsConnected} from '../../core/devices/devices.selectors';
import {selectDeploymentConfig} from '../../core/flightComputer/deployment.selectors';
import {selectRocketDevices} from '../../core/readiness/readiness.selectors';
import {rocketDevicesChosen} from '../../core/readiness/rocket.slice';
import type {RootState} from '../../core/rootReducer';
import {settingsChanged} from '../../core/settings.slice';
import {useAppDispatch, useAppSelector, useUnits} from '../../hooks/storeHooks';
import {useKeepAwake} from '../../hooks/useKeepAwake';
import {useServices} from '../../hooks/useServices';
import type {ScreenProps} from '../../navigation/routes';
import {BatteryTypePrompt} from '../shared/devices/BatteryTypePrompt';
import {UpdateChangesCard} from '../shared/flightComputer/UpdateChangesCard';
import {useLaunchReadiness} from '../shared/readiness/useLaunchReadiness';
import {VerdictGauge} from '../shared/readiness/VerdictGauge';
import {SpeechEngineNotice} from '../shared/voice/SpeechEngineNotice';
import {CheckList} from './CheckList';
import {RocketDevicesCard} from './RocketDevicesCard';
import {SettingsComparisonCard} from './SettingsComparisonCard';

/** The ticked flight computers, and connected ones that the user has not unticked. */
const selectComparedComputers = (state: RootState, openDeviceId: string) =>
  selectRocketDevices(state, openDeviceId).flatMap(({id, name, isInRocket}) => {
    const config = selectDeploymentConfig(state, id);
    const isCompared =
      state.rocket.isInRocketByDeviceId[id] ??
      (isInRocket || selectIsConnected(state, id));
    return config && isCompared ? [{id, name, config}] : [];
  });

export const GoForLaunchScreen = ({
  navigation,
  route,
}: ScreenProps<'GoForLaunch'>) => {
  const {deviceId} = route.params;
  const {voice} = useServices();
  const dispatch = useAppDispatch();
  const units = useUnits();
  const readiness = useLaunchReadiness(deviceId);
  const isVoiceOn = useAppSelector(state => state.settings.voiceOn);
  const devices = useAppSelector(
    state => selectRocketDevices(state, deviceId),
    isEqual,
  );
  const computers = useAppSelector(
    state => selectComparedComputers(state, deviceId),
    isEqual,
  );
  const tickedDevices = devices.filter(({isInRocket}) => isInRocket);
  useKeepAwake();

  const setIsInRocket = (changedId: string, isInRocket: boolean) => {
    const shownChoices = Object.fromEntries(
      devices.map(device => [device.id, device.isInRocket]),
    );
    dispatch(rocketDevicesChosen({...shownChoices, [changedId]: isInRocket}));
  };
  const speakVerdict = () => {
    dispatch(settingsChanged({voiceOn: true}));
    voice.speakReadiness(deviceId);
  };

  return (
    <ScreenLayout
      title="Go for launch"
      subtitle={tickedDevices.map(({name}) => name).join(' · ')}
      footer={
        <ButtonRow>
          <PillButton
            variant="outline"
            icon="volume-high"
            label={isVoiceOn ? 'Say again' : 'Turn voice on'}
            onPress={speakVerdict}
          />
          <PillButton label="Done" onPress={() => navigation.goBack()} />
        </ButtonRow>
      }>
      <Hero gauge={<VerdictGauge readiness={readiness} />}>
        <SpeechEngineNotice />
        <CheckList readiness={readiness} />
      </Hero>
      {tickedDevices.map(({id}) => (
        <Fragment key={id}>
          <UpdateChangesCard deviceId={id} />
          <BatteryTypePrompt deviceId={id} />
        </Fragment>
      ))}
      <RocketDevicesCard devices={devices} onChange={setIsInRocket} />
      {computers.length > 1 && (
        <SettingsComparisonCard computers={computers} units={units} />
      )}
    </ScreenLayout>
  );
};
