export function splitIntoChunks(items, chunkSize) {
  const chunks = [];
  for (let index = 0; index < items.length; index += chunkSize) {
    chunks.push(items.slice(index, index + chunkSize));
  }
  return chunks;
}

/** Throws the failures among the `results` of Promise.allSettled as one AggregateError. */
export function throwIfAnyRejected(results) {
  const errors = results.filter(({ status }) => status === 'rejected').map(({ reason }) => reason);
  if (errors.length > 0) {
    throw new AggregateError(
      errors,
      `${errors.length} of ${results.length} operations failed, the first with: ${errors[0].message}`,
    );
  }
}
