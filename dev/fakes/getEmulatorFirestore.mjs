import { getFirestore, GrpcStatus } from 'firebase-admin/firestore';

const CLOSED_TRANSACTION_MESSAGE = 'Transaction is invalid or closed';

async function runAttempt(updateFunction, transaction) {
  try {
    return await updateFunction(transaction);
  } catch (error) {
    if (error.code === GrpcStatus.INVALID_ARGUMENT && error.message.includes(CLOSED_TRANSACTION_MESSAGE)) {
      error.code = GrpcStatus.ABORTED;
    }
    throw error;
  }
}

/**
 * Returns the Admin SDK's Firestore for the emulator. The SDK retries a transaction that was closed while its
 * query waited for a lock, but recognizes that error by a message that the emulator words differently.
 */
export function getEmulatorFirestore(app) {
  const firestore = getFirestore(app);
  const runTransaction = firestore.runTransaction.bind(firestore);
  firestore.runTransaction = (updateFunction, options) =>
    runTransaction(transaction => runAttempt(updateFunction, transaction), options);
  return firestore;
}
