import { getRetryDelay } from './timing';

test('doubles from 1 second up to 30 seconds', () => {
  expect([1, 2, 5, 6, 2000].map(getRetryDelay)).toEqual([1000, 2000, 16000, 30000, 30000]);
});
