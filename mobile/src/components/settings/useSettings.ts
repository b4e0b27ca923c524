import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { selectSettings, updateSettings } from '../../store/settingsSlice';
import type { Settings } from '../../types/models';

export function useSettings() {
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  return {
    settings,
    changeSettings: (changes: Partial<Settings>) => void dispatch(updateSettings(changes)),
  };
}
