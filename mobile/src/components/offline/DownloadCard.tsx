import CloudDownload from 'lucide-react-native/icons/cloud-download';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useRuntime } from '../../hooks/useRuntime';
import type { OfflineErrorCode } from '../../lib/offline/offlineError';
import type { AreaDownload } from '../../lib/offline/offlineMaps';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { ProgressBar } from '../common/ProgressBar';
import { AreaCard } from './AreaCard';
import { formatProgress, formatSize } from './areaText';

const ERROR_MESSAGES: Record<OfflineErrorCode, string> = {
  serverUnreachable:
    "Can't reach Hoofway. The download carries on by itself when you have a connection.",
  outsideCoverage: 'Hoofway no longer has a map of this area.',
  incompatibleFormat: 'This map needs a different version of Hoofway. Check for an app update.',
  storageFailed: "The map couldn't be saved. Free some space on your phone, then try again.",
};

interface DownloadCardProps {
  title: string;
  download: AreaDownload;
  isUpdate: boolean;
}

export function DownloadCard({ title, download, isUpdate }: DownloadCardProps) {
  const { offlineMaps } = useRuntime();
  const cancellation = useAsyncAction(() => offlineMaps.cancelDownload(download.id));
  const { progress, errorCode, sizeBytes } = download;
  const activity = isUpdate ? 'Updating' : 'Downloading';
  const percentage = formatProgress(progress);
  return (
    <AreaCard
      icon={CloudDownload}
      iconColor={errorCode ? 'caution' : 'accent'}
      title={title}
      subtitle={`${errorCode ? 'Paused' : activity} · ${percentage} of about ${formatSize(sizeBytes)}`}
    >
      <ProgressBar label={activity} fraction={progress} color={errorCode ? 'caution' : 'accent'} />
      {errorCode && <Banner tone="caution" message={ERROR_MESSAGES[errorCode]} />}
      {isUpdate && (
        <AppText variant="caption" color="textSecondary">
          The map you have keeps working until the new one is complete.
        </AppText>
      )}
      {cancellation.hasFailed && <Banner tone="error" message="That didn't work. Try again." />}
      <ButtonRow>
        {errorCode && <Button label="Try again" size="small" onPress={offlineMaps.retry} />}
        <Button
          label={isUpdate ? 'Cancel update' : 'Cancel download'}
          variant="secondary"
          size="small"
          isBusy={cancellation.isPending}
          onPress={cancellation.run}
        />
      </ButtonRow>
    </AreaCard>
  );
}
