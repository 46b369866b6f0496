import { AssessmentCard } from '../features/Assessment/AssessmentCard';
import { AssessmentTile } from '../features/Assessment/AssessmentTile';
import { NextGoalStep } from '../features/Goals/NextGoalStep';
import { SavedSteps } from '../features/Guide/SavedSteps';
import { HabitsToday } from '../features/Habits/HabitsToday';
import { HomeScreen } from '../features/Home/HomeScreen';
import { LetterTile } from '../features/Insights/LetterTile';
import { PathCard } from '../features/Path/PathCard';

/** Home shows parts of several features, which cannot import each other. */
export function HomeTab() {
  return (
    <HomeScreen
      assessmentCard={<AssessmentCard />}
      tiles={
        <>
          <LetterTile />
          <AssessmentTile />
        </>
      }
    >
      <PathCard />
      <HabitsToday />
      <SavedSteps />
      <NextGoalStep />
    </HomeScreen>
  );
}
