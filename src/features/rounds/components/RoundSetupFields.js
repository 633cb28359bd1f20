import capitalize from 'lodash/capitalize';
import xor from 'lodash/xor';

import { formatCount, MAX_ROUND_COURTS, SPORTS } from '@courtfolk/functions/domain';

import { Chip } from '../../../components/Chip';
import { ChipGroup } from '../../../components/ChipGroup';
import { Field } from '../../../components/Field';
import { Note } from '../../../components/Note';
import { Row } from '../../../components/Row';
import { useGroup } from '../../groups/GroupContext';
import { StepperChoiceField } from '../../sessions/components/form/StepperChoiceField';

const TEAM_SIZE_OPTIONS = [
  { value: 1, label: 'Singles' },
  { value: 2, label: 'Doubles' },
];
const COURT_COUNT_OPTIONS = [1, 2, 3, 4].map(value => ({ value, label: String(value) }));

/** Edits a setup (see roundSetup.js). `candidates` are the players who can be ticked. */
export function RoundSetupFields({ setup, candidates, onChange }) {
  const { courtNoun, supportsDoubles } = SPORTS[useGroup().group.sport];
  const changeSetup = changes => onChange({ ...setup, ...changes });
  return (
    <>
      <Field label="Who's here" hint={formatCount(setup.playerIds.length, 'player')}>
        <Row role="group" aria-label="Who's here" isWrapping>
          {candidates.map(({ id, name }) => (
            <Chip
              key={id}
              role="checkbox"
              label={name}
              isSelected={setup.playerIds.includes(id)}
              onPress={() => changeSetup({ playerIds: xor(setup.playerIds, [id]) })}
            />
          ))}
        </Row>
        <Note
          icon="information-outline"
          message="Untick anyone who has left or skips this round. If someone is missing, add them to the session."
        />
      </Field>
      <StepperChoiceField
        label={`${capitalize(courtNoun)}s`}
        options={COURT_COUNT_OPTIONS}
        unit={courtNoun}
        min={1}
        max={MAX_ROUND_COURTS}
        value={setup.courtCount}
        onChange={courtCount => changeSetup({ courtCount })}
      />
      {supportsDoubles && (
        <Field label="Games">
          <ChipGroup
            label="Games"
            options={TEAM_SIZE_OPTIONS}
            value={setup.teamSize}
            onChange={teamSize => changeSetup({ teamSize })}
          />
        </Field>
      )}
    </>
  );
}
