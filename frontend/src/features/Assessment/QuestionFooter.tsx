import ArrowRight from 'lucide-react-native/icons/arrow-right';

import { Button } from '../../components/Button';
import { Row } from '../../components/Row';
import { useIsOnline } from '../../hooks/useDeviceState';
import { ConnectionHint } from './ConnectionHint';
import { useAndroidBack } from './useAndroidBack';
import type { AnswerForm } from './useAnswerForm';

export function QuestionFooter({ form }: { form: AnswerForm }) {
  const isOnline = useIsOnline();
  const { questionIndex, isLastQuestion, isSubmitting } = form;
  const isSubmitDisabled = isLastQuestion && !isOnline;

  function openPreviousQuestion(): void {
    form.openQuestion(questionIndex - 1);
  }

  useAndroidBack(questionIndex > 0 ? openPreviousQuestion : null);

  return (
    <>
      {isSubmitDisabled && <ConnectionHint />}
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
