import { useRuntime } from '../../hooks/useRuntime';
import { ConfirmSheet } from '../common/ConfirmSheet';

export function DeleteAllDataSheet({ onClose }: { onClose: () => void }) {
  const runtime = useRuntime();
  return (
    <ConfirmSheet
      title="Delete all your data?"
      message="Your rides, routes, contacts, stable, settings and offline maps are removed from this phone. This can't be undone."
      confirmLabel="Delete everything"
      onConfirm={() => runtime.deleteAllData()}
      onClose={onClose}
    />
  );
}
