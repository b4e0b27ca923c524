import { Formik } from 'formik';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { getRouteNameError, normalizeRouteName } from '../../lib/planner/routeName';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { FormikTextField } from '../common/FormikTextField';
import { Sheet } from '../common/Sheet';

interface RouteNameSheetProps {
  title: string;
  submitLabel: string;
  initialName: string;
  /** The sheet closes when this resolves, and shows a failure when it rejects. */
  onSubmit: (name: string) => Promise<void>;
  onClose: () => void;
}

function validateForm({ name }: { name: string }) {
  const error = getRouteNameError(name);
  return error ? { name: error } : {};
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
    <Formik initialValues={{ name: initialName }} validate={validateForm} onSubmit={submission.run}>
      {({ submitForm, isSubmitting }) => (
        <Sheet
          title={title}
          onClose={onClose}
          footer={<Button label={submitLabel} isBusy={isSubmitting} onPress={submitForm} />}
        >
          <FormikTextField
            name="name"
            label="Route name"
            autoFocus
            selectTextOnFocus
            returnKeyType="done"
            onSubmitEditing={isSubmitting ? undefined : submitForm}
          />
          {submission.hasFailed && (
            <Banner
              tone="error"
              message="The route couldn't be saved. Check that your phone has free space, and try again."
            />
          )}
        </Sheet>
      )}
    </Formik>
  );
}
