import {DeviceEventEmitter, Platform} from 'react-native';
import Tts from 'react-native-tts';
import {createSpeechSynthesizer} from './createSpeechSynthesizer';

jest.mock('react-native-tts', () => {
  const {DeviceEventEmitter: emitter, Platform: platform} =
    jest.requireActual('react-native');
  return {
    getInitStatus: jest.fn(async () => 'success'),
    setIgnoreSilentSwitch: jest.fn(async () => true),
    setDefaultLanguage: async () => {
      throw new Error('Language not found');
    },
    // Resolves as soon as the utterance is queued.
    speak: jest.fn(async () => 'utterance-id'),
    stop: jest.fn(async () => true),
    addListener: (event: string, listener: () => void) => {
      if (event === 'tts-error' && platform.OS === 'ios') {
        throw new Error('tts-error is not a supported event type');
      }
      return emitter.addListener(event, listener);
    },
  };
});

const synthesizer = createSpeechSynthesizer();

const startSpeaking = () => {
  const onEnd = jest.fn();
  void synthesizer.speak('Apogee').then(onEnd);
  return onEnd;
};

const emitEvents = async (...events: string[]): Promise<void> => {
  events.forEach(event => DeviceEventEmitter.emit(event));
  await jest.advanceTimersByTimeAsync(0);
};

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

afterEach(() => jest.runAllTimersAsync());

test('initializes without an English voice, and ignores the silent switch', async () => {
  expect(await synthesizer.initialize()).toBe(true);
  expect(Tts.setIgnoreSilentSwitch).toHaveBeenCalledWith('ignore');
});

test('reports a missing speech engine', async () => {
  jest.mocked(Tts.getInitStatus).mockRejectedValueOnce({code: 'no_engine'});

  expect(await synthesizer.initialize()).toBe(false);
});

test('resolves only when the utterance finishes', async () => {
  const onEnd = startSpeaking();

  await emitEvents('tts-start');
  expect(onEnd).not.toHaveBeenCalled();

  await emitEvents('tts-finish');
  expect(onEnd).toHaveBeenCalled();
});

test('resolves an utterance that is stopped before it starts', async () => {
  const onEnd = startSpeaking();

  await synthesizer.stop();
  await emitEvents();

  expect(onEnd).toHaveBeenCalled();
});

test("ignores the previous utterance's late cancel event", async () => {
  startSpeaking();
  await emitEvents('tts-start');
  await synthesizer.stop();
  const onEnd = startSpeaking();

  await emitEvents('tts-cancel', 'tts-start');

  expect(onEnd).not.toHaveBeenCalled();
});

test('resolves on an engine error, which only Android reports', async () => {
  const onEnd = startSpeaking();

  await emitEvents('tts-error');

  expect(onEnd).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

test('stops an utterance whose end is never reported', async () => {
  const onEnd = startSpeaking();

  await jest.advanceTimersByTimeAsync(10_000);

  expect(Tts.stop).toHaveBeenCalledWith(false);
  expect(onEnd).toHaveBeenCalled();
});

test('removes its listeners after an utterance', async () => {
  startSpeaking();

  await emitEvents('tts-start', 'tts-finish');

  expect(DeviceEventEmitter.listenerCount('tts-finish')).toBe(0);
});
