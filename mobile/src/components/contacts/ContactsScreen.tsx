import { MAX_CONTACT_COUNT, type Contact } from '@hoofway/core';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { deleteContact, selectContacts } from '../../store/contactsSlice';
import { navigateBack } from '../../utils/navigation';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { EmptyState } from '../common/EmptyState';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { StorageFailureBanner } from '../storage/StorageFailureBanner';
import { ContactCard } from './ContactCard';
import { ContactFormSheet } from './ContactFormSheet';

type OpenSheet = { type: 'form'; contact?: Contact } | { type: 'delete'; contact: Contact };

export function ContactsScreen() {
  const contacts = useAppSelector(selectContacts);
  const dispatch = useAppDispatch();
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const closeSheet = () => setSheet(null);
  const addAction = { label: 'Add contact', icon: Plus, onPress: () => setSheet({ type: 'form' }) };
  const hasContacts = contacts.length > 0;
  const isFull = contacts.length >= MAX_CONTACT_COUNT;

  return (
    <Screen
      header={<ScreenHeader title="Contacts" onBack={navigateBack} />}
      footer={hasContacts && !isFull && <Button {...addAction} />}
    >
      <StorageFailureBanner />
      {contacts.map((contact) => (
        <ContactCard
          key={contact.id}
          contact={contact}
          onEdit={() => setSheet({ type: 'form', contact })}
          onDelete={() => setSheet({ type: 'delete', contact })}
        />
      ))}
      {hasContacts ? (
        <AppText variant="caption" color="textMuted" align="center">
          {contacts.length} of {MAX_CONTACT_COUNT} contacts.{' '}
          {isFull ? 'Delete one to add another.' : 'They need no app and no account.'}
        </AppText>
      ) : (
        <EmptyState
          icon={Users}
          title="No contacts yet"
          message="Add someone who should follow your ride and get the alarm if you fall."
          action={addAction}
        />
      )}
      {sheet?.type === 'form' && <ContactFormSheet contact={sheet.contact} onClose={closeSheet} />}
      {sheet?.type === 'delete' && (
        <ConfirmSheet
          title={`Delete ${sheet.contact.name}?`}
          message="They will get no more alarms or live links from you."
          confirmLabel="Delete contact"
          onConfirm={() => {
            dispatch(deleteContact(sheet.contact.id));
            closeSheet();
          }}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
