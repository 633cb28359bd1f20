import { Heading } from '../../../components/Heading';
import { OnboardingScreen } from '../../../components/Screen';
import { useApiMutation } from '../../../connection/useApiMutation';
import { SubmitButton } from '../../../forms/SubmitButton';
import { ProfileAvatarPreview, ProfileFields, useProfileForm } from '../../profile/components/ProfileFields';
import { SignOutButton } from '../components/SignOutPrompt';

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
