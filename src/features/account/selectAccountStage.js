import { selectUserId } from '../auth/authSlice';
import { selectProfile } from '../profile/profileSlice';
import { selectTerms } from '../terms/termsSlice';

/** Returns the first step that the user has not completed: 'signIn', 'loading', 'terms', 'profile' or 'ready'. */
export function selectAccountStage(state) {
  const profile = selectProfile(state);
  const terms = selectTerms(state);
  if (selectUserId(state) === null) {
    return 'signIn';
  }
  if (!profile || !terms) {
    return 'loading';
  }
  if (profile.termsVersionAccepted < terms.version) {
    return 'terms';
  }
  return profile.displayName === '' ? 'profile' : 'ready';
}
