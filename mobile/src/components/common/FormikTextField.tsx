import { useField, type FieldValidator } from 'formik';
import { TextField, type TextFieldProps } from './TextField';

interface FormikTextFieldProps extends TextFieldProps {
  name: string;
  validate?: FieldValidator;
}

/** A TextField bound to the enclosing Formik form. Its error shows from the first submit on. */
export function FormikTextField({ name, validate, ...fieldProps }: FormikTextFieldProps) {
  const [{ value }, { error, touched }, { setValue }] = useField<string>({ name, validate });
  return (
    <TextField
      value={value}
      onChangeText={(text) => void setValue(text)}
      error={touched ? error : undefined}
      {...fieldProps}
    />
  );
}
