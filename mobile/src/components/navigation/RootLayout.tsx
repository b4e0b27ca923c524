import { Manrope_500Medium } from '@expo-google-fonts/manrope/500Medium';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';
import { Manrope_800ExtraBold } from '@expo-google-fonts/manrope/800ExtraBold';
import { useFonts } from 'expo-font';
import { DarkTheme, router, SplashScreen, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useRef } from 'react';
import { colors } from '../../constants/theme';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectAppPhase } from '../../lib/navigation/appPhase';
import { selectActiveRideId } from '../../store/rideSelectors';

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background, card: colors.background },
};

const MAIN_ROUTES = [
  '(tabs)',
  'planner',
  'contacts',
  'stable',
  'offline-maps',
  'privacy',
  'credits',
  'routes/[id]',
  'rides/[id]',
];

void SplashScreen.preventAutoHideAsync();

/** Opens the summary of a ride that has just ended, once the main routes exist again. */
function useRideSummaryNavigation(): void {
  const activeRideId = useAppSelector(selectActiveRideId);
  const previousRideId = useRef(activeRideId);
  useEffect(() => {
    if (previousRideId.current !== null && activeRideId === null) {
      router.push(`/rides/${previousRideId.current}?isSummary=true`);
    }
    previousRideId.current = activeRideId;
  }, [activeRideId]);
}

export function RootLayout() {
  const phase = useAppSelector(selectAppPhase);
  const [areFontsLoaded, fontError] = useFonts({
    Manrope_500Medium,
    Manrope_700Bold,
    Manrope_800ExtraBold,
  });
  const isReady = phase !== 'loading' && (areFontsLoaded || fontError !== null);
  useRideSummaryNavigation();
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <ThemeProvider value={NAVIGATION_THEME}>
      <StatusBar style="light" />
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={phase === 'main'}>
          {MAIN_ROUTES.map((name) => (
            <Stack.Screen key={name} name={name} />
          ))}
        </Stack.Protected>
        <Stack.Protected guard={phase === 'ride'}>
          <Stack.Screen name="ride" options={{ gestureEnabled: false, animation: 'fade' }} />
        </Stack.Protected>
        <Stack.Protected guard={phase === 'onboarding'}>
          <Stack.Screen name="(onboarding)" />
        </Stack.Protected>
        <Stack.Protected guard={phase === 'storageFailure'}>
          <Stack.Screen name="storage-failure" />
        </Stack.Protected>
      </Stack>
    </ThemeProvider>
  );
}
