import { SPORTS, TEXT_LIMITS } from '@courtfolk/functions/domain';

import { TextField } from '../../../components/TextField';
import { useGroup } from '../../groups/GroupContext';

export function VenueFields({ form, autoFocus }) {
  const { courtNoun } = SPORTS[useGroup().group.sport];
  const capitalizedNoun = courtNoun[0].toUpperCase() + courtNoun.slice(1);
  return (
    <>
      <TextField
        control={form.control}
        name="name"
        label="Venue name"
        placeholder="The club, park or hall"
        characterLimit={TEXT_LIMITS.venueName.max}
        autoFocus={autoFocus}
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('address')}
      />
      <TextField
        control={form.control}
        name="address"
        label="Address (optional)"
        placeholder="Street and town, for directions"
        characterLimit={TEXT_LIMITS.venueAddress.max}
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('notes')}
      />
      <TextField
        control={form.control}
        name="notes"
        label={`${capitalizedNoun} notes (optional)`}
        placeholder={`Which ${courtNoun}s, where to park, how to get in`}
        characterLimit={TEXT_LIMITS.venueNotes.max}
        multiline
      />
    </>
  );
}
