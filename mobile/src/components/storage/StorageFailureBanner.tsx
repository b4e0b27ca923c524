import { useAppSelector } from '../../hooks/useAppStore';
import { useRuntime } from '../../hooks/useRuntime';
import { selectStorageStatus } from '../../store/deviceSlice';
import { Banner } from '../common/Banner';

const MESSAGES = {
  writeFailed:
    "Hoofway can't save right now. Your phone may be full. Guidance and the alarm still work.",
  readFailed:
    "Some saved data can't be read. Nothing has been overwritten. Guidance and the alarm still work.",
};

export function StorageFailureBanner() {
  const runtime = useRuntime();
  const status = useAppSelector(selectStorageStatus);
  if (status === 'ok') return null;
  return (
    <Banner
      tone="error"
      isCompact
      message={MESSAGES[status]}
      action={{ label: 'Try again', onPress: () => runtime.retryStorage() }}
    />
  );
}
