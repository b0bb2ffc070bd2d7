import noop from 'lodash/noop';
import {speechEngineChecked} from '../../core/voice/voice.slice';
import type {ServiceContext} from '../ServiceContext';

/** From least to most urgent. */
const PRIORITIES = ['readout', 'request', 'callout', 'alert'] as const;
export type SpeechPriority = (typeof PRIORITIES)[number];

/** Speaks one text at a time. Nothing is queued: a new text replaces the current one, but only an alert replaces an alert. */
export class Speaker {
  private currentUtterance: {priority: SpeechPriority} | null = null;

  constructor(private readonly context: ServiceContext) {}

  /** The priority of what is being spoken; null while silent. */
  get currentPriority(): SpeechPriority | null {
    return this.currentUtterance?.priority ?? null;
  }

  /** True while silent, or while something less urgent is being spoken. */
  canSpeak(priority: SpeechPriority): boolean {
    const {currentPriority} = this;
    return (
      currentPriority === null ||
      PRIORITIES.indexOf(currentPriority) < PRIORITIES.indexOf(priority)
    );
  }

  /** Never rejects; a failure is reported through the store. */
  async speakText(text: string, priority: SpeechPriority): Promise<void> {
    if (this.currentPriority === 'alert' && priority !== 'alert') {
      return;
    }
    const {speech} = this.context.adapters;
    const isInterrupting = this.currentUtterance !== null;
    const utterance = {priority};
    this.currentUtterance = utterance;
    try {
      const isEngineWorking = await this.checkEngine();
      if (isEngineWorking && isInterrupting) {
        await speech.stop();
      }
      if (isEngineWorking && this.currentUtterance === utterance) {
        await speech.speak(text);
      }
    } catch {
      this.context.store.dispatch(speechEngineChecked({isWorking: false}));
    }
    if (this.currentUtterance === utterance) {
      this.currentUtterance = null;
    }
  }

  stopSpeaking(): void {
    if (this.currentUtterance !== null) {
      this.currentUtterance = null;
      this.context.adapters.speech.stop().catch(noop);
    }
  }

  async checkEngine(): Promise<boolean> {
    const isWorking = await this.context.adapters.speech.initialize();
    this.context.store.dispatch(speechEngineChecked({isWorking}));
    return isWorking;
  }
}
