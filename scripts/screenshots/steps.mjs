// A step is `async (phone, fixture) => void`. A label is an exact string or a RegExp.

const MAX_LIST_HEIGHT = 1_000_000;
const STABLE_FRAME_COUNT = 8;

/** Waits until the fonts have loaded and the markup has not changed for STABLE_FRAME_COUNT frames. */
export async function waitForStableDocument(page) {
  const stateHandle = await page.evaluateHandle(() => ({ markup: null, frameCount: 0 }));
  // Playwright runs the predicate once per animation frame.
  await page.waitForFunction(
    ([state, requiredFrameCount]) => {
      const markup = document.body.innerHTML;
      state.frameCount = markup === state.markup ? state.frameCount + 1 : 0;
      state.markup = markup;
      return state.frameCount >= requiredFrameCount && document.fonts.status === 'loaded';
    },
    [stateHandle, STABLE_FRAME_COUNT],
  );
}

function findText(page, text) {
  return page.getByText(text).filter({ visible: true }).first();
}

function findControl(page, role, label) {
  return page.getByRole(role, { name: label, exact: true }).first();
}

function findSkeleton(page) {
  return findControl(page, 'progressbar', 'Loading');
}

function findBusyButton(page) {
  return page.getByRole('button').and(page.locator('[aria-busy="true"]'));
}

/** Scrolls the list in the lower half of the screen by `distance` points, and returns whether it moved. */
async function scrollList(page, distance) {
  const hasMoved = await page.evaluate(top => {
    const list = document
      .elementsFromPoint(window.innerWidth / 2, window.innerHeight * 0.6)
      .find(element => window.getComputedStyle(element).overflowY === 'auto');
    const initialOffset = list.scrollTop;
    list.scrollTop += top;
    return list.scrollTop !== initialOffset;
  }, distance);
  await waitForStableDocument(page);
  return hasMoved;
}

/** Launches the app as the fixture's `user`, if any, at its `link`, if any. */
export function launchApp() {
  return (phone, { user, link }) => phone.launchApp({ user, link });
}

export function tapButton(label) {
  return ({ page }) => findControl(page, 'button', label).click();
}

export function tapLink(label) {
  return ({ page }) => findControl(page, 'link', label).click();
}

export function selectTab(name) {
  return ({ page }) => findControl(page, 'tab', new RegExp(`^${name}`)).click();
}

export function selectChip(label) {
  return ({ page }) =>
    findControl(page, 'radio', label)
      .or(findControl(page, 'checkbox', label))
      .click();
}

export function toggleSwitch(label) {
  return ({ page }) => findControl(page, 'switch', label).click();
}

export function selectOption(pickerLabel, label) {
  return ({ page }) => findControl(page, 'combobox', pickerLabel).selectOption({ label });
}

export function fillField(label, text) {
  return ({ page }) => findControl(page, 'textbox', label).fill(text);
}

/** Waits until each of `texts`, a substring or a RegExp, is rendered. */
export function waitForText(...texts) {
  return ({ page }) => Promise.all(texts.map(text => findText(page, text).waitFor()));
}

export function waitForToastDismissal() {
  return ({ page }) => page.getByRole('alert').waitFor({ state: 'hidden' });
}

export function waitForSkeleton() {
  return ({ page }) => findSkeleton(page).waitFor();
}

export function waitForBusyButton() {
  return ({ page }) => findBusyButton(page).waitFor();
}

/** Waits until the screen has no skeleton and no busy button. */
export function waitForContent() {
  return async ({ page }) => {
    await findSkeleton(page).waitFor({ state: 'hidden' });
    await findBusyButton(page).waitFor({ state: 'hidden' });
  };
}

/** Brings `text` to the top of its list. A virtualized list renders a row only when it is near the screen. */
export function scrollToText(text) {
  return async ({ page }) => {
    const target = findText(page, text);
    let canScroll = true;
    while (canScroll && !(await target.isVisible())) {
      canScroll = await scrollList(page, page.viewportSize().height / 2);
    }
    await target.evaluate(element => {
      element.style.scrollMarginTop = '32px';
      element.scrollIntoView();
    });
  };
}

/** Repeats the scroll, because a virtualized list grows as it measures its rows. */
export function scrollToEnd() {
  return async ({ page }) => {
    let canScroll = true;
    while (canScroll) {
      canScroll = await scrollList(page, MAX_LIST_HEIGHT);
    }
  };
}
