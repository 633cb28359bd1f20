import { useRef, useState } from 'react';

import { SECOND_MS, SIGN_IN_CODE_COOLDOWN_MS, SIGN_IN_CODE_LENGTH } from '@courtfolk/functions/domain';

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

function ResendButton({ email, onSent }) {
  const { api } = useServices();
  const currentTime = useCurrentTime(SECOND_MS);
  const [sentAt, setSentAt] = useState(currentTime);
  const resend = useApiMutation(api.requestSignInCode, {
    getSuccessMessage: () => 'We sent you a new code.',
    onSuccess() {
      setSentAt(Date.now());
      onSent();
    },
  });

  const remainingMs = SIGN_IN_CODE_COOLDOWN_MS - Math.max(currentTime - sentAt, 0);
  if (remainingMs <= 0) {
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
  const { email } = route.params;
  const { api } = useServices();
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState(null);
  // A code works once, so a retry after a failed sign-in must reuse its token.
  const tokensByCodeRef = useRef({});

  async function signInWithCode(enteredCode) {
    tokensByCodeRef.current[enteredCode] ??= (await api.verifySignInCode({ email, code: enteredCode })).token;
    await api.signInWithToken(tokensByCodeRef.current[enteredCode]);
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
          <Heading title="Check your email" subtitle="We sent a 6-digit code to" />
          <Text variant="bodyStrong">{email}</Text>
        </Stack>
        <Stack gap="xxs">
          <Field errorMessage={errorMessage}>
            <CodeInput code={code} onChange={changeCode} hasError={errorMessage !== null} />
          </Field>
          <Row justify="space-between" isWrapping>
            <ResendButton email={email} onSent={() => changeCode('')} />
            <TextButton label="Change email" onPress={() => navigation.goBack()} />
          </Row>
        </Stack>
      </ScreenBody>
    </Screen>
  );
}
