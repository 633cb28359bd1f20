import { TextButton } from '../../../components/TextButton';
import { useSignOutPrompt } from '../hooks/useSignOutPrompt';

export function SignOutButton() {
  const { requestSignOut, isPending, dialog } = useSignOutPrompt();
  return (
    <>
      <TextButton label="Sign out" isLoading={isPending} onPress={requestSignOut} />
      {dialog}
    </>
  );
}
