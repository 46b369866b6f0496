import { GoalsSection } from '../features/Goals/GoalsSection';
import { HabitsSection } from '../features/Habits/HabitsSection';
import { PathSection } from '../features/Path/PathSection';
import { PracticeScreen } from '../features/Practice/PracticeScreen';

export function PracticeTab() {
  return (
    <PracticeScreen
      sections={{ path: <PathSection />, habits: <HabitsSection />, goals: <GoalsSection /> }}
    />
  );
}
