import {yieldToEventLoop} from './yieldToEventLoop';

/** Calls `visit` with consecutive index ranges, and yields before each. */
export const forEachBlock = async (
  itemCount: number,
  blockItemCount: number,
  visit: (startIndex: number, endIndex: number) => Promise<void> | void,
): Promise<void> => {
  for (let index = 0; index < itemCount; index += blockItemCount) {
    await yieldToEventLoop();
    await visit(index, Math.min(index + blockItemCount, itemCount));
  }
};
