import type { LucideIcon } from 'lucide-react-native';
import { navigateBack } from '../../utils/navigation';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

/** Replaces a detail screen whose subject has been deleted. */
export function MissingItemScreen({ icon, itemName }: { icon: LucideIcon; itemName: string }) {
  return (
    <Screen>
      <EmptyState
        icon={icon}
        title={`${itemName} deleted`}
        message="It is no longer on this phone."
        action={{ label: 'Back', onPress: navigateBack }}
      />
    </Screen>
  );
}
