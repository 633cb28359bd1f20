import { NavigationContainer } from '@react-navigation/native';
import { render, screen } from '@testing-library/react-native';
import { makeMutable, ReducedMotionConfig, ReduceMotion } from 'react-native-reanimated';

import { advanceTime } from '../../test/support/app/clock';
import { ANIMATION_DURATION_MS } from '../theme/metrics';
import { CollapsingHeaderContext } from './CollapsingHeaderProvider';
import { ScreenScrollView } from './ScreenScrollView';

const COLLAPSIBLE_HEIGHT = 90;

/** Mounts an unscrolled view under a collapsed header, as a tab switch does. Returns the header's offset. */
function mountUnderCollapsedHeader(reduceMotionMode) {
  jest.useFakeTimers();
  // ReducedMotionConfig warns that it overrides the system setting.
  jest.spyOn(console, 'warn').mockImplementation();
  const collapseOffset = makeMutable(COLLAPSIBLE_HEIGHT);
  render(
    <NavigationContainer>
      <ReducedMotionConfig mode={reduceMotionMode} />
      <CollapsingHeaderContext value={{ collapseOffset, collapsibleHeight: COLLAPSIBLE_HEIGHT }}>
        <ScreenScrollView testID="list" contentContainerStyle={{ paddingTop: 12 }} />
      </CollapsingHeaderContext>
    </NavigationContainer>,
  );
  return collapseOffset;
}

test('starts the content below the expanded header', () => {
  mountUnderCollapsedHeader(ReduceMotion.Never);

  expect(screen.getByTestId('list').props.contentContainerStyle).toContainEqual({ paddingTop: 102 });
});

test('expands the header gradually', async () => {
  const collapseOffset = mountUnderCollapsedHeader(ReduceMotion.Never);

  await advanceTime(ANIMATION_DURATION_MS / 2);

  expect(collapseOffset.get()).toBeGreaterThan(0);
  expect(collapseOffset.get()).toBeLessThan(90);
});

test('expands the header without a transition when motion is reduced', () => {
  const collapseOffset = mountUnderCollapsedHeader(ReduceMotion.Always);

  expect(collapseOffset.get()).toBe(0);
});
