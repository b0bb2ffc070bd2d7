import noop from 'lodash/noop';
import {Platform} from 'react-native';
import Tts from 'react-native-tts';
import type {SpeechSynthesizer} from '../PlatformAdapters';

const BASE_TIMEOUT_MS = 5000;
const TIMEOUT_PER_CHARACTER_MS = 200;

export const createSpeechSynthesizer = (): SpeechSynthesizer => {
  let endUtterance: () => void = noop;

  const stop = async (): Promise<void> => {
    // Neither system reports the end of an utterance that has not started.
    const stopRequest = Tts.stop(false);
    endUtterance();
    await stopRequest.catch(noop);
  };

  const speak = async (text: string): Promise<void> => {
    let resolveEnd: () => void = noop;
    const end = new Promise<void>(resolve => {
      resolveEnd = resolve;
    });
    endUtterance = resolveEnd;

    // Utterance ids are not unique. An end before the start belongs to the previous utterance.
    let hasStarted = false;
    const handleEnd = (): void => {
      if (hasStarted) {
        resolveEnd();
      }
    };
    const subscriptions = [
      Tts.addListener('tts-start', () => {
        hasStarted = true;
      }),
      Tts.addListener('tts-finish', handleEnd),
      Tts.addListener('tts-cancel', handleEnd),
      // Subscribing to tts-error is an error on iOS.
      ...(Platform.OS === 'android'
        ? [Tts.addListener('tts-error', () => resolveEnd())]
        : []),
    ];
    // An audio interruption, such as a call, can leave an utterance without an end event.
    const timeout = setTimeout(
      () => void stop(),
      BASE_TIMEOUT_MS + text.length * TIMEOUT_PER_CHARACTER_MS,
    );
    try {
      // The library's types omit the promise, which resolves once the utterance is queued.
      await Promise.resolve(Tts.speak(text));
      await end;
    } finally {
      clearTimeout(timeout);
      subscriptions.forEach(subscription => subscription.remove());
    }
  };

  const initialize = async (): Promise<boolean> => {
    try {
      await Tts.getInitStatus();
    } catch {
      return false;
    }
    await Tts.setIgnoreSilentSwitch('ignore');
    // The announcements are English. Without an English voice the default one reads them.
    await Tts.setDefaultLanguage('en-US').catch(noop);
    return true;
  };

  return {initialize, speak, stop};
};
