import { useMutation } from '@tanstack/react-query';

import { createSignInToken } from '../../devApiClient.mjs';
import { PREVIEW_URL, SECOND_PREVIEW_URL } from '../../devConfig.mjs';
import { getSampleEmail, SAMPLE_LOGINS, SAMPLE_USER_NAMES } from '../../sampleData/sampleUsers.mjs';

const OTHER_PHONE_URL = window.location.origin === PREVIEW_URL ? SECOND_PREVIEW_URL : PREVIEW_URL;

export function SignInSection({ launchApp }) {
  const signInMutation = useMutation({
    mutationFn: userKey => createSignInToken(getSampleEmail(userKey)),
    onSuccess: signInToken => launchApp({ signInToken }),
    networkMode: 'always',
  });

  return (
    <section>
      <h2>Sign in as</h2>
      {SAMPLE_LOGINS.map(({ userKey, description }) => (
        <button key={userKey} className="login" onClick={() => signInMutation.mutate(userKey)}>
          <strong>{SAMPLE_USER_NAMES[userKey]}</strong>
          <small>{description}</small>
        </button>
      ))}
      {signInMutation.error && <p role="alert">{signInMutation.error.message}</p>}
      <a href={OTHER_PHONE_URL} target="_blank" rel="noreferrer">
        Open a second phone to watch live updates
      </a>
    </section>
  );
}
