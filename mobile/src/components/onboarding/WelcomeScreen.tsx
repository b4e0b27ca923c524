import { router } from 'expo-router';
import House from 'lucide-react-native/icons/house';
import Route from 'lucide-react-native/icons/route';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { View } from 'react-native';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Screen } from '../common/Screen';
import { BenefitList } from './BenefitList';
import { TrailIllustration } from './TrailIllustration';

const BENEFITS = [
  { icon: Route, title: 'Routes for horses', subtitle: 'Quiet tracks, guided by voice.' },
  { icon: House, title: 'Always a way home', subtitle: 'One tap, even without signal.' },
  { icon: ShieldCheck, title: 'An alarm if you fall', subtitle: 'Your people see where you are.' },
];

export function WelcomeScreen() {
  return (
    <Screen footer={<Button label="Get started" onPress={() => router.push('/name')} />}>
      <TrailIllustration />
      <View>
        <AppText role="heading" variant="display" color="accent">
          Hoofway
        </AppText>
        <AppText variant="subheading">Ride out alone. Come home safe.</AppText>
      </View>
      <BenefitList benefits={BENEFITS} />
    </Screen>
  );
}
