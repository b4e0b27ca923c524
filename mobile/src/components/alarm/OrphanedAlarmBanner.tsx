import Siren from 'lucide-react-native/icons/siren';
import { useState } from 'react';
import { useRuntime } from '../../hooks/useRuntime';
import { Banner } from '../common/Banner';
import { ConfirmSheet } from '../common/ConfirmSheet';

/** For an open alarm whose ride has ended, and which therefore has no alarm screen. */
export function OrphanedAlarmBanner() {
  const { ride } = useRuntime();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Banner
        isCompact
        tone="error"
        icon={Siren}
        message="The alarm from your last ride hasn't been cancelled."
        action={{ label: 'Cancel alarm', onPress: () => setIsSheetOpen(true) }}
      />
      {isSheetOpen && (
        <ConfirmSheet
          title="Are you OK?"
          message="Your contacts may think that you need help. If you cancel the alarm, we tell them that you are OK."
          confirmLabel="I'm OK, cancel alarm"
          cancelLabel="Don't cancel"
          onConfirm={ride.cancelAlarm}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
