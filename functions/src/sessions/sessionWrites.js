/** Writes `changes` as the next revision. The app ignores a snapshot whose revision is not newer. */
export function writeSessionRevision({ transaction, currentTime }, session, changes) {
  transaction.update(session.ref, {
    ...changes,
    revision: session.revision + 1,
    updatedAt: new Date(currentTime),
  });
}

/** Also raises `calendarSequence`, so that a new calendar export replaces an earlier one. */
export function writeSessionEdit(context, session, changes) {
  writeSessionRevision(context, session, { ...changes, calendarSequence: session.calendarSequence + 1 });
}
