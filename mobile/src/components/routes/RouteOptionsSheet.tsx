import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useAdapters } from '../../hooks/useAdapters';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useRuntime } from '../../hooks/useRuntime';
import { createRouteGpxFile } from '../../lib/gpx/writeGpx';
import type { RouteSummary } from '../../types/models';
import type { RidePlan } from '../../types/runtime';
import { Banner } from '../common/Banner';
import { Row } from '../common/Row';
import { RowGroup } from '../common/RowGroup';
import { Sheet } from '../common/Sheet';
import { DeleteRouteSheet } from './DeleteRouteSheet';
import { RouteNameSheet } from './RouteNameSheet';

interface RouteOptionsSheetProps {
  summary: RouteSummary;
  /** Adds "Start ride" to the options. */
  onStartRide?: (plan: RidePlan) => void;
  onDeleted?: () => void;
  onClose: () => void;
}

export function RouteOptionsSheet({
  summary,
  onStartRide,
  onDeleted,
  onClose,
}: RouteOptionsSheetProps) {
  const { routes } = useRuntime();
  const { sharing } = useAdapters();
  const [step, setStep] = useState<'options' | 'rename' | 'delete'>('options');

  const start = useAsyncAction(async () => {
    const route = await routes.loadRoute(summary.id);
    onClose();
    onStartRide?.({ type: 'route', route, routeId: summary.id, routeName: summary.name });
  });
  const gpxExport = useAsyncAction(async () => {
    await sharing.shareFile(createRouteGpxFile(summary.name, await routes.loadRoute(summary.id)));
    onClose();
  });

  if (step === 'rename') {
    return (
      <RouteNameSheet
        title="Rename route"
        submitLabel="Save name"
        initialName={summary.name}
        onSubmit={(name) => routes.renameRoute(summary.id, name)}
        onClose={onClose}
      />
    );
  }
  if (step === 'delete') {
    return <DeleteRouteSheet summary={summary} onDeleted={onDeleted} onClose={onClose} />;
  }
  return (
    <Sheet title={summary.name} onClose={onClose}>
      {start.hasFailed && (
        <Banner tone="error" message="The route couldn't be read. Please try again." />
      )}
      {gpxExport.hasFailed && (
        <Banner tone="error" message="The route couldn't be exported. Please try again." />
      )}
      <RowGroup>
        {onStartRide && <Row icon={Play} title="Start ride" onPress={start.run} />}
        <Row icon={Pencil} title="Rename" onPress={() => setStep('rename')} />
        <Row icon={Share} title="Export as GPX" onPress={gpxExport.run} />
        <Row icon={Trash} title="Delete" isDestructive onPress={() => setStep('delete')} />
      </RowGroup>
    </Sheet>
  );
}
