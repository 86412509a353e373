import { shortList, singlesOf } from '@/components/setup/wording';
import { Notice } from '@/components/ui';
import { AREA_LABELS, PATTERN_LABELS } from '@/domain/catalogue/labels';
import { unique } from '@/domain/common/lists';
import { listOf } from '@/domain/common/words';
import { AREA_BLOCKS } from '@/domain/safety/areas';
import type { Profile } from '@/domain/training/types';
import { answersFrom } from '@/store/setup-answers';

/** What the plan leaves out for the user's sake. Nothing when there are no injuries. */
export function BuiltAround({ profile }: { profile: Profile }) {
  const answers = answersFrom(profile);
  const { areas } = answers;
  const leftOut = unique([
    ...singlesOf(answers),
    ...areas.flatMap((area) => AREA_BLOCKS[area].patterns.map((item) => PATTERN_LABELS[item])),
  ]);
  if (leftOut.length === 0) return null;
  return (
    <Notice
      tint="done"
      icon="shield-checkmark"
      title={`Built around your ${listOf(areas.map((area) => AREA_LABELS[area])) || 'choices'}`}
      text={`${shortList(leftOut, 6)}: left out of all four weeks.`}
    />
  );
}
