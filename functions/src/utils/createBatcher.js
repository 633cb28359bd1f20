import AsyncLock from 'async-lock';

/**
 * Returns `submitItem(key, item)`. An item starts a batch at once if none is running for its key. Items that
 * arrive while one is running share the next batch. `processBatch(key, items)` returns one result per item.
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
      batch.resultsPromise = lock.acquire(key, () => {
        pendingBatches.delete(key);
        return processBatch(key, batch.items);
      });
    }
    const results = await batch.resultsPromise;
    return results[itemIndex];
  };
}
