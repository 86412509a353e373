import { SetupForm } from '@/components/onboarding/SetupForm';
import { ToStart } from '@/components/onboarding/ToStart';
import { useDraft } from '@/store/draft';

export default function SetupScreen() {
  const hasGoal = useDraft((draft) => draft.choice !== null);
  return hasGoal ? <SetupForm /> : <ToStart />;
}
