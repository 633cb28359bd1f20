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
