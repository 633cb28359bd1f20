import { advanceTime, buildNetworkError, launchApp, pressButton } from '../../../test/support/app';

test("a replay of the RSVP queue replaces the entry's running backoff", async () => {
  const app = await launchApp();
  app.api.setRsvp.mockRejectedValue(buildNetworkError());
  await pressButton("I'm In");
  await app.moveToBackground();
  await app.moveToForeground();
  app.api.setRsvp.mockClear();

  await advanceTime(1000);

  expect(app.api.setRsvp).toHaveBeenCalledTimes(1);
});
