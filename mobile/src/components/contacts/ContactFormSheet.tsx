import { contactSchema, type Contact } from '@hoofway/core';
import { Formik } from 'formik';
import { useAdapters } from '../../hooks/useAdapters';
import { useAppDispatch } from '../../hooks/useAppStore';
import {
  validateEmail,
  validatePersonName,
  validatePhoneNumber,
} from '../../lib/contacts/fieldValidation';
import { formatPhoneNumber, parsePhoneNumber } from '../../lib/contacts/phoneNumber';
import { saveContact } from '../../store/contactsSlice';
import { FormikTextField } from '../common/FormikTextField';
import { FormSheet } from '../common/FormSheet';
import { RowGroup } from '../common/RowGroup';
import { SwitchRow } from '../common/SwitchRow';

interface ContactFormSheetProps {
  /** Absent for a new contact. */
  contact?: Contact;
  onClose: () => void;
}

export function ContactFormSheet({ contact, onClose }: ContactFormSheetProps) {
  const { locale, random } = useAdapters();
  const dispatch = useAppDispatch();
  const regionCode = locale.getRegionCode();
  const initialValues = {
    name: contact?.name ?? '',
    phoneNumber: contact ? formatPhoneNumber(contact.phoneE164) : '',
    email: contact?.email ?? '',
    getsAlarm: contact?.getsAlarm ?? true,
    getsLiveLink: contact?.getsLiveLink ?? true,
  };

  function submitContact({ phoneNumber, ...values }: typeof initialValues) {
    const id = contact?.id ?? random.createUuid();
    const phoneE164 = parsePhoneNumber(phoneNumber, regionCode);
    dispatch(saveContact(contactSchema.parse({ ...values, id, phoneE164 })));
    onClose();
  }

  return (
    <Formik initialValues={initialValues} onSubmit={submitContact}>
      {({ values, setFieldValue }) => (
        <FormSheet
          title={contact ? 'Edit contact' : 'New contact'}
          submitLabel="Save contact"
          onClose={onClose}
        >
          <FormikTextField
            name="name"
            label="Name"
            autoCapitalize="words"
            validate={validatePersonName}
          />
          <FormikTextField
            name="phoneNumber"
            label="Phone number"
            inputMode="tel"
            validate={(text) => validatePhoneNumber(text, regionCode)}
          />
          <FormikTextField
            name="email"
            label="Email"
            hint="Alarms and links arrive by email. Choose an address that alerts their phone."
            inputMode="email"
            autoCapitalize="none"
            autoCorrect={false}
            validate={validateEmail}
          />
          <RowGroup>
            <SwitchRow
              title="Gets the alarm"
              subtitle="When you may need help"
              value={values.getsAlarm}
              onChange={(value) => setFieldValue('getsAlarm', value)}
            />
            <SwitchRow
              title="Gets the live link"
              subtitle="Each time you set off"
              value={values.getsLiveLink}
              onChange={(value) => setFieldValue('getsLiveLink', value)}
            />
          </RowGroup>
        </FormSheet>
      )}
    </Formik>
  );
}
