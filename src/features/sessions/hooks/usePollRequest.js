import isEqual from 'lodash/isEqual';
import isMatch from 'lodash/isMatch';

import { showProtectedErrorToast } from '../../../components/toasts';
import { useCreateRequest } from '../../../forms/useCreateRequest';
import { useServices } from '../../../services/ServicesContext';
import { buildPollRequest } from '../proposalValues';

/** Returns the Propose form's `sendRequest` for "Find a day". */
export function usePollRequest(groupId) {
  const { api } = useServices();

  async function createPoll({ requestId, ...values }) {
    const request = buildPollRequest(values);
    return { ...(await api.createPoll({ ...request, groupId, requestId })), request };
  }

  // A poll cannot be edited, because members can already have voted on its days.
  async function reportUnsavedChanges({ pollId, request }) {
    const { localDates, shouldCreateProposerRsvp, ...fields } = request;
    const poll = await api.fetchPoll(pollId);
    const storedDates = poll?.days.map(({ localDate }) => localDate);
    if (!isMatch(poll, fields) || !isEqual(storedDates, localDates)) {
      showProtectedErrorToast(
        'Your first try had gone through. To change it, cancel this poll and ask again.',
      );
    }
  }

  return useCreateRequest(createPoll, reportUnsavedChanges);
}
