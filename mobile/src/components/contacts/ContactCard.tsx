import Pencil from 'lucide-react-native/icons/pencil';
import Send from 'lucide-react-native/icons/send';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet, View } from 'react-native';
import { ApiError } from '../../api/apiError';
import { spacing } from '../../constants/theme';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useRuntime } from '../../hooks/useRuntime';
import { formatPhoneNumber } from '../../lib/contacts/phoneNumber';
import type { StoredContact } from '../../types/models';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { ContactAvatar } from './ContactAvatar';

/** Above this, long surnames and addresses break inside the word on a narrow phone. */
const UNBROKEN_TEXT_MAX_FONT_SCALE = 1.5;

function describeContactMessages({
  getsAlarm,
  getsLiveLink,
  isUnsubscribed,
}: StoredContact): string {
  if (isUnsubscribed || (!getsAlarm && !getsLiveLink)) return 'Gets no messages';
  if (getsAlarm && getsLiveLink) return 'Gets the alarm and the live link';
  return getsAlarm ? 'Gets the alarm only' : 'Gets the live link only';
}

function describeTestFailure(error: unknown): string {
  if (error instanceof ApiError && error.status === 429)
    return 'Too many tests for now. Try again later.';
  if (error instanceof ApiError && !error.isUnreachable)
    return "The test can't be sent to this address.";
  return "The test wasn't sent: Hoofway can't be reached. Try again when you have signal.";
}

interface ContactCardProps {
  contact: StoredContact;
  onEdit: () => void;
  onDelete: () => void;
}

export function ContactCard({ contact, onEdit, onDelete }: ContactCardProps) {
  const { api } = useRuntime();
  const hasLargeText = useHasLargeText();
  const testMessage = useAsyncAction(() => api.sendTestMessage(contact));
  return (
    <Card style={styles.card}>
      <View style={styles.identity}>
        {!hasLargeText && <ContactAvatar name={contact.name} />}
        <View style={styles.fill}>
          <AppText variant="subheading" maxFontSizeMultiplier={UNBROKEN_TEXT_MAX_FONT_SCALE}>
            {contact.name}
          </AppText>
          <AppText variant="caption" color={contact.isUnsubscribed ? 'caution' : 'accent'}>
            {describeContactMessages(contact)}
          </AppText>
        </View>
      </View>
      <AppText
        variant="caption"
        color="textSecondary"
        maxFontSizeMultiplier={UNBROKEN_TEXT_MAX_FONT_SCALE}
      >
        {formatPhoneNumber(contact.phoneE164)}
        {'\n'}
        {contact.email}
      </AppText>
      {contact.isUnsubscribed && (
        <Banner
          tone="caution"
          message={`${contact.name} has stopped Hoofway's messages to this address and gets no alarm. Enter another address or add someone else.`}
        />
      )}
      {testMessage.hasSucceeded && !contact.isUnsubscribed && (
        <Banner
          icon={Send}
          message={`A test is on its way. Ask ${contact.name} to check that it arrived, also in spam.`}
        />
      )}
      {testMessage.hasFailed && (
        <Banner tone="error" message={describeTestFailure(testMessage.error)} />
      )}
      <View style={styles.actions}>
        <Button
          label="Send a test"
          variant="secondary"
          size="small"
          icon={Send}
          disabled={contact.isUnsubscribed}
          isBusy={testMessage.isPending}
          onPress={testMessage.run}
          style={styles.fill}
        />
        <IconButton label={`Edit ${contact.name}`} icon={Pencil} onPress={onEdit} />
        <IconButton label={`Delete ${contact.name}`} icon={Trash} onPress={onDelete} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
});
