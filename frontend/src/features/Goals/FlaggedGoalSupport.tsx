import { SupportCard } from '../../components/SupportCard';
import { TextLink } from '../../components/TextLink';
import { useAppNavigation } from '../../hooks/useAppNavigation';

/** The answer to a flagged goal. onDismiss is the way back after a false positive. */
export function FlaggedGoalSupport({ onDismiss }: { onDismiss: () => void }) {
  const navigation = useAppNavigation();

  return (
    <>
      <SupportCard
        onOpenSupport={() => {
          navigation.navigate('Support');
        }}
      />
      <TextLink
        role="button"
        variant="caption"
        color="textMuted"
        label="That's not what I meant"
        onPress={onDismiss}
      />
    </>
  );
}
