import { useController } from 'react-hook-form';

import { SPORT_IDS, SPORTS, TEXT_LIMITS } from '@courtfolk/functions/domain';

import { Chip } from '../../../components/Chip';
import { Field } from '../../../components/Field';
import { Row } from '../../../components/Row';
import { TextField } from '../../../components/TextField';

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
