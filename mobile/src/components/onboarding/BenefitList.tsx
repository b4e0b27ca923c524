import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { touchTargets } from '../../constants/theme';
import { IconDisc } from '../common/IconDisc';
import { Row } from '../common/Row';

export interface Benefit {
  icon: LucideIcon;
  title: string;
  subtitle: string;
}

export function BenefitList({ benefits }: { benefits: Benefit[] }) {
  return (
    <View>
      {benefits.map(({ icon, title, subtitle }) => (
        <Row
          key={title}
          title={title}
          subtitle={subtitle}
          leading={<IconDisc icon={icon} diameter={touchTargets.minimum} />}
        />
      ))}
    </View>
  );
}
