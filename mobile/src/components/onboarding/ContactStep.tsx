import type { Contact } from '@hoofway/core';
import MapPin from 'lucide-react-native/icons/map-pin';
import Siren from 'lucide-react-native/icons/siren';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectContacts } from '../../store/contactsSlice';
import { Button } from '../common/Button';
import { Row } from '../common/Row';
import { RowGroup } from '../common/RowGroup';
import { ContactAvatar } from '../contacts/ContactAvatar';
import { ContactFormSheet } from '../contacts/ContactFormSheet';
import { BenefitList } from './BenefitList';
import { OnboardingStep } from './OnboardingStep';
import { StepIllustration } from './StepIllustration';
import { openStepAfter } from './steps';

const BENEFITS = [
  { icon: MapPin, title: 'A live link', subtitle: 'They follow your ride on a web page.' },
  {
    icon: Siren,
    title: 'The alarm',
    subtitle: 'With your position, if you stop moving and do not answer.',
  },
];

export function ContactStep() {
  const contact: Contact | undefined = useAppSelector(selectContacts)[0];
  const [isFormOpen, setIsFormOpen] = useState(false);
  const openForm = () => setIsFormOpen(true);
  return (
    <OnboardingStep
      step="first-contact"
      title="Who looks out for you?"
      description="A partner, a parent or someone at the yard. They need no app."
      skipLabel={contact ? undefined : 'Skip for now'}
      footer={
        contact ? (
          <Button label="Continue" onPress={() => openStepAfter('first-contact')} />
        ) : (
          <Button label="Add a contact" onPress={openForm} />
        )
      }
    >
      {contact ? (
        <RowGroup>
          <Row
            title={contact.name}
            subtitle={contact.email}
            leading={<ContactAvatar name={contact.name} />}
            onPress={openForm}
          />
        </RowGroup>
      ) : (
        <StepIllustration icon={Users} />
      )}
      <BenefitList benefits={BENEFITS} />
      {isFormOpen && <ContactFormSheet contact={contact} onClose={() => setIsFormOpen(false)} />}
    </OnboardingStep>
  );
}
