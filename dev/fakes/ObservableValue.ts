import {Emitter, type Unsubscribe} from '../../src/utils/Emitter';

/** A value whose watchers receive it at once and after each change. */
export class ObservableValue<Value> {
  private readonly changes = new Emitter<Value>();

  constructor(private currentValue: Value) {}

  get value(): Value {
    return this.currentValue;
  }

  get watcherCount(): number {
    return this.changes.listenerCount;
  }

  setValue(value: Value): void {
    this.currentValue = value;
    this.changes.emit(value);
  }

  watchValue(listener: (value: Value) => void): Unsubscribe {
    const unsubscribe = this.changes.subscribe(listener);
    listener(this.currentValue);
    return unsubscribe;
  }
}
