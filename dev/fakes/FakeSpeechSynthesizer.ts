import type {SpeechSynthesizer} from '../../src/platform/PlatformAdapters';

/** About 170 words per minute. */
const WORD_DURATION_MS = 350;

export class FakeSpeechSynthesizer implements SpeechSynthesizer {
  hasEngine = true;
  readonly spokenTexts: string[] = [];

  private finishUtterance: (() => void) | null = null;

  get isSpeaking(): boolean {
    return this.finishUtterance !== null;
  }

  initialize(): Promise<boolean> {
    return Promise.resolve(this.hasEngine);
  }

  speak(text: string): Promise<void> {
    if (!this.hasEngine || this.isSpeaking) {
      return Promise.reject(
        new Error(
          `speak("${text}") with hasEngine=${this.hasEngine}, isSpeaking=${this.isSpeaking}`,
        ),
      );
    }
    this.spokenTexts.push(text);
    return new Promise(resolve => {
      const timeout = setTimeout(
        () => this.finishUtterance?.(),
        text.split(' ').length * WORD_DURATION_MS,
      );
      this.finishUtterance = () => {
        clearTimeout(timeout);
        this.finishUtterance = null;
        resolve();
      };
    });
  }

  stop(): Promise<void> {
    this.finishUtterance?.();
    return Promise.resolve();
  }
}
