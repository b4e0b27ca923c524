import Calendar from 'lucide-react-native/icons/calendar';
import Check from 'lucide-react-native/icons/check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useRuntime } from '../../hooks/useRuntime';
import { isAreaOutdated } from '../../lib/offline/coverage';
import type { OfflineArea } from '../../lib/offline/offlineMaps';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { IconLabel } from '../common/IconLabel';
import { AreaCard } from './AreaCard';
import { formatDataDate, formatSize } from './areaText';

function AreaActions({ area }: { area: OfflineArea }) {
  const { offlineMaps } = useRuntime();
  const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false);
  const update = useAsyncAction(() => offlineMaps.updateArea(area));
  return (
    <>
      {isAreaOutdated(area) && (
        <Banner
          tone="caution"
          message="Update this map so that it can find routes offline again."
        />
      )}
      {update.hasFailed && (
        <Banner tone="error" message="The update couldn't start. Free some space and try again." />
      )}
      <ButtonRow>
        <Button
          label="Update"
          icon={RefreshCw}
          variant="secondary"
          size="small"
          isBusy={update.isPending}
          onPress={update.run}
        />
        <Button
          label="Delete"
          icon={Trash}
          variant="secondary"
          size="small"
          onPress={() => setIsDeleteSheetOpen(true)}
        />
      </ButtonRow>
      {isDeleteSheetOpen && (
        <ConfirmSheet
          title="Delete this map?"
          message={`This frees up to ${formatSize(area.sizeBytes)}. Your routes and rides stay, and you can download the map again.`}
          confirmLabel="Delete map"
          onConfirm={() => offlineMaps.deleteArea(area.id)}
          onClose={() => setIsDeleteSheetOpen(false)}
        />
      )}
    </>
  );
}

interface StoredAreaCardProps {
  title: string;
  area: OfflineArea;
  /** Adds Update and Delete. */
  isEditable?: boolean;
}

export function StoredAreaCard({ title, area, isEditable }: StoredAreaCardProps) {
  return (
    <AreaCard icon={Check} title={title} subtitle={`Works offline · ${formatSize(area.sizeBytes)}`}>
      <IconLabel icon={Calendar}>{formatDataDate([area])}</IconLabel>
      {isEditable && <AreaActions area={area} />}
    </AreaCard>
  );
}
