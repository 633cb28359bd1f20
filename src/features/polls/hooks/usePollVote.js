import { useRef, useState } from 'react';

import { getPollVote } from '@courtfolk/functions/domain';

import { useApiMutation } from '../../../connection/useApiMutation';
import { useServices } from '../../../services/ServicesContext';

/**
 * Returns the user's `localDates` (null without a vote) and `sendVote(localDates)`. A vote shows from its tap
 * until it fails or `poll` reaches the revision that stored it.
 */
export function usePollVote(poll, userId) {
  const { api } = useServices();
  const lastRequestRef = useRef(null);
  const [acceptedVote, setAcceptedVote] = useState(null);

  // Waits for the previous vote, which would otherwise be able to overtake this one.
  function sendInOrder(localDates) {
    lastRequestRef.current = Promise.allSettled([lastRequestRef.current]).then(async () => {
      const { revision } = await api.setPollVote({ pollId: poll.id, localDates });
      setAcceptedVote({ localDates, revision });
    });
    return lastRequestRef.current;
  }

  const mutation = useApiMutation(sendInOrder);
  const storedDates =
    acceptedVote?.revision > poll.revision ? acceptedVote.localDates : getPollVote(poll, userId);
  return { localDates: mutation.isPending ? mutation.request : storedDates, sendVote: mutation.submit };
}
