import { personNameSchema } from '@hoofway/core';
import { Formik } from 'formik';
import { useAdapters } from '../../hooks/useAdapters';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { validatePersonName, validatePhoneNumber } from '../../lib/contacts/fieldValidation';
import { formatPhoneNumber, parsePhoneNumber } from '../../lib/contacts/phoneNumber';
import { selectProfile, setRiderName, setRiderPhone } from '../../store/profileSlice';
import { FormikTextField } from '../common/FormikTextField';
import { FormSheet } from '../common/FormSheet';

export function ProfileSheet({ onClose }: { onClose: () => void }) {
  const { name, phoneE164 } = useAppSelector(selectProfile);
  const dispatch = useAppDispatch();
  const regionCode = useAdapters().locale.getRegionCode();
  const initialValues = { name, phoneNumber: phoneE164 ? formatPhoneNumber(phoneE164) : '' };

  function submitProfile(values: typeof initialValues) {
    dispatch(setRiderName(personNameSchema.parse(values.name)));
    dispatch(setRiderPhone(parsePhoneNumber(values.phoneNumber, regionCode)));
    onClose();
  }

  return (
    <Formik initialValues={initialValues} onSubmit={submitProfile}>
      <FormSheet title="About you" submitLabel="Save" onClose={onClose}>
        <FormikTextField
          name="name"
          label="Your name"
          autoCapitalize="words"
          validate={validatePersonName}
        />
        <FormikTextField
          name="phoneNumber"
          label="Your phone number"
          hint="Optional. Shown only when you may need help, so that people can call you."
          inputMode="tel"
          autoComplete="tel"
          validate={(text: string) =>
            text.trim() ? validatePhoneNumber(text, regionCode) : undefined
          }
        />
      </FormSheet>
    </Formik>
  );
}
