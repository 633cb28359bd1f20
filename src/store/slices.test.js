import { isSchema } from 'yup';

import { SLICES } from './slices';

test.each(Object.entries({ ...SLICES.device, ...SLICES.cache }))(
  'the stored slice %s has a schema',
  (name, { schema }) => {
    expect(isSchema(schema)).toBe(true);
  },
);
