import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { getErrorMessage, isUnreachableError } from '@/api/errors';

import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => unknown;
  title?: string;
}

export function ErrorState({ error, onRetry, title = "Couldn't load this" }: ErrorStateProps) {
  return (
    <EmptyState
      icon={isUnreachableError(error) ? WifiOff : CircleAlert}
      title={title}
      message={getErrorMessage(error)}
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}
