import CircleAlert from 'lucide-react-native/icons/circle-alert';

import { EmptyState } from '@/components';

interface JobFailureProps {
  title: string;
  reason: string | null;
  onRetry: () => void;
}

export function JobFailure({ title, reason, onRetry }: JobFailureProps) {
  return (
    <EmptyState
      icon={CircleAlert}
      title={title}
      message={reason ?? ''}
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}
