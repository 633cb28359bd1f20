export async function expectRejection(promise, errorCode, details) {
  await expect(promise).rejects.toMatchObject({ details: { errorCode, ...details } });
}
