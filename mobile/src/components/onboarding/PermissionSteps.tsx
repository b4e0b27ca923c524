import type { LucideIcon } from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import Bell from 'lucide-react-native/icons/bell';
import Check from 'lucide-react-native/icons/check';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Lock from 'lucide-react-native/icons/lock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pause from 'lucide-react-native/icons/pause';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trees from 'lucide-react-native/icons/trees';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useRuntime } from '../../hooks/useRuntime';
import { selectPermissions } from '../../store/deviceSlice';
import type { PermissionName } from '../../types/adapters';
import { Button } from '../common/Button';
import { BenefitList, type Benefit } from './BenefitList';
import { OnboardingStep } from './OnboardingStep';
import { StepIllustration } from './StepIllustration';
import { openStepAfter, type OnboardingStepName } from './steps';

interface PermissionStepProps {
  step: OnboardingStepName;
  /** Requested in order, until one is refused. */
  permissionNames: PermissionName[];
  icon: LucideIcon;
  title: string;
  description: string;
  benefits: Benefit[];
}

function PermissionStep({ permissionNames, icon, benefits, ...stepProps }: PermissionStepProps) {
  const runtime = useRuntime();
  const request = useAsyncAction(async () => {
    for (const name of permissionNames) {
      await runtime.requestPermission(name);
      if (selectPermissions(runtime.store.getState())?.[name] !== 'granted') break;
    }
    openStepAfter(stepProps.step);
  });
  return (
    <OnboardingStep
      {...stepProps}
      skipLabel="Not now"
      footer={<Button label="Continue" isBusy={request.isPending} onPress={request.run} />}
    >
      <StepIllustration icon={icon} />
      <BenefitList benefits={benefits} />
    </OnboardingStep>
  );
}

export function LocationPermissionStep() {
  return (
    <PermissionStep
      step="location-permission"
      permissionNames={['foregroundLocation', 'backgroundLocation']}
      icon={MapPin}
      title="Your location"
      description="Hoofway needs it to guide you and to send help to the right place. Your phone will ask twice."
      benefits={[
        {
          icon: Smartphone,
          title: 'Choose "always"',
          subtitle: 'Otherwise tracking stops when the screen is off.',
        },
        {
          icon: Crosshair,
          title: 'Keep it precise',
          subtitle: 'So that someone can find you in a forest.',
        },
        {
          icon: Lock,
          title: 'Shared only while you ride',
          subtitle: 'And only with people who have your link.',
        },
      ]}
    />
  );
}

export function NotificationPermissionStep() {
  return (
    <PermissionStep
      step="notification-permission"
      permissionNames={['notifications']}
      icon={Bell}
      title="Notifications"
      description="Before an alarm goes out, Hoofway asks if you are OK, also when your phone is locked."
      benefits={[
        { icon: Check, title: 'Stop a false alarm', subtitle: 'Tap "I\'m OK" on the lock screen.' },
        {
          icon: Pause,
          title: 'Never forget a pause',
          subtitle: 'A reminder comes while the alarm is off. There are no adverts.',
        },
      ]}
    />
  );
}

export function MotionPermissionStep() {
  return (
    <PermissionStep
      step="motion-permission"
      permissionNames={['motion']}
      icon={Activity}
      title="Motion"
      description="The motion sensor tells Hoofway when your phone is lying still."
      benefits={[
        {
          icon: Trees,
          title: 'Surer under trees',
          subtitle: 'GPS can drift there and look like movement.',
        },
        { icon: Lock, title: 'Stays on your phone', subtitle: 'Motion is never stored or sent.' },
      ]}
    />
  );
}
