import Clipboard from '@react-native-clipboard/clipboard';
import { useEffect } from 'react';

import { formatInviteCode, parseInviteCode, REQUEST_SCHEMAS } from '@courtfolk/functions/domain';

import { TextButton } from '../../../components/Button';
import { CardList } from '../../../components/CardList';
import { Heading } from '../../../components/Heading';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { ScreenBody } from '../../../components/ScreenBody';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { TextField } from '../../../components/TextField';
import { showErrorToast } from '../../../components/toasts';
import { useApiMutation } from '../../../connection/useApiMutation';
import { SubmitButton } from '../../../forms/SubmitButton';
import { createFieldErrorHandlers, useValidatedForm } from '../../../forms/useValidatedForm';
import { useErrorReporter, useServices } from '../../../services/ServicesContext';

const FIELDS_BY_ERROR_CODE = {
  'invite-not-found': 'code',
  'invite-expired': 'code',
  'invite-revoked': 'code',
  'invite-attempt-limit': 'code',
};

/** Shows just the code if `text` contains one, and otherwise `text` with its validation error. */
function fillCodeField(form, text) {
  const code = parseInviteCode(text);
  form.setValue('code', code ? formatInviteCode(code) : text, { shouldValidate: true, shouldTouch: true });
}

export function JoinGroupScreen({ navigation, route }) {
  const { api } = useServices();
  const reportError = useErrorReporter();
  const form = useValidatedForm(REQUEST_SCHEMAS.redeemInvite, { code: '' });
  const redemption = useApiMutation(api.redeemInvite, {
    errorHandlers: createFieldErrorHandlers(form, FIELDS_BY_ERROR_CODE),
    getSuccessMessage: ({ status, groupName }) => status === 'active' && `You're already in ${groupName}.`,
    onSuccess: ({ groupId }) => navigation.replace('Group', { groupId }),
  });

  const linkedCode = route.params?.code;
  useEffect(() => {
    if (linkedCode) {
      fillCodeField(form, linkedCode);
    }
  }, [form, linkedCode]);

  async function pasteInvite() {
    const text = await Clipboard.getString();
    if (parseInviteCode(text)) {
      fillCodeField(form, text);
    } else {
      showErrorToast("There's no invite on your clipboard. Copy the code or link first.");
    }
  }

  return (
    <Screen>
      <ScreenHeader />
      <ScreenBody gap="lg" footer={<SubmitButton label="Ask to join" form={form} mutation={redemption} />}>
        <Heading title="Join with code" subtitle="Enter the code from your invite, or paste the link." />
        <TextField
          control={form.control}
          name="code"
          label="Invite code or link"
          icon="ticket-confirmation-outline"
          placeholder="8-character code"
          autoFocus={!linkedCode}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="go"
          onSubmitEditing={redemption.isPending ? undefined : form.handleSubmit(redemption.submit)}
          trailing={
            <TextButton
              label="Paste"
              onPress={() => pasteInvite().catch(error => reportError(error, "Couldn't read the clipboard."))}
            />
          }
        />
        <CardList>
          <ListRow
            leading={<IconTile icon="shield-lock-outline" />}
            title="Groups are private"
            subtitle="An admin sees your name, never your email, and lets you in."
          />
        </CardList>
      </ScreenBody>
    </Screen>
  );
}
