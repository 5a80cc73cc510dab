import { yieldToEventLoop } from './yieldToEventLoop';

/** Calls `processBatch` in order and yields to the event loop between batches, so input and frames continue. */
export async function processInBatches<Item>(
  items: readonly Item[],
  batchSize: number,
  processBatch: (batch: Item[], startIndex: number) => void | Promise<void>,
): Promise<void> {
  for (let startIndex = 0; startIndex < items.length; startIndex += batchSize) {
    if (startIndex > 0) await yieldToEventLoop();
    await processBatch(items.slice(startIndex, startIndex + batchSize), startIndex);
  }
}
