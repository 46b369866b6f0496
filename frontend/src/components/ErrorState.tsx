import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';

import { EmptyState } from './EmptyState';
import { IconBadge } from './IconBadge';
import { useAnnouncement } from './useAnnouncement';

interface ErrorStateProps {
  title?: string;
  message: string;
  onRetry: () => void;
}

export function ErrorState({
  title = "That didn't load",
  message,
  onRetry,
}: ErrorStateProps): ReactElement {
  useAnnouncement(`${title}. ${message}`);

  return (
    <EmptyState
      title={title}
      message={message}
      illustration={<IconBadge icon={CloudAlert} size={72} />}
      action={{ label: 'Retry', icon: RotateCw, onPress: onRetry }}
    />
  );
}
