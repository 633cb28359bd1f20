import { useController } from 'react-hook-form';

import { ChipGroup } from '../../../../components/ChipGroup';
import { Field } from '../../../../components/Field';

const SCOPE_OPTIONS = [
  { value: 'single', label: 'This session' },
  { value: 'following', label: 'This and following' },
];

export function SeriesScopeField({ control, label }) {
  const { field } = useController({ control, name: 'scope' });
  return (
    <Field label={label}>
      <ChipGroup label={label} options={SCOPE_OPTIONS} value={field.value} onChange={field.onChange} />
    </Field>
  );
}
