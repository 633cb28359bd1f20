import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useFormState } from 'react-hook-form';

import { ConfirmDialog } from '../components/ConfirmDialog';
import { Screen } from '../components/Screen';
import { ScreenBody } from '../components/ScreenBody';
import { ScreenHeader } from '../components/ScreenHeader';
import { Text } from '../components/Text';
import { showErrorToast } from '../components/toasts';
import { useApiMutation } from '../connection/useApiMutation';
import { SubmitButton } from './SubmitButton';
import { createFieldErrorHandlers } from './useValidatedForm';

/**
 * Blocks navigation away from a form while `isDirty`, so that FormScreen can ask first.
 * While `isSaving` it refuses instead, because a request in flight can still commit.
 * Call `allowExit` after a successful save.
 */
function useDiscardGuard({ isDirty, isSaving }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  const isExitAllowedRef = useRef(false);

  usePreventRemove(isDirty || isSaving, ({ data }) => {
    if (isExitAllowedRef.current) {
      navigation.dispatch(data.action);
    } else if (isSaving) {
      showErrorToast("You can close this once it's finished saving.");
    } else {
      setBlockedAction(data.action);
    }
  });

  return {
    isPrompting: blockedAction !== null && !isSaving,
    confirmDiscard: () => navigation.dispatch(blockedAction),
    cancelDiscard: () => setBlockedAction(null),
    allowExit: () => {
      isExitAllowedRef.current = true;
    },
  };
}

/**
 * A screen that passes the values of `form` to `sendRequest`, and asks before an edited form is discarded.
 * `onSuccess(response)` navigates away. A rejection in `fieldsByErrorCode` shows beside that field.
 * `errorHandlers` are those of useApiMutation.
 */
export function FormScreen({
  title,
  submitLabel,
  footerBanner,
  footerNote,
  form,
  canSubmit,
  sendRequest,
  fieldsByErrorCode = {},
  errorHandlers,
  successMessage,
  onSuccess,
  children,
}) {
  const { isDirty } = useFormState({ control: form.control });
  const mutation = useApiMutation(sendRequest, {
    errorHandlers: { ...createFieldErrorHandlers(form, fieldsByErrorCode), ...errorHandlers },
    getSuccessMessage: () => successMessage,
    onSuccess(response) {
      discardGuard.allowExit();
      onSuccess(response);
    },
  });
  const discardGuard = useDiscardGuard({ isDirty, isSaving: mutation.isPending });

  const footer = (
    <>
      {footerBanner}
      {footerNote && (
        <Text variant="caption" color="textMuted" align="center">
          {footerNote}
        </Text>
      )}
      <SubmitButton label={submitLabel} form={form} mutation={mutation} canSubmit={canSubmit} />
    </>
  );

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
