import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { Skeleton } from '../../components/Skeleton';
import { Stack } from '../../components/Stack';
import { TextLink } from '../../components/TextLink';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useUser } from '../../hooks/useUser';
import { ConsentNotice } from './ConsentNotice';
import { useConsentRequest } from './useConsentRequest';

export function ConsentForm({ onAnswer }: { onAnswer: (hasConsented: boolean) => void }) {
  const navigation = useAppNavigation();
  const user = useUser();
  const { grantConsent, isPending, errorMessage } = useConsentRequest(() => {
    onAnswer(true);
  });

  function decline(): void {
    onAnswer(false);
  }

  function openSupport(): void {
    decline();
    navigation.navigate('Support');
  }

  if (!user) return <Skeleton />;
  return (
    <>
      <ConsentNotice providerName={user.aiProviderName} />
      {errorMessage && <Notice variant="error" message={errorMessage} />}
      <Stack gap="xs">
        <Row isWrapping>
          <Button label="Not now" variant="secondary" onPress={decline} />
          <Button label="I agree" isFlexible isLoading={isPending} onPress={grantConsent} />
        </Row>
        <TextLink
          label="Get support"
          variant="caption"
          color="textSecondary"
          onPress={openSupport}
        />
      </Stack>
    </>
  );
}
