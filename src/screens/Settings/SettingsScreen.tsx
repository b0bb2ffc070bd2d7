import {
  AppText,
  Card,
  PillButton,
  ScreenLayout,
  SegmentedControl,
  SwitchRow,
} from '../../components';
import {settingsChanged} from '../../core/settings.slice';
import type {AppSettings, MapStyle, UnitSystem} from '../../domain/settings';
import {useAppDispatch, useAppSelector} from '../../hooks/storeHooks';
import {useServices} from '../../hooks/useServices';
import {SpeechEngineNotice} from '../shared/voice/SpeechEngineNotice';

const UNIT_OPTIONS: {value: UnitSystem; label: string}[] = [
  {value: 'metric', label: 'Metric'},
  {value: 'imperial', label: 'Imperial'},
];
const UNIT_DESCRIPTIONS: Record<UnitSystem, string> = {
  metric: 'Meters, kilometers and meters per second.',
  imperial: 'Feet, miles and feet per second.',
};

const VOICE_INTERVAL_OPTIONS = [5, 10, 20, 30, 60].map(value => ({
  value,
  label: `${value} s`,
}));

const MAP_STYLE_OPTIONS: {value: MapStyle; label: string}[] = [
  {value: 'standard', label: 'Standard'},
  {value: 'satellite', label: 'Satellite'},
  {value: 'grid', label: 'Grid'},
];

export const SettingsScreen = () => {
  const {voice} = useServices();
  const dispatch = useAppDispatch();
  const settings = useAppSelector(state => state.settings);
  const changeSettings = (changes: Partial<AppSettings>) =>
    dispatch(settingsChanged(changes));

  return (
    <ScreenLayout title="Settings">
      <Card title="Units">
        <SegmentedControl
          label="Units"
          options={UNIT_OPTIONS}
          value={settings.units}
          onChange={units => changeSettings({units})}
        />
        <AppText variant="caption" color="textSecondary">
          {UNIT_DESCRIPTIONS[settings.units]} Settings on your devices stay the
          same.
        </AppText>
      </Card>

      <Card title="Voice">
        <SwitchRow
          label="Voice on"
          description="Readouts, flight events and go-for-launch. A failed Disarm is always spoken."
          value={settings.voiceOn}
          onChange={voiceOn => changeSettings({voiceOn})}
        />
        <AppText variant="bodyStrong">Time between readouts</AppText>
        <SegmentedControl
          label="Time between readouts"
          options={VOICE_INTERVAL_OPTIONS}
          value={settings.voiceIntervalS}
          onChange={voiceIntervalS => changeSettings({voiceIntervalS})}
        />
        <PillButton
          variant="outline"
          icon="play"
          label="Play a sample"
          onPress={() => voice.speakSample()}
        />
        <SpeechEngineNotice />
      </Card>

      <Card title="Map style">
        <SegmentedControl
          label="Map style"
          options={MAP_STYLE_OPTIONS}
          value={settings.mapStyle}
          onChange={mapStyle => changeSettings({mapStyle})}
        />
        <AppText variant="caption" color="textSecondary">
          Standard and Satellite need a signal. Without one, the map shows the
          grid, which works anywhere.
        </AppText>
      </Card>
    </ScreenLayout>
  );
};
