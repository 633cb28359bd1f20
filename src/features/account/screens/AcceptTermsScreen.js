import { useDispatch, useSelector } from 'react-redux';

import { Button, TextButton } from '../../../components/Button';
import { Heading } from '../../../components/Heading';
import { IconTile } from '../../../components/IconTile';
import { Row } from '../../../components/Row';
import { OnboardingScreen } from '../../../components/Screen';
import { useApiMutation } from '../../../connection/useApiMutation';
import { useServices } from '../../../services/ServicesContext';
import { profileSaved, selectProfile } from '../../profile/profileSlice';
import { TermsDocument } from '../../terms/components/TermsDocument';
import { selectTerms } from '../../terms/termsSlice';
import { SignOutButton } from '../components/SignOutPrompt';

export function AcceptTermsScreen({ navigation }) {
  const { api } = useServices();
  const dispatch = useDispatch();
  const profile = useSelector(selectProfile);
  const terms = useSelector(selectTerms);
  const acceptance = useApiMutation(api.acceptTerms, {
    onSuccess: (response, { userId, version }) =>
      dispatch(profileSaved({ id: userId, termsVersionAccepted: version })),
  });

  const footer = (
    <>
      <Button
        label="I agree"
        isLoading={acceptance.isPending}
        onPress={() => acceptance.submit({ userId: profile.id, version: terms.version })}
      />
      <Row gap="xl" justify="center" isWrapping>
        <SignOutButton />
        <TextButton label="Delete account" onPress={() => navigation.navigate('DeleteAccount')} />
      </Row>
    </>
  );

  return (
    <OnboardingScreen footer={footer}>
      <IconTile icon="file-document-outline" />
      <Heading title={profile.termsVersionAccepted > 0 ? "We've updated our terms" : 'Terms of use'} />
      <TermsDocument terms={terms} />
    </OnboardingScreen>
  );
}
