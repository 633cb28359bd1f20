export async function expectRejection(promise, errorCode, details) {
  await expect(promise).rejects.toMatchObject({ details: { errorCode, ...details } });
}

/** Awaits concurrent calls and returns their outcomes in sorted order: 'success' or the error code. */
export async function settleCalls(calls) {
  const results = await Promise.allSettled(calls);
  return results
    .map(({ status, reason }) =>
      status === 'fulfilled' ? 'success' : (reason.details?.errorCode ?? reason.message),
    )
    .sort();
}
