import type { DeliveryStatus } from '@hoofway/core';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import { colors, iconSizes, type ColorName } from '../../constants/theme';
import type { AlarmRecipient } from '../../store/rideSelectors';
import { formatTimeOfDay } from '../../utils/timeFormat';
import { Row } from '../common/Row';
import { RowGroup } from '../common/RowGroup';
import { ContactAvatar } from '../contacts/ContactAvatar';

interface StatusAppearance {
  Icon: LucideIcon;
  color: ColorName;
  describeStatus: (time: string) => string;
}

const STATUS_APPEARANCES: Record<DeliveryStatus, StatusAppearance> = {
  queued: { Icon: Clock, color: 'caution', describeStatus: () => 'Not reached yet' },
  sent: {
    Icon: Check,
    color: 'textSecondary',
    describeStatus: (time) => `Message sent at ${time}`,
  },
  acknowledged: {
    Icon: CircleCheck,
    color: 'accent',
    describeStatus: (time) => `On the way since ${time}`,
  },
  failed: { Icon: CircleX, color: 'destructive', describeStatus: () => "Couldn't be delivered" },
  unsubscribed: {
    Icon: CircleX,
    color: 'destructive',
    describeStatus: () => 'Has stopped these messages',
  },
};

export function RecipientList({ recipients }: { recipients: AlarmRecipient[] }) {
  return (
    <RowGroup>
      {recipients.map(({ contact, status, updatedAt }) => {
        const { Icon, color, describeStatus } = STATUS_APPEARANCES[status ?? 'queued'];
        return (
          <Row
            key={contact.id}
            title={contact.name}
            subtitle={describeStatus(updatedAt ? formatTimeOfDay(updatedAt) : '')}
            subtitleColor={color}
            leading={<ContactAvatar name={contact.name} />}
            trailing={<Icon size={iconSizes.lg} color={colors[color]} />}
          />
        );
      })}
    </RowGroup>
  );
}
