import { Logo } from '../../../components/art/Logo';
import { Heading } from '../../../components/Heading';
import { OnboardingScreen } from '../../../components/Screen';
import { LoadingState } from '../../../connection/LoadingState';
import { useProfileSubscription } from '../../profile/hooks/useProfileSubscription';
import { useTermsQuery } from '../../terms/hooks/useTermsQuery';
import { SignOutButton } from '../components/SignOutPrompt';

/** Shown after sign-in until the profile and the terms have arrived. */
export function AccountLoadingScreen() {
  const termsQuery = useTermsQuery();
  const profileSubscription = useProfileSubscription();
  const subscription = termsQuery.isError
    ? { hasError: true, retry: termsQuery.refetch }
    : profileSubscription;

  return (
    <OnboardingScreen footer={<SignOutButton />}>
      <Logo size={40} />
      <Heading title="Welcome" />
      <LoadingState subject="your account" shape="rows" subscription={subscription} />
    </OnboardingScreen>
  );
}
