import { ConfirmDialog } from './ConfirmDialog';
import { Screen } from './Screen';
import { ScreenBody } from './ScreenBody';
import { ScreenHeader } from './ScreenHeader';

/** A form with a close button and a sticky `footer`. `discardGuard` comes from useDiscardGuard. */
export function FormScreen({ title, discardGuard, footer, children }) {
  return (
    <Screen>
      <ScreenHeader title={title} isModal />
      <ScreenBody footer={footer}>{children}</ScreenBody>
      {discardGuard.isPrompting && (
        <ConfirmDialog
          icon="pencil-off-outline"
          title="Discard your changes?"
          message="What you entered won't be saved."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          onConfirm={discardGuard.confirmDiscard}
          onClose={discardGuard.cancelDiscard}
        />
      )}
    </Screen>
  );
}
