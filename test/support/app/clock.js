import { act } from '@testing-library/react-native';

// Each round runs one step of a chain such as render, subscribe, snapshot. A cold start on a link is the longest.
const FLUSH_ROUND_COUNT = 10;

/** Runs `action`, and then the promises, effects and zero-delay timers that it causes. The clock stays still. */
export async function runAndFlush(action) {
  await act(async () => {
    action();
  });
  for (let roundIndex = 0; roundIndex < FLUSH_ROUND_COUNT; roundIndex += 1) {
    await act(async () => jest.advanceTimersByTime(0));
  }
}

export function advanceTime(durationMs) {
  return runAndFlush(() => jest.advanceTimersByTime(durationMs));
}
