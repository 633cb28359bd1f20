import { object } from 'yup';

import {
  countFreeSpots,
  getGuests,
  guestNameSchema,
  isAllocationPending,
  TEXT_LIMITS,
} from '@courtfolk/functions/domain';

import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { TextField } from '../../../components/TextField';
import { showProtectedErrorToast } from '../../../components/toasts';
import { useApiMutation } from '../../../connection/useApiMutation';
import { SubmitButton } from '../../../forms/SubmitButton';
import { useCreateRequest } from '../../../forms/useCreateRequest';
import { useValidatedForm } from '../../../forms/useValidatedForm';
import { useServices } from '../../../services/ServicesContext';
import { formatShortName } from '../attendanceFormats';

const GUEST_SCHEMA = object({ name: guestNameSchema });

function AddGuestForm({ session, hostUserId, onClose }) {
  const sessionId = session.id;
  const { api } = useServices();
  const form = useValidatedForm(GUEST_SCHEMA, { name: '' });

  // A guest cannot be renamed, and adding them again could cost their spot.
  async function reportStoredName({ guestId }, { name }) {
    const storedSession = await api.fetchSession(sessionId);
    const guest = storedSession && getGuests(storedSession).find(({ id }) => id === guestId);
    if (guest && guest.name !== name) {
      showProtectedErrorToast(`Your first try had gone through, so they're listed as ${guest.name}.`);
    }
  }
  const addGuest = useCreateRequest(
    request => api.addGuest({ ...request, sessionId, hostUserId }),
    reportStoredName,
  );
  const addition = useApiMutation(addGuest, {
    getSuccessMessage: ({ waitlisted }) =>
      waitlisted && !isAllocationPending(session) ? 'Guest added to the waitlist.' : 'Guest added.',
    onSuccess: onClose,
  });

  return (
    <>
      <TextField
        control={form.control}
        name="name"
        label="Guest's name"
        placeholder="e.g. Alex Kim"
        characterLimit={TEXT_LIMITS.guestName.max}
        autoFocus
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={form.handleSubmit(addition.submit)}
      />
      <SubmitButton label="Add guest" form={form} mutation={addition} />
      <Button label="Not now" variant="secondary" isDisabled={addition.isPending} onPress={onClose} />
    </>
  );
}

export function formatAddGuestLabel(host) {
  if (!host) {
    return 'Add a guest';
  }
  return host.isCurrentUser ? 'Bring a guest' : `Add a guest for ${formatShortName(host)}`;
}

function formatGuestSpot(session) {
  if (isAllocationPending(session)) {
    return 'This asks for a spot for them. Members get the spots first.';
  }
  return countFreeSpots(session) === 0
    ? "It's full, so they'll wait. Members get a freed spot first."
    : 'They count as a player and need no account.';
}

/** `host` is a player (see PlayerFace), or null for a guest without a host. */
export function AddGuestDialog({ session, host, onClose }) {
  const hostText =
    host && `They play only while ${host.isCurrentUser ? "you're" : `${formatShortName(host)} is`} in.`;
  return (
    <Dialog
      icon="account-plus-outline"
      tone="primary"
      title={formatAddGuestLabel(host)}
      message={[formatGuestSpot(session), hostText].filter(Boolean).join(' ')}
      onClose={onClose}
    >
      <AddGuestForm session={session} hostUserId={host?.id ?? null} onClose={onClose} />
    </Dialog>
  );
}
