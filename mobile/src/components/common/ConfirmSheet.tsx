import { useAsyncAction } from '../../hooks/useAsyncAction';
import { AppText } from './AppText';
import { Banner } from './Banner';
import { Button } from './Button';
import { Sheet } from './Sheet';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** The sheet shows a failure if this rejects; closing it on success is up to the caller. */
  onConfirm: () => void | Promise<void>;
  onClose: () => void;
}

/** Asks before a destructive action. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onClose,
}: ConfirmSheetProps) {
  const confirmation = useAsyncAction(onConfirm);
  const footer = (
    <>
      <Button
        label={confirmLabel}
        variant="destructive"
        isBusy={confirmation.isPending}
        onPress={confirmation.run}
      />
      <Button label={cancelLabel} variant="secondary" onPress={onClose} />
    </>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      <AppText color="textSecondary">{message}</AppText>
      {confirmation.hasFailed && (
        <Banner tone="error" message="That didn't work. Please try again." />
      )}
    </Sheet>
  );
}
