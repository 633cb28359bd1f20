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
