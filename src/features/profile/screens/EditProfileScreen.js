import { Row } from '../../../components/Row';
import { FormScreen } from '../../../forms/FormScreen';
import { ProfileAvatarPreview, ProfileFields, useProfileForm } from '../components/ProfileFields';

export function EditProfileScreen({ navigation }) {
  const { form, saveProfile } = useProfileForm();
  return (
    <FormScreen
      title="Edit profile"
      submitLabel="Save changes"
      form={form}
      sendRequest={saveProfile}
      successMessage="Profile saved."
      onSuccess={() => navigation.goBack()}
    >
      <Row justify="center">
        <ProfileAvatarPreview control={form.control} />
      </Row>
      <ProfileFields control={form.control} />
    </FormScreen>
  );
}
