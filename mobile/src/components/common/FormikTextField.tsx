import { useField } from 'formik';
import { TextField, type TextFieldProps } from './TextField';

/** A TextField bound to the enclosing Formik form. Its error shows from the first submit on. */
export function FormikTextField({ name, ...fieldProps }: TextFieldProps & { name: string }) {
  const [{ value }, { error, touched }, { setValue }] = useField<string>(name);
  return (
    <TextField
      value={value}
      onChangeText={(text) => void setValue(text)}
      error={touched ? error : undefined}
      {...fieldProps}
    />
  );
}
