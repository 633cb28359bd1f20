import { querySessionsDueForCompletion } from '../database/queries.js';
import { processDueSessions } from './processDueSessions.js';
import { writeSessionRevision } from './sessionWrites.js';

function completeSession(context, session) {
  if (session.status === 'scheduled' && session.endAt <= context.currentTime) {
    writeSessionRevision(context, session, { status: 'completed' });
  }
}

export function completeEndedSessions(services) {
  return processDueSessions(services, querySessionsDueForCompletion, completeSession);
}
