import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldError';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useConsentRequest } from './useConsentRequest';

export function ConsentActions({ onAnswer }: { onAnswer: (hasConsented: boolean) => void }) {
  const { grantConsent, isPending, errorMessage } = useConsentRequest(() => {
    onAnswer(true);
  });

  return (
    <>
      {errorMessage && <FieldError message={errorMessage} />}
      <Row isWrapping>
        <Button
          label="Not now"
          variant="secondary"
          onPress={() => {
            onAnswer(false);
          }}
        />
        <Button label="I agree" isFlexible isLoading={isPending} onPress={grantConsent} />
      </Row>
      <Text variant="caption" color="textMuted" align="center">
        Agreeing confirms you are 18 or older.
      </Text>
    </>
  );
}
