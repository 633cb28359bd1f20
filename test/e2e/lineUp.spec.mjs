import { expect, test } from '../support/e2e/fixtures.mjs';
import { createTestGroup, createTestSession } from '../support/e2e/testData.mjs';

/** Runs in the page. Counts the CSS animations that start on a court, which is how Reanimated runs `entering`. */
function countCourtAnimations() {
  window.courtAnimationCount = 0;
  document.addEventListener('animationstart', ({ target }) => {
    window.courtAnimationCount += target.closest('[data-testid="court"]') ? 1 : 0;
  });
}

for (const [reducedMotion, expectedAnimationCount] of [
  ['no-preference', 1],
  ['reduce', 0],
]) {
  test(`a player takes an open spot with ${expectedAnimationCount} animations when reducedMotion is ${reducedMotion}`, async ({
    openPhone,
  }) => {
    const group = await createTestGroup({ memberNames: ['Ben Okafor'] });
    const { link } = await createTestSession(group, { capacity: 4, rsvps: { in: group.members } });
    const phone = await openPhone();
    phone.allowConsoleMessage(/Reduced motion setting is enabled/);
    await phone.page.emulateMedia({ reducedMotion });
    await phone.page.addInitScript(countCourtAnimations);
    await phone.launchApp({ user: group.admin, link });
    await expect(phone.getButton('Ben Okafor')).toBeVisible();

    await phone.tapButton('Take an open spot');

    // A tap waits until its target has stopped moving.
    await phone.tapButton('Maya Chen (you)');
    expect(await phone.page.evaluate(() => window.courtAnimationCount)).toBe(expectedAnimationCount);
  });
}

test('a tap on a player shows their answer time', async ({ openPhone }) => {
  const group = await createTestGroup({ memberNames: ['Ben Okafor'] });
  const { link } = await createTestSession(group, { rsvps: { out: group.members } });
  const phone = await openPhone({ user: group.admin, link });
  await phone.tapButton('Show players: Out');

  await phone.tapButton('Ben Okafor');

  await expect(phone.getText(/^Answered (just now|\d+ minutes? ago)$/)).toBeVisible();
});
