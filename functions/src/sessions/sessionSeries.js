import { planFollowingSessions } from '../../domain/index.js';
import { querySeriesSessions } from '../database/queries.js';
import { readQuery } from '../database/reads.js';

/** Returns every session of the series in start order, or only `session` if it does not repeat. */
export async function readSeries(context, session) {
  return session.seriesId === null
    ? [session]
    : readQuery(context, querySeriesSessions(context, session.seriesId));
}

/** Returns the `{ session, localStartDateTime }` of `session`, and of the later weeks if `scope` is 'following'. */
export async function readSessionsInScope(
  context,
  session,
  { scope, localStartDateTime = session.localStartDateTime },
) {
  const series = scope === 'following' ? await readSeries(context, session) : [];
  return planFollowingSessions(session, { series, localStartDateTime, currentTime: context.currentTime });
}
