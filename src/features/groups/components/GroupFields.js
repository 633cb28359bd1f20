import { useController, useWatch } from 'react-hook-form';

import { normalizeSingleLineText, SPORT_IDS, SPORTS, TEXT_LIMITS } from '@courtfolk/functions/domain';

import { CardList } from '../../../components/CardList';
import { Field } from '../../../components/Field';
import { IconTile, SportTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { PickerSelect } from '../../../components/PickerSelect';
import { TextField } from '../../../components/TextField';
import { SportCarousel } from './SportCarousel';

const SPORT_OPTIONS = SPORT_IDS.map(sport => ({ value: sport, label: SPORTS[sport].label }));

/** The fields that Create group and Edit group share. `children` are extra fields. */
export function GroupFields({ form, children }) {
  const { control } = form;
  const { value: sport, onChange: setSport } = useController({ control, name: 'sport' }).field;
  const typedName = normalizeSingleLineText(useWatch({ control, name: 'name' }));
  const previewName = Array.from(typedName).slice(0, TEXT_LIMITS.groupName.max).join('');

  return (
    <>
      <SportCarousel sport={sport} groupName={previewName} onChange={setSport} />
      <Field label="Sport">
        <PickerSelect
          label="Sport"
          options={SPORT_OPTIONS}
          value={sport}
          onChange={setSport}
          leading={<SportTile sport={sport} size={32} />}
        />
      </Field>
      <TextField
        control={control}
        name="name"
        label="Group name"
        placeholder={`e.g. ${SPORTS[sport].exampleGroupName}`}
        characterLimit={TEXT_LIMITS.groupName.max}
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('description')}
      />
      <TextField
        control={control}
        name="description"
        label="Description (optional)"
        placeholder="Level, usual days, anything new players should know"
        characterLimit={TEXT_LIMITS.groupDescription.max}
        multiline
      />
      {children}
      <CardList>
        <ListRow
          leading={<IconTile icon="shield-lock-outline" />}
          title="Admin approval"
          subtitle="People need an invite, then your OK."
        />
      </CardList>
    </>
  );
}
