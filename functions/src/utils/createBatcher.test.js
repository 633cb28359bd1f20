import { createBatcher } from './createBatcher.js';

let processBatch;
let submitItem;

beforeEach(() => {
  processBatch = jest.fn(async (key, items) => items.map(item => item * 10));
  submitItem = createBatcher(processBatch);
});

test('items that arrive together share a batch', async () => {
  await Promise.all([1, 2].map(item => submitItem('key', item)));

  expect(processBatch.mock.calls).toEqual([['key', [1, 2]]]);
});

test('items that arrive during a batch share the next one', async () => {
  let laterResults;
  processBatch.mockImplementationOnce(async () => {
    laterResults = Promise.all([2, 3].map(item => submitItem('key', item)));
    return [10];
  });

  await submitItem('key', 1);
  await laterResults;

  expect(processBatch.mock.calls.map(([, items]) => items)).toEqual([[1], [2, 3]]);
});

test('each item gets its own result', async () => {
  expect(await Promise.all([1, 2, 3].map(item => submitItem('key', item)))).toEqual([10, 20, 30]);
});

test('a running batch does not delay another key', async () => {
  processBatch.mockReturnValueOnce(new Promise(() => {}));
  submitItem('blockedKey', 1);

  expect(await submitItem('otherKey', 2)).toBe(20);
});

test('a failed batch rejects only its own items', async () => {
  processBatch.mockRejectedValueOnce(new Error('aborted'));

  await expect(submitItem('key', 1)).rejects.toThrow('aborted');

  expect(await submitItem('key', 2)).toBe(20);
});
