/** Lets pending touches, frames and Bluetooth notifications run during a long computation. */
export const yieldToEventLoop = (): Promise<void> =>
  new Promise(resolve => setTimeout(resolve, 0));
