import {Banner} from '../../../components';
import {useAppSelector} from '../../../hooks/storeHooks';

export const SpeechEngineNotice = () => {
  const isShown = useAppSelector(
    ({voice, settings}) => settings.voiceOn && !voice.isEngineWorking,
  );
  return (
    isShown && (
      <Banner
        tone="caution"
        icon="volume-off"
        title="This phone cannot speak"
        message="It has no working speech engine. Install or enable one under Text-to-speech in the phone’s settings."
      />
    )
  );
};
