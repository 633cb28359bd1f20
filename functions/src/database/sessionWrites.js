/** Writes `changes` as the next revision. The app ignores a snapshot whose revision is not newer. */
export function writeSessionRevision({ transaction, currentTime }, session, changes) {
  transaction.update(session.ref, {
    ...changes,
    revision: session.revision + 1,
    updatedAt: new Date(currentTime),
  });
}

/** Returns `changes` with the next `calendarSequence`, so that a new calendar export replaces an earlier one. */
export function addCalendarSequence(session, changes) {
  return { ...changes, calendarSequence: session.calendarSequence + 1 };
}
