import { Notice } from '@/components/ui';
import { EMERGENCY_SIGNS, PAIN_ADVICE } from '@/domain/safety/advice';

/** What the coach would say about pain, for someone who cannot ask it. */
export function SafetyAdvice() {
  return (
    <>
      <Notice title="If something hurts" text={PAIN_ADVICE} tint="caution" icon="medkit-outline" />
      <Notice title="When to get help" text={EMERGENCY_SIGNS} tint="accent" icon="warning" />
    </>
  );
}
