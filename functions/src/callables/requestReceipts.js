import { HOUR_MS } from '../../domain/index.js';
import { getCollection } from '../database/collections.js';
import { readDocument } from '../database/reads.js';
import { deriveDocumentId } from '../database/references.js';

const RECEIPT_LIFETIME_MS = HOUR_MS;

/**
 * Makes a transactional `handler` safe to retry: a request that repeats the `requestId` and the fields of the
 * caller's last successful one gets that response again, and changes nothing.
 */
export function withRequestReceipt(name, handler) {
  return async (context, request) => {
    const { firestore, transaction, callerId, requestId, currentTime } = context;
    if (requestId === undefined) {
      return handler(context, request);
    }

    const receiptRef = getCollection(firestore, 'requestReceipts').doc(
      deriveDocumentId(callerId, name, requestId),
    );
    const requestHash = deriveDocumentId(Object.entries(request).sort());
    const receipt = await readDocument(context, receiptRef);
    if (receipt?.requestHash === requestHash && currentTime < receipt.expiresAt) {
      return receipt.response;
    }

    const response = (await handler(context, request)) ?? {};
    const expiresAt = new Date(currentTime + RECEIPT_LIFETIME_MS);
    transaction.set(receiptRef, { userId: callerId, requestHash, response, expiresAt });
    return response;
  };
}
