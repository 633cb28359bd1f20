import { Screen } from './Screen';
import { ScreenBody } from './ScreenBody';
import { ScreenHeader } from './ScreenHeader';

/** An untitled screen with a back button, for content that is loading or gone. */
export function PlaceholderScreen({ children }) {
  return (
    <Screen>
      <ScreenHeader />
      <ScreenBody>{children}</ScreenBody>
    </Screen>
  );
}
