import { setImmediate as waitForNextTurn } from 'node:timers/promises';

import AsyncLock from 'async-lock';

/**
 * Returns `submitItem(key, item)`. Items of one key share a batch if they arrive in the same turn of the event loop,
 * or while the previous batch is running. `processBatch(key, items)` returns one result per item.
 */
export function createBatcher(processBatch) {
  const lock = new AsyncLock();
  const pendingBatches = new Map();

  return async function submitItem(key, item) {
    const batch = pendingBatches.get(key) ?? { items: [] };
    const itemIndex = batch.items.length;
    batch.items.push(item);

    if (itemIndex === 0) {
      pendingBatches.set(key, batch);
      batch.resultsPromise = lock.acquire(key, async () => {
        await waitForNextTurn();
        pendingBatches.delete(key);
        return processBatch(key, batch.items);
      });
    }
    const results = await batch.resultsPromise;
    return results[itemIndex];
  };
}
