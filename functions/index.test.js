import { REQUEST_SCHEMAS } from './domain/index.js';
import { createFunctions } from './src/createFunctions.js';
import * as deployedFunctions from './index.js';

test('exports every function that createFunctions defines', () => {
  expect(Object.keys(deployedFunctions).sort()).toEqual(Object.keys(createFunctions({})).sort());
});

test('exports a callable for every request schema', () => {
  expect(Object.keys(deployedFunctions)).toEqual(expect.arrayContaining(Object.keys(REQUEST_SCHEMAS)));
});

test('names a setting that is missing', async () => {
  process.env.SIGN_IN_CODE_SECRET = '';

  const call = deployedFunctions.requestSignInCode.run({ data: { email: 'maya@example.com' } });

  await expect(call).rejects.toMatchObject({
    cause: { message: expect.stringContaining('setting SIGN_IN_CODE_SECRET is missing') },
  });
});
