/**
 * Runs in the page, so it cannot refer to module scope. Logs a console error for each control that, once
 * its layout is stable, has no accessible name or is smaller than a touch target.
 */
export function auditControls() {
  const MIN_TARGET_SIZE = 44;
  // A control that measures itself has a provisional size in its first frames.
  const STABLE_FRAME_COUNT = 10;
  const CONTROL_ROLES = ['button', 'checkbox', 'link', 'menuitem', 'radio', 'switch', 'tab'];
  const CONTROL_SELECTOR = ['a[href]', 'button', 'input', 'select', 'textarea']
    .concat(CONTROL_ROLES.map(role => `[role="${role}"]`))
    .join(',');
  const ICON_GLYPH_PATTERN = /\p{Private_Use}/gu;

  function auditControl(control) {
    // The offset size ignores transforms, such as the scale of a pressed button.
    const { offsetWidth: width, offsetHeight: height } = control;
    if (width === 0 || height === 0 || control.closest('[aria-hidden="true"]')) {
      return;
    }
    const label = control.ariaLabel ?? control.labels?.[0]?.innerText ?? control.innerText;
    const name = label.replace(ICON_GLYPH_PATTERN, '').trim();
    if (name === '') {
      console.error(`Control has no accessible name: ${control.outerHTML.slice(0, 200)}`);
    }
    if (Math.min(width, height) < MIN_TARGET_SIZE) {
      console.error(`Control "${name}" is ${width} x ${height}, under ${MIN_TARGET_SIZE} points`);
    }
  }

  const frameRequestIds = new WeakMap();
  function scheduleAudit(control, remainingFrameCount) {
    cancelAnimationFrame(frameRequestIds.get(control));
    if (remainingFrameCount === 0) {
      auditControl(control);
      return;
    }
    const requestId = requestAnimationFrame(() => scheduleAudit(control, remainingFrameCount - 1));
    frameRequestIds.set(control, requestId);
  }

  const observedControls = new WeakSet();
  const resizeObserver = new ResizeObserver(entries =>
    entries.forEach(({ target }) => scheduleAudit(target, STABLE_FRAME_COUNT)),
  );
  const mutationObserver = new MutationObserver(() => {
    for (const control of document.querySelectorAll(CONTROL_SELECTOR)) {
      if (!observedControls.has(control)) {
        observedControls.add(control);
        resizeObserver.observe(control);
      }
    }
  });
  mutationObserver.observe(document, { childList: true, subtree: true });
}
