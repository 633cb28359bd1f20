import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'react-redux';

import { normalizeEmail, REQUEST_SCHEMAS, SIGN_IN_CODE_LIFETIME_MS } from '@courtfolk/functions/domain';

import { CourtMosaic } from '../../../components/art/CourtMosaic';
import { Logo } from '../../../components/art/Logo';
import { Heading } from '../../../components/Heading';
import { Row } from '../../../components/Row';
import { Screen } from '../../../components/Screen';
import { ScreenBody } from '../../../components/ScreenBody';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { TextField } from '../../../components/TextField';
import { useApiMutation } from '../../../connection/useApiMutation';
import { SubmitButton } from '../../../forms/SubmitButton';
import { useValidatedForm } from '../../../forms/useValidatedForm';
import { useServices } from '../../../services/ServicesContext';
import { SPACING } from '../../../theme/metrics';
import { PolicyLinks } from '../components/PolicyLinks';
import { CODE_LIMIT_ERROR_CODES, createPendingSignIn, selectPendingSignIn } from '../pendingSignInSlice';

export function SignInScreen({ navigation }) {
  const { api } = useServices();
  const store = useStore();
  const [storedSignIn] = useState(() => selectPendingSignIn(store.getState()));
  const form = useValidatedForm(REQUEST_SCHEMAS.requestSignInCode, { email: storedSignIn?.email ?? '' });

  useEffect(() => {
    if (storedSignIn && Date.now() < storedSignIn.requestedAt + SIGN_IN_CODE_LIFETIME_MS) {
      navigation.navigate('SignInCode', storedSignIn);
    }
  }, [storedSignIn, navigation]);

  function openCodeScreen(email, limitErrorCode) {
    navigation.navigate('SignInCode', createPendingSignIn(normalizeEmail(email), limitErrorCode));
  }

  const codeRequest = useApiMutation(api.requestSignInCode, {
    onSuccess: (response, { email }) => openCodeScreen(email),
    errorHandlers: Object.fromEntries(
      CODE_LIMIT_ERROR_CODES.map(errorCode => [
        errorCode,
        () => openCodeScreen(form.getValues('email'), errorCode),
      ]),
    ),
  });

  const footer = (
    <>
      <SubmitButton label="Email me a code" form={form} mutation={codeRequest} />
      <Stack>
        <Text variant="caption" color="textMuted" align="center">
          No password needed.
        </Text>
        <PolicyLinks />
      </Stack>
    </>
  );

  return (
    <Screen hasArtHeader>
      <ScreenBody footer={footer} contentStyle={styles.content}>
        <CourtMosaic style={styles.mosaic} />
        <Row>
          <Logo size={32} />
          <Text variant="heading">Courtfolk</Text>
        </Row>
        <Heading title="Know who's in." subtitle="Private scheduling for your racquet crew." />
        <TextField
          control={form.control}
          name="email"
          label="Email"
          icon="email-outline"
          placeholder="you@example.com"
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          onSubmitEditing={codeRequest.isPending ? undefined : form.handleSubmit(codeRequest.submit)}
        />
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0, paddingBottom: SPACING.xxs },
  mosaic: { flexGrow: 1, minHeight: 160, marginHorizontal: -SPACING.md, marginBottom: SPACING.xs },
});
