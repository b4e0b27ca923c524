import { useFormikContext } from 'formik';
import { useState, type ReactNode } from 'react';
import { COMPACT_MAX_FONT_SCALE } from '../../constants/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet } from './Sheet';

interface FormSheetProps {
  title: string;
  submitLabel: string;
  onClose: () => void;
  children: ReactNode;
}

/** A Sheet for the enclosing Formik form, which asks before it discards changes. */
export function FormSheet({ title, submitLabel, onClose, children }: FormSheetProps) {
  const { dirty, isSubmitting, isValid, submitCount, submitForm } = useFormikContext();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  if (isConfirmingDiscard) {
    const continueEditing = () => setIsConfirmingDiscard(false);
    const footer = (
      <>
        <Button label="Keep editing" onPress={continueEditing} />
        <Button label="Discard" variant="destructive" onPress={onClose} />
      </>
    );
    return (
      <Sheet title="Discard your changes?" onClose={continueEditing} footer={footer}>
        <AppText color="textSecondary">What you typed has not been saved.</AppText>
      </Sheet>
    );
  }

  // The invalid field may be scrolled out of view, so the footer points to it.
  const footer = (
    <>
      {submitCount > 0 && !isValid && (
        <AppText
          variant="caption"
          color="destructive"
          align="center"
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          Not saved. Check the marked fields.
        </AppText>
      )}
      <Button label={submitLabel} isBusy={isSubmitting} onPress={submitForm} />
    </>
  );
  return (
    <Sheet
      title={title}
      onClose={dirty ? () => setIsConfirmingDiscard(true) : onClose}
      footer={footer}
    >
      {children}
    </Sheet>
  );
}
