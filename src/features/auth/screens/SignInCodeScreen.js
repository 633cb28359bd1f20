import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';

import { SECOND_MS, SIGN_IN_CODE_COOLDOWN_MS, SIGN_IN_CODE_LENGTH } from '@courtfolk/functions/domain';

import { getErrorCodeMessage } from '../../../api/errorMessages';
import { Banner } from '../../../components/Banner';
import { Button, TextButton } from '../../../components/Button';
import { Field } from '../../../components/Field';
import { Heading } from '../../../components/Heading';
import { Row } from '../../../components/Row';
import { Screen } from '../../../components/Screen';
import { ScreenBody } from '../../../components/ScreenBody';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { removeRetryToasts } from '../../../components/toasts';
import { useApiMutation } from '../../../connection/useApiMutation';
import { useCurrentTime } from '../../../hooks/timeHooks';
import { useServices } from '../../../services/ServicesContext';
import { CodeInput } from '../components/CodeInput';
import { createPendingSignIn, pendingSignInChanged } from '../pendingSignInSlice';

function ResendButton({ pendingSignIn: { email, requestedAt, limitErrorCode }, onSent }) {
  const { api } = useServices();
  const currentTime = useCurrentTime(SECOND_MS);
  const resend = useApiMutation(api.requestSignInCode, {
    getSuccessMessage: () => 'We sent you a new code.',
    onSuccess: onSent,
  });

  const remainingMs = SIGN_IN_CODE_COOLDOWN_MS - Math.max(currentTime - requestedAt, 0);
  // The hourly limit does not end with the cooldown, so a countdown would mislead.
  if (remainingMs <= 0 || limitErrorCode === 'sign-in-code-email-limit') {
    return (
      <TextButton
        label="Send a new code"
        isLoading={resend.isPending}
        onPress={() => resend.submit({ email })}
      />
    );
  }
  return (
    <Text variant="caption" color="textMuted">
      Send a new code in 0:{String(Math.ceil(remainingMs / SECOND_MS)).padStart(2, '0')}
    </Text>
  );
}

export function SignInCodeScreen({ navigation, route }) {
  const pendingSignIn = route.params;
  const { email, limitErrorCode, verifyRequestId } = pendingSignIn;
  const { api } = useServices();
  const dispatch = useDispatch();
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState(null);

  useEffect(() => {
    dispatch(pendingSignInChanged(pendingSignIn));
    return navigation.addListener('beforeRemove', () => dispatch(pendingSignInChanged(null)));
  }, [pendingSignIn, navigation, dispatch]);

  async function signInWithCode(enteredCode) {
    const { token } = await api.verifySignInCode({ email, code: enteredCode, requestId: verifyRequestId });
    await api.signInWithToken(token);
  }

  const verification = useApiMutation(signInWithCode, {
    errorHandlers: {
      'sign-in-code-incorrect': setErrorMessage,
      'sign-in-code-expired': setErrorMessage,
      'sign-in-code-attempt-limit': setErrorMessage,
    },
  });

  function changeCode(nextCode) {
    if (nextCode === code) {
      return;
    }
    removeRetryToasts();
    setCode(nextCode);
    setErrorMessage(null);
    if (nextCode.length === SIGN_IN_CODE_LENGTH) {
      verification.submit(nextCode);
    }
  }

  function expectNewCode() {
    navigation.setParams(createPendingSignIn(email));
    changeCode('');
  }

  const subtitle = limitErrorCode
    ? "We didn't send a new code. You can use the latest one that went to"
    : 'We sent a 6-digit code to';

  // The sixth digit submits by itself. The button shows the progress, and retries after a network failure.
  const signInButton = (
    <Button
      label="Sign in"
      isDisabled={code.length < SIGN_IN_CODE_LENGTH || errorMessage !== null}
      isLoading={verification.isPending}
      onPress={() => verification.submit(code)}
    />
  );

  return (
    <Screen>
      <ScreenHeader />
      <ScreenBody gap="xl" footer={signInButton}>
        <Stack>
          <Heading title="Check your email" subtitle={subtitle} />
          <Text variant="bodyStrong">{email}</Text>
        </Stack>
        {limitErrorCode && (
          <Banner tone="warning" icon="timer-sand" message={getErrorCodeMessage(limitErrorCode)} />
        )}
        <Stack gap="xxs">
          <Field errorMessage={errorMessage}>
            <CodeInput code={code} onChange={changeCode} hasError={errorMessage !== null} />
          </Field>
          <Row justify="space-between" isWrapping>
            <ResendButton pendingSignIn={pendingSignIn} onSent={expectNewCode} />
            <TextButton label="Change email" onPress={() => navigation.goBack()} />
          </Row>
        </Stack>
      </ScreenBody>
    </Screen>
  );
}
