import { repeatReason } from '@/domain/schedule/reflow';
import type { ChangeLog, Training } from '@/domain/training/types';

const MOST_SHOWN = 2;

/** The first of the reasons that were filed last, apart from the one shown above the day's card. */
export function latestReasons(training: Training): ChangeLog[] {
  const filedAt = training.changes.at(-1)?.createdAt;
  const repeat = repeatReason(training);
  return training.changes
    .filter((change) => change.createdAt === filedAt && change !== repeat)
    .slice(0, MOST_SHOWN);
}
