import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { completeOnboarding, selectStable } from '../../store/profileSlice';
import { Button } from '../common/Button';
import { OfflineAreaOffer } from '../offline/OfflineAreaOffer';
import { OnboardingStep } from './OnboardingStep';
import { StepIllustration } from './StepIllustration';

export function FinishStep() {
  const stable = useAppSelector(selectStable);
  const dispatch = useAppDispatch();
  return (
    <OnboardingStep
      step="finish"
      title="You're ready to ride"
      description={
        stable
          ? 'With the map on your phone, Hoofway finds your way home without signal.'
          : 'You can set your stable and save the map around it in Settings.'
      }
      footer={<Button label="Finish" onPress={() => dispatch(completeOnboarding())} />}
    >
      <StepIllustration icon={CircleCheck} />
      {stable && <OfflineAreaOffer center={stable} />}
    </OnboardingStep>
  );
}
