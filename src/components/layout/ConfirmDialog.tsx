import { Button } from '../ui/Button';
import { Dialog } from './Dialog';

type Props = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  /** Makes cancelling the prominent choice. */
  destructive?: boolean;
  onConfirm: () => void;
  /** Called after either choice. */
  onClose: () => void;
};

export function ConfirmDialog({
  confirmLabel,
  cancelLabel,
  destructive,
  onConfirm,
  ...dialogProps
}: Props) {
  return (
    <Dialog {...dialogProps}>
      <Button
        label={confirmLabel}
        variant={destructive ? 'danger' : 'primary'}
        onPress={() => {
          dialogProps.onClose();
          onConfirm();
        }}
      />
      <Button
        label={cancelLabel}
        variant={destructive ? 'primary' : 'secondary'}
        onPress={dialogProps.onClose}
      />
    </Dialog>
  );
}
