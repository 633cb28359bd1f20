import { Button } from './Button';
import { Dialog } from './Dialog';

export function ConfirmDialog({
  tone = 'error',
  confirmLabel,
  cancelLabel = 'Not now',
  isLoading,
  onConfirm,
  onClose,
  ...dialogProps
}) {
  return (
    <Dialog tone={tone} onClose={onClose} {...dialogProps}>
      <Button
        label={confirmLabel}
        variant={tone === 'error' ? 'destructive' : 'primary'}
        isLoading={isLoading}
        onPress={onConfirm}
      />
      <Button label={cancelLabel} variant="secondary" isDisabled={isLoading} onPress={onClose} />
    </Dialog>
  );
}
