import { Notice } from '../../components/Notice';
import { SupportCard } from '../../components/SupportCard';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsOnline } from '../../hooks/useDeviceState';
import { PendingReflectionCard, ReflectionCard } from './ReflectionCard';
import type { ReflectionState } from './useReflection';

interface ReflectionSectionProps {
  entryId: string;
  state: ReflectionState;
}

export function ReflectionSection({ entryId, state }: ReflectionSectionProps) {
  const { reflection, isWaiting, isFlagged, wasRequested, errorMessage } = state;
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  useAnnouncement(wasRequested && !isWaiting && !errorMessage ? reflection?.text : null);

  if (isWaiting) return <PendingReflectionCard isOnline={isOnline} />;
  return (
    <>
      {errorMessage && (
        <Notice
          variant="error"
          message={errorMessage}
          onAction={isOnline ? state.requestReflection : undefined}
        />
      )}
      {isFlagged && (
        <SupportCard
          onOpenSupport={() => {
            navigation.navigate('Support');
          }}
        />
      )}
      {reflection && (
        <ReflectionCard
          reflection={reflection}
          onReport={() => {
            navigation.navigate('ContentReport', { entity: 'journalEntry', entityId: entryId });
          }}
        />
      )}
    </>
  );
}
