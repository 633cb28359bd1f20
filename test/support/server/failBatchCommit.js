/** Makes the write batch with the zero-based `batchIndex`, counted from now, fail without writing. */
export function failBatchCommit({ firestore }, batchIndex) {
  const createBatch = firestore.batch.bind(firestore);
  let nextIndex = 0;
  jest.spyOn(firestore, 'batch').mockImplementation(() => {
    const batch = createBatch();
    if (nextIndex++ === batchIndex) {
      batch.commit = () => Promise.reject(new Error('connection lost'));
    }
    return batch;
  });
}
