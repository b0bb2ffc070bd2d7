import {IconButton} from '../../components';
import {settingsChanged} from '../../core/settings.slice';
import {useAppDispatch, useAppSelector} from '../../hooks/storeHooks';

export const VoiceToggle = () => {
  const dispatch = useAppDispatch();
  const isVoiceOn = useAppSelector(state => state.settings.voiceOn);
  return (
    <IconButton
      icon={isVoiceOn ? 'volume-high' : 'volume-off'}
      label={isVoiceOn ? 'Turn voice off' : 'Turn voice on'}
      variant="header"
      onPress={() => dispatch(settingsChanged({voiceOn: !isVoiceOn}))}
    />
  );
};
