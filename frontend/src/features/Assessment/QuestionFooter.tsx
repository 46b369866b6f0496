import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Info from 'lucide-react-native/icons/info';

import { Button } from '../../components/Button';
import { Row } from '../../components/Row';
import { useIsOnline } from '../../hooks/useDeviceState';
import { ConnectionHint, FooterHint } from './FooterHint';
import { useAndroidBack } from './useAndroidBack';
import type { AnswerForm } from './useAnswerForm';
import { usePathReplacementMessage } from './usePathReplacementMessage';

export function QuestionFooter({ form }: { form: AnswerForm }) {
  const isOnline = useIsOnline();
  const replacementMessage = usePathReplacementMessage();
  const { questionIndex, isLastQuestion, isSubmitting } = form;
  const submitHint = form.consentMessage ?? replacementMessage;
  const isSubmitDisabled = isLastQuestion && !isOnline;

  function openPreviousQuestion(): void {
    form.openQuestion(questionIndex - 1);
  }

  useAndroidBack(questionIndex > 0 ? openPreviousQuestion : null);

  return (
    <>
      {isSubmitDisabled && <ConnectionHint />}
      {isLastQuestion && isOnline && submitHint && <FooterHint icon={Info} message={submitHint} />}
      <Row isWrapping>
        {questionIndex > 0 && (
          <Button
            label="Back"
            variant="secondary"
            isDisabled={isSubmitting}
            onPress={openPreviousQuestion}
          />
        )}
        <Button
          label={isLastQuestion ? 'Submit' : 'Next'}
          trailingIcon={isLastQuestion ? undefined : ArrowRight}
          isFlexible
          isDisabled={isSubmitDisabled}
          isLoading={isSubmitting}
          onPress={form.submitAnswer}
        />
      </Row>
    </>
  );
}
