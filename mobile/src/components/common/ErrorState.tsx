import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title: string;
  /** The cause, and whether the rider's data is safe. */
  message: string;
  onRetry: () => void;
}

export function ErrorState({ title, message, onRetry }: ErrorStateProps) {
  return (
    <EmptyState
      icon={TriangleAlert}
      iconColor="caution"
      title={title}
      message={message}
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}
