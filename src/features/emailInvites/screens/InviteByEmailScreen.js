import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { object, string } from 'yup';

import {
  formatCount,
  MAX_ADDRESSES_PER_EMAIL_INVITE,
  parseEmailAddressList,
} from '@courtfolk/functions/domain';

import { Banner } from '../../../components/Banner';
import { Heading } from '../../../components/Heading';
import { Note } from '../../../components/Note';
import { TextField } from '../../../components/TextField';
import { showToast } from '../../../components/toasts';
import { FormScreen } from '../../../forms/FormScreen';
import { useValidatedForm } from '../../../forms/useValidatedForm';
import { useServices } from '../../../services/ServicesContext';
import { useGroup } from '../../groups/GroupContext';
import { AddressEntryList } from '../components/AddressEntryList';

/** A longer list scrolls inside the field, which keeps the entry list in view. */
const MAX_VISIBLE_LINE_COUNT = 4;

const formSchema = object({ listText: string() });

/** Returns the entries of `listText` that still need an invitation after `sentEmails`, one per line. */
function formatUnsentEntries(listText, sentEmails) {
  return parseEmailAddressList(listText)
    .filter(
      ({ status, email }) => status === 'invalid' || (status === 'valid' && !sentEmails.includes(email)),
    )
    .map(entry => entry.text)
    .join('\n');
}

function InviteForm({ initialText, onSent }) {
  const { api } = useServices();
  const { group } = useGroup();
  const form = useValidatedForm(formSchema, { listText: '' });
  const listText = useWatch({ control: form.control, name: 'listText' });
  const entries = parseEmailAddressList(listText);
  const validEntries = entries.filter(entry => entry.status === 'valid');
  const invalidCount = entries.filter(entry => entry.status === 'invalid').length;
  const emailAddresses = validEntries.slice(0, MAX_ADDRESSES_PER_EMAIL_INVITE).map(entry => entry.email);
  const excessEntries = new Set(validEntries.slice(MAX_ADDRESSES_PER_EMAIL_INVITE));
  const canSubmit = emailAddresses.length > 0;

  // Set as an edit, so that closing the form asks before it is discarded.
  useEffect(() => {
    form.setValue('listText', initialText, { shouldDirty: true });
  }, [form, initialText]);

  async function sendInvites() {
    const { addressCount } = await api.sendEmailInvites({ groupId: group.id, emailAddresses });
    showToast(`Invited ${addressCount} by email.`);
    return emailAddresses;
  }

  return (
    <FormScreen
      title="Invite by email"
      submitLabel={
        canSubmit ? `Send ${formatCount(emailAddresses.length, 'invitation')}` : 'Send invitations'
      }
      footerNote={
        canSubmit &&
        invalidCount > 0 &&
        `${formatCount(invalidCount, 'item')} we can't read will stay here to fix.`
      }
      form={form}
      canSubmit={canSubmit}
      sendRequest={sendInvites}
      onSuccess={sentEmails => onSent(formatUnsentEntries(form.getValues('listText'), sentEmails))}
    >
      {initialText === '' ? (
        <Heading
          variant="title"
          title="No app needed"
          subtitle="They join from the email, and answer each session from their inbox."
        />
      ) : (
        <Heading
          variant="title"
          title="Still to invite"
          subtitle="These weren't sent. Check them, then send again."
        />
      )}
      <TextField
        control={form.control}
        name="listText"
        label="Email addresses"
        placeholder="Type or paste a list"
        multiline
        numberOfLines={MAX_VISIBLE_LINE_COUNT}
        keyboardType="email-address"
        autoCapitalize="none"
        autoCorrect={false}
      />
      {excessEntries.size > 0 && (
        <Banner
          tone="warning"
          icon="alert-circle-outline"
          message={`That's ${validEntries.length} addresses, and you can send ${MAX_ADDRESSES_PER_EMAIL_INVITE} at a time. The rest will stay here to send next.`}
        />
      )}
      {entries.length > 0 && (
        <AddressEntryList entries={entries.filter(entry => !excessEntries.has(entry))} />
      )}
      <Note
        icon="information-outline"
        message="An address gets at most one invitation a day from this group. It lasts 7 days, and they join without approval."
      />
    </FormScreen>
  );
}

/** Closes once every entry is sent. Until then, each request is followed by a new form with the remainder. */
export function InviteByEmailScreen({ navigation }) {
  const [batch, setBatch] = useState({ index: 0, text: '' });

  function handleSent(unsentText) {
    if (unsentText === '') {
      navigation.goBack();
    } else {
      setBatch({ index: batch.index + 1, text: unsentText });
    }
  }

  return <InviteForm key={batch.index} initialText={batch.text} onSent={handleSent} />;
}
