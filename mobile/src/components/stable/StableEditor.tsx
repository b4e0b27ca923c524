import type { LatLon } from '@hoofway/core';
import { useState } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { selectStable, setStable } from '../../store/profileSlice';
import { Button } from '../common/Button';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { StablePicker } from './StablePicker';

interface StableEditorProps {
  onSaved: (stable: LatLon) => void;
  onBack: () => void;
}

export function StableEditor({ onSaved, onBack }: StableEditorProps) {
  const dispatch = useAppDispatch();
  const [draft, setDraft] = useState(useAppSelector(selectStable));

  function saveStable() {
    if (!draft) return;
    dispatch(setStable(draft));
    onSaved(draft);
  }

  return (
    <Screen
      header={<ScreenHeader title="Your stable" onBack={onBack} />}
      footer={<Button label="This is my stable" disabled={!draft} onPress={saveStable} />}
    >
      <StablePicker value={draft} onChange={setDraft} />
    </Screen>
  );
}
