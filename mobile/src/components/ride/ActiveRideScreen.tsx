import { useEffect } from 'react';
import { useAdapters } from '../../hooks/useAdapters';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectIsResumePromptVisible } from '../../store/rideSelectors';
import { AlarmScreen } from '../alarm/AlarmScreen';
import { CountdownScreen } from '../alarm/CountdownScreen';
import { ResumePromptScreen } from './ResumePromptScreen';
import { RideScreen } from './RideScreen';
import { useRideValue } from './useRideValue';

/** The only route during a ride. Its content follows the ride's phase, so no navigation can fail. */
export function ActiveRideScreen() {
  const { keepAwake } = useAdapters();
  const phase = useRideValue((ride) => ride.phase);
  const isResumePromptVisible = useAppSelector(selectIsResumePromptVisible);
  useEffect(() => keepAwake.activate(), [keepAwake]);

  if (phase === 'alarm') return <AlarmScreen />;
  if (phase === 'countdown') return <CountdownScreen />;
  if (isResumePromptVisible) return <ResumePromptScreen />;
  return <RideScreen />;
}
