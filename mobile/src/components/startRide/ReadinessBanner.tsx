import type { LucideIcon } from 'lucide-react-native';
import AlarmClockOff from 'lucide-react-native/icons/alarm-clock-off';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import BellOff from 'lucide-react-native/icons/bell-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { Platform } from 'react-native';
import { usePermissionRequest } from '../../hooks/usePermissionRequest';
import type { ReadinessIssue } from '../../lib/readiness/rideReadiness';
import type { PermissionName, SystemSettingsPage } from '../../types/adapters';
import { Banner } from '../common/Banner';

interface IssueDescription {
  icon: LucideIcon;
  message: string;
  permission?: PermissionName;
  settingsPage?: SystemSettingsPage;
}

export const ISSUE_DESCRIPTIONS: Record<ReadinessIssue, IssueDescription> = {
  locationDenied: {
    icon: MapPinOff,
    message: 'Hoofway needs your location to guide you and send help.',
    permission: 'foregroundLocation',
  },
  locationServiceOff: {
    icon: MapPinOff,
    message: Platform.select({
      // iOS has no public link to that switch.
      ios: 'Location is switched off. Turn it on in Settings › Privacy & Security › Location Services.',
      default: 'Location is switched off on this phone. Turn it on to ride.',
    }),
    settingsPage: 'locationServices',
  },
  locationApproximate: {
    icon: MapPinOff,
    message: 'Your approximate location is too rough to find you. Turn on precise location.',
  },
  foregroundLocationOnly: {
    icon: MapPinOff,
    message: 'Tracking stops when the screen is off. Allow location "always".',
    permission: 'backgroundLocation',
  },
  notificationsDenied: {
    icon: BellOff,
    message: 'Notifications are off, so you could miss the countdown before an alarm.',
    permission: 'notifications',
  },
  exactAlarmsDenied: {
    icon: AlarmClockOff,
    message: 'The safety check could come late. Allow "Alarms & reminders".',
    settingsPage: 'exactAlarms',
  },
  lowBattery: {
    icon: BatteryLow,
    message: "Your battery is low. An empty phone can't raise the alarm.",
  },
  lowPowerMode: {
    icon: BatteryLow,
    message: 'Power saving is on. It can stop tracking and delay the alarm.',
  },
  batteryOptimization: {
    icon: BatteryLow,
    message: 'Your phone may stop Hoofway in your pocket. Set its battery use to "Unrestricted".',
  },
};

export function ReadinessBanner({
  issue,
  isCompact,
}: {
  issue: ReadinessIssue;
  isCompact?: boolean;
}) {
  const { icon, message, permission, settingsPage } = ISSUE_DESCRIPTIONS[issue];
  const action = usePermissionRequest(permission, settingsPage);
  return (
    <Banner
      tone="caution"
      icon={icon}
      message={message}
      isCompact={isCompact}
      action={issue === 'lowBattery' ? undefined : action}
    />
  );
}
