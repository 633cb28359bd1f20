import { Logo } from '../../../components/art/Logo';
import { Heading } from '../../../components/Heading';
import { OnboardingScreen } from '../../../components/Screen';
import { LoadingState } from '../../../connection/LoadingState';
import { useAccountSubscriptions } from '../../../connection/useSubscription';
import { SignOutButton } from '../components/SignOutPrompt';

/** Shown after sign-in until the profile and the terms have arrived. */
export function AccountLoadingScreen() {
  const { terms, profile } = useAccountSubscriptions();
  return (
    <OnboardingScreen footer={<SignOutButton />}>
      <Logo size={40} />
      <Heading title="Welcome" />
      <LoadingState subject="your account" shape="rows" subscription={terms.error ? terms : profile} />
    </OnboardingScreen>
  );
}
