import BatteryFull from 'lucide-react-native/icons/battery-full';
import Shirt from 'lucide-react-native/icons/shirt';
import Signal from 'lucide-react-native/icons/signal';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { Button } from '../common/Button';
import { BenefitList } from './BenefitList';
import { OnboardingStep } from './OnboardingStep';
import { StepIllustration } from './StepIllustration';
import { openStepAfter } from './steps';

const ADVICE = [
  {
    icon: Volume2,
    title: 'Turn the volume up',
    subtitle: 'So that you hear turns and the countdown.',
  },
  { icon: BatteryFull, title: 'Start with a full battery', subtitle: 'And keep power saving off.' },
  {
    icon: Signal,
    title: 'An alarm needs signal',
    subtitle: 'Without it, your contacts are told that your phone went quiet.',
  },
];

export function CarryAdviceStep() {
  return (
    <OnboardingStep
      step="carry-advice"
      title="Carry your phone on your body"
      description="Not on the saddle: if you fall and your horse walks on, the phone must stay with you."
      footer={<Button label="Got it" onPress={() => openStepAfter('carry-advice')} />}
    >
      <StepIllustration icon={Shirt} />
      <BenefitList benefits={ADVICE} />
    </OnboardingStep>
  );
}
