import { Formik } from 'formik';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { normalizeRouteName, validateRouteName } from '../../lib/planner/routeName';
import { Banner } from '../common/Banner';
import { FormikTextField } from '../common/FormikTextField';
import { FormSheet } from '../common/FormSheet';

interface RouteNameSheetProps {
  title: string;
  submitLabel: string;
  initialName: string;
  /** The sheet closes when this resolves, and shows a failure when it rejects. */
  onSubmit: (name: string) => Promise<void>;
  onClose: () => void;
}

export function RouteNameSheet({
  title,
  submitLabel,
  initialName,
  onSubmit,
  onClose,
}: RouteNameSheetProps) {
  const submission = useAsyncAction(async ({ name }: { name: string }) => {
    await onSubmit(normalizeRouteName(name));
    onClose();
  });
  return (
    <Formik initialValues={{ name: initialName }} onSubmit={submission.run}>
      {({ submitForm, isSubmitting }) => (
        <FormSheet title={title} submitLabel={submitLabel} onClose={onClose}>
          <FormikTextField
            name="name"
            label="Route name"
            autoFocus
            selectTextOnFocus
            enterKeyHint="done"
            validate={validateRouteName}
            onSubmitEditing={isSubmitting ? undefined : submitForm}
          />
          {submission.hasFailed && (
            <Banner
              tone="error"
              message="The route couldn't be saved. Check that your phone has free space, and try again."
            />
          )}
        </FormSheet>
      )}
    </Formik>
  );
}
