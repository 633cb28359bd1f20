/**
 * Calls `callback` with `services` plus `transaction` and `currentTime`, and returns its result.
 * An error that `callback` throws rolls back. An error that it returns is thrown after the commit, which
 * lets a rejected request record its failed attempt.
 */
export async function runTransaction(services, callback) {
  const result = await services.firestore.runTransaction(transaction =>
    callback({ ...services, transaction, currentTime: services.getCurrentTime() }),
  );
  if (result instanceof Error) {
    throw result;
  }
  return result;
}
