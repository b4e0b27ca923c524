import { personNameSchema } from '@hoofway/core';
import { Formik } from 'formik';
import { Keyboard } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { validatePersonName } from '../../lib/contacts/fieldValidation';
import { selectProfile, setRiderName } from '../../store/profileSlice';
import { Button } from '../common/Button';
import { FormikTextField } from '../common/FormikTextField';
import { OnboardingStep } from './OnboardingStep';
import { openStepAfter } from './steps';

export function NameStep() {
  const { name } = useAppSelector(selectProfile);
  const dispatch = useAppDispatch();

  function submitName(values: { name: string }) {
    Keyboard.dismiss();
    dispatch(setRiderName(personNameSchema.parse(values.name)));
    openStepAfter('name');
  }

  return (
    <Formik initialValues={{ name }} onSubmit={submitName}>
      {({ submitForm }) => (
        <OnboardingStep
          step="name"
          title="What's your name?"
          description="Your contacts see it in every message."
          footer={<Button label="Continue" onPress={submitForm} />}
        >
          <FormikTextField
            name="name"
            label="Your name"
            autoFocus
            autoCapitalize="words"
            autoComplete="given-name"
            enterKeyHint="next"
            validate={validatePersonName}
            onSubmitEditing={submitForm}
          />
        </OnboardingStep>
      )}
    </Formik>
  );
}
