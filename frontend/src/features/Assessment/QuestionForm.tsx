import { useEffect, useRef } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { CharacterCount } from '../../components/CharacterCount';
import { SaveStatus } from '../../components/SaveStatus';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import { TextLink } from '../../components/TextLink';
import { UnsavedTextDialog } from '../../components/UnsavedTextDialog';
import type { AssessmentDraft } from '../../domain/assessmentDraft';
import { LAST_QUESTION_INDEX } from '../../domain/questions';
import { MAX_LENGTHS } from '../../domain/text';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { QuestionFooter } from './QuestionFooter';
import { QuestionCounter, QuestionProgressBar } from './QuestionProgress';
import { QuestionPrompt } from './QuestionPrompt';
import { useAnswerForm } from './useAnswerForm';

export function QuestionForm({ initialDraft }: { initialDraft: AssessmentDraft | null }) {
  const navigation = useAppNavigation();
  const form = useAnswerForm(initialDraft);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const { question, questionIndex, rejectionCount, text } = form;

  // A new prompt is above the field and an error is below it; either can be out of view.
  useEffect(() => {
    if (rejectionCount > 0) scrollRef.current?.scrollToEnd();
    else scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [questionIndex, rejectionCount]);

  return (
    <Screen
      onClose={navigation.goBack}
      headerCenter={
        form.canSkipToEnd && (
          <TextLink
            role="button"
            variant="captionStrong"
            label="Skip to the end"
            onPress={() => {
              form.openQuestion(LAST_QUESTION_INDEX);
            }}
          />
        )
      }
      headerTrailing={<QuestionCounter questionIndex={questionIndex} />}
      header={<QuestionProgressBar questionIndex={questionIndex} />}
      footer={<QuestionFooter form={form} />}
      scrollRef={scrollRef}
    >
      <QuestionPrompt questionIndex={questionIndex} />
      <TextField
        // A new input for each question, so that undo and autocorrect cannot carry text across.
        key={question.id}
        label="Your answer"
        isLabelHidden
        variant="reading"
        placeholder="In your own words"
        value={text}
        error={form.errorMessage}
        readOnly={form.isSubmitting}
        onChangeText={form.updateText}
        onBlur={form.saveNow}
        footer={
          <>
            <SaveStatus
              status={text === '' && form.saveStatus !== 'failed' ? 'idle' : form.saveStatus}
              savedLabel="Saved on this phone"
              onRetry={form.saveNow}
            />
            <CharacterCount text={text} limit={MAX_LENGTHS.answer} />
          </>
        }
      />
      <UnsavedTextDialog {...form.leaveGuard} />
    </Screen>
  );
}
