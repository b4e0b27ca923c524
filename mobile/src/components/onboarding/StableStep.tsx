import { useState } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { selectStable, setStable } from '../../store/profileSlice';
import { Button } from '../common/Button';
import { StablePicker } from '../stable/StablePicker';
import { OnboardingStep } from './OnboardingStep';
import { openStepAfter } from './steps';

export function StableStep() {
  const dispatch = useAppDispatch();
  const [draft, setDraft] = useState(useAppSelector(selectStable));

  function saveStable() {
    if (!draft) return;
    dispatch(setStable(draft));
    openStepAfter('first-stable');
  }

  return (
    <OnboardingStep
      step="first-stable"
      title="Where's your stable?"
      description="One tap brings you back here from anywhere."
      skipLabel="Later"
      footer={<Button label="This is my stable" disabled={!draft} onPress={saveStable} />}
    >
      <StablePicker value={draft} onChange={setDraft} />
    </OnboardingStep>
  );
}
