function expectCountsToMatchArrays(session) {
  expect(session.counts).toEqual({
    in: session.confirmedUserIds.length + session.confirmedGuests.length,
    maybe: session.maybeUserIds.length,
    out: session.outUserIds.length,
  });
}

function expectRsvpsToMatchArrays(session, rsvps) {
  const storedAnswers = rsvps
    .filter(({ sessionId }) => sessionId === session.id)
    .map(({ userId, status, waitlisted }) => `${userId}: ${waitlisted ? 'waitlisted' : status}`);
  const listedAnswers = [
    ...session.confirmedUserIds.map(userId => `${userId}: in`),
    ...session.waitlistedUserIds.map(userId => `${userId}: waitlisted`),
    ...session.maybeUserIds.map(userId => `${userId}: maybe`),
    ...session.outUserIds.map(userId => `${userId}: out`),
  ];
  expect(storedAnswers.sort()).toEqual(listedAnswers.sort());
}

function expectSpotsToBeFilled({ capacity, counts, waitlistedUserIds, waitlistedGuests, allocateAt }) {
  const waitingCount = allocateAt === null ? waitlistedUserIds.length + waitlistedGuests.length : 0;
  const playerCount = counts.in + waitingCount;
  expect(counts.in).toBe(Math.min(capacity ?? Infinity, playerCount));
}

function expectHostsToBeIn({ confirmedUserIds, waitlistedUserIds, confirmedGuests, waitlistedGuests }) {
  const getHostIds = guests => guests.map(({ hostUserId }) => hostUserId).filter(Boolean);
  expect(confirmedUserIds).toEqual(expect.arrayContaining(getHostIds(confirmedGuests)));
  expect([...confirmedUserIds, ...waitlistedUserIds]).toEqual(
    expect.arrayContaining(getHostIds(waitlistedGuests)),
  );
}

/** Asserts what every commit must keep true of a `session` and the `rsvps` documents. */
export function expectAttendanceInvariants(session, rsvps) {
  expectCountsToMatchArrays(session);
  expectHostsToBeIn(session);
  expectRsvpsToMatchArrays(session, rsvps);
  if (session.status === 'scheduled') {
    expectSpotsToBeFilled(session);
  }
}
