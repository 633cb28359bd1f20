import { isSessionEditable } from '../../domain/index.js';
import { querySeriesSessions } from '../database/queries.js';
import { readQuery } from '../database/reads.js';

/** Returns every session of the series in start order, or only `session` if it does not repeat. */
export async function readSeries(context, session) {
  return session.seriesId === null
    ? [session]
    : readQuery(context, querySeriesSessions(context, session.seriesId));
}

/** Returns `session`, followed by the later editable sessions of its series if `scope` is 'following'. */
export async function readSessionsInScope(context, session, scope) {
  const series = scope === 'following' ? await readSeries(context, session) : [];
  const laterSessions = series.filter(
    candidate => candidate.startAt > session.startAt && isSessionEditable(candidate, context.currentTime),
  );
  return [session, ...laterSessions];
}
