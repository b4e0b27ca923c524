import { router } from 'expo-router';
import House from 'lucide-react-native/icons/house';
import Play from 'lucide-react-native/icons/play';
import Route from 'lucide-react-native/icons/route';
import { memo } from 'react';
import { useAppSelector } from '../../hooks/useAppStore';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useStartRide } from '../../hooks/useStartRide';
import { selectStable } from '../../store/profileSlice';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';

/** Memoized, because its parent re-renders with every fix. */
export const HomeActions = memo(function HomeActions() {
  const stable = useAppSelector(selectStable);
  const { startRide, startRideSheet } = useStartRide();
  const isShortWindow = useIsShortWindow();
  const secondarySize = isShortWindow ? 'small' : 'regular';
  return (
    <>
      <Button
        label="Start ride"
        size="large"
        icon={Play}
        onPress={() => startRide({ type: 'free' })}
      />
      <ButtonRow>
        <Button
          label="Home to stable"
          variant="secondary"
          size={secondarySize}
          icon={isShortWindow ? undefined : House}
          onPress={() => (stable ? startRide({ type: 'home' }) : router.push('/stable'))}
        />
        <Button
          label="Plan route"
          variant="secondary"
          size={secondarySize}
          icon={isShortWindow ? undefined : Route}
          onPress={() => router.push('/planner')}
        />
      </ButtonRow>
      {startRideSheet}
    </>
  );
});
