import { isRepeated } from '@/domain/schedule/reflow';
import { currentWeek, isBegun } from '@/domain/training/sessions';
import type { ChangeLog, Training } from '@/domain/training/types';

const MOST_SHOWN = 2;

/** Why this week is being run again, for as long as it has not begun. */
export function repeatReason({ block, changes }: Training): ChangeLog | undefined {
  const week = currentWeek(block);
  if (!week || !isRepeated(week) || isBegun(week)) return undefined;
  return changes.filter(({ kind }) => kind === 'reflow').at(-1);
}

/** The first of the reasons that were filed last, apart from the one shown above the day's card. */
export function latestReasons(training: Training): ChangeLog[] {
  const filedAt = training.changes.at(-1)?.createdAt;
  const repeat = repeatReason(training);
  return training.changes
    .filter((change) => change.createdAt === filedAt && change !== repeat)
    .slice(0, MOST_SHOWN);
}
