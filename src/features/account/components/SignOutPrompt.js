import { useState } from 'react';
import { useSelector } from 'react-redux';

import { formatCount } from '@courtfolk/functions/domain';

import { TextButton } from '../../../components/Button';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { useSignOut } from '../../auth/hooks/useSignOut';
import { selectUnsentRsvps } from '../../rsvps/rsvpQueueSlice';

/** Renders `children({ requestSignOut, isPending })`. `requestSignOut` asks first if RSVPs are still queued. */
export function SignOutPrompt({ children }) {
  const { signOut, isPending } = useSignOut();
  const unsentCount = useSelector(state => selectUnsentRsvps(state).length);
  const [isPrompting, setIsPrompting] = useState(false);

  const dialog = isPrompting && (
    <ConfirmDialog
      icon="sync-alert"
      title="Sign out now?"
      message={
        unsentCount > 0
          ? `You'll lose ${formatCount(unsentCount, 'answer')} that we haven't been able to send yet.`
          : 'All your answers have now been sent.'
      }
      confirmLabel="Sign out"
      cancelLabel="Stay signed in"
      isLoading={isPending}
      onConfirm={signOut}
      onClose={() => setIsPrompting(false)}
    />
  );

  const requestSignOut = unsentCount > 0 ? () => setIsPrompting(true) : signOut;
  return (
    <>
      {children({ requestSignOut, isPending })}
      {dialog}
    </>
  );
}

export function SignOutButton() {
  return (
    <SignOutPrompt>
      {({ requestSignOut, isPending }) => (
        <TextButton label="Sign out" isLoading={isPending} onPress={requestSignOut} />
      )}
    </SignOutPrompt>
  );
}
