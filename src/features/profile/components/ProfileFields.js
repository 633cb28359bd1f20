import { useController, useWatch } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';

import { profileSchema, SPORT_IDS, SPORTS, TEXT_LIMITS } from '@courtfolk/functions/domain';

import { Avatar } from '../../../components/Avatar';
import { Chip } from '../../../components/Chip';
import { Field } from '../../../components/Field';
import { Row } from '../../../components/Row';
import { TextField } from '../../../components/TextField';
import { useValidatedForm } from '../../../forms/useValidatedForm';
import { useServices } from '../../../services/ServicesContext';
import { selectUserId } from '../../auth/authSlice';
import { profileSaved, selectProfile } from '../profileSlice';

/** Returns the `form` for ProfileFields and `saveProfile(values)`. */
export function useProfileForm() {
  const { api } = useServices();
  const dispatch = useDispatch();
  const { id: userId, displayName, sports } = useSelector(selectProfile);
  const form = useValidatedForm(profileSchema, { displayName, sports });

  async function saveProfile(values) {
    await api.updateProfile({ userId, ...values });
    dispatch(profileSaved({ id: userId, ...values }));
  }

  return { form, saveProfile };
}

export function ProfileAvatarPreview({ control }) {
  const userId = useSelector(selectUserId);
  const displayName = useWatch({ control, name: 'displayName' });
  return <Avatar userId={userId} name={displayName} size={84} />;
}

export function ProfileFields({ control }) {
  const { value: sports, onChange: setSports } = useController({ control, name: 'sports' }).field;

  function toggleSport(sport) {
    setSports(
      sports.includes(sport) ? sports.filter(otherSport => otherSport !== sport) : [...sports, sport],
    );
  }

  return (
    <>
      <TextField
        control={control}
        name="displayName"
        label="Display name"
        placeholder="Your name"
        characterLimit={TEXT_LIMITS.displayName.max}
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="done"
      />
      <Field label="Sports you play (optional)">
        <Row isWrapping>
          {SPORT_IDS.map(sport => (
            <Chip
              key={sport}
              role="checkbox"
              label={SPORTS[sport].label}
              icon={SPORTS[sport].icon}
              isSelected={sports.includes(sport)}
              onPress={() => toggleSport(sport)}
            />
          ))}
        </Row>
      </Field>
    </>
  );
}
