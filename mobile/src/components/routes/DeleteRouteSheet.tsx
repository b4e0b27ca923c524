import { useRuntime } from '../../hooks/useRuntime';
import type { RouteSummary } from '../../types/models';
import { ConfirmSheet } from '../common/ConfirmSheet';

interface DeleteRouteSheetProps {
  summary: RouteSummary;
  onDeleted?: () => void;
  onClose: () => void;
}

export function DeleteRouteSheet({ summary, onDeleted, onClose }: DeleteRouteSheetProps) {
  const { routes } = useRuntime();
  async function deleteRoute() {
    await routes.deleteRoute(summary.id);
    onClose();
    onDeleted?.();
  }
  return (
    <ConfirmSheet
      title="Delete this route?"
      message={`“${summary.name}” will be removed from this phone. Your rides on it stay in History.`}
      confirmLabel="Delete route"
      onConfirm={deleteRoute}
      onClose={onClose}
    />
  );
}
