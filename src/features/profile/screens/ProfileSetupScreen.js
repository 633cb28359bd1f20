import { Heading } from '../../../components/Heading';
import { OnboardingScreen } from '../../../components/OnboardingScreen';
import { SignOutButton } from '../../auth/components/SignOutButton';
import { useApiMutation } from '../../connection/hooks/useApiMutation';
import { SubmitButton } from '../../forms/SubmitButton';
import { ProfileAvatarPreview } from '../components/ProfileAvatarPreview';
import { ProfileFields } from '../components/ProfileFields';
import { useProfileForm } from '../hooks/useProfileForm';

export function ProfileSetupScreen() {
  const { form, saveProfile } = useProfileForm();
  const update = useApiMutation(saveProfile);
  const footer = (
    <>
      <SubmitButton label="Continue" form={form} mutation={update} />
      <SignOutButton />
    </>
  );

  return (
    <OnboardingScreen footer={footer}>
      <ProfileAvatarPreview control={form.control} />
      <Heading title="What should we call you?" subtitle="Your groups see this name next to your answers." />
      <ProfileFields control={form.control} />
    </OnboardingScreen>
  );
}
