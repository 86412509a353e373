import { sumOf } from '@/domain/common/lists';

import { REGION_OF_MUSCLE, REGIONS, type Region } from './body-map';
import type { Draft, DraftDay } from './draft';

/** One side of each way to split the body, and how much unevenness the split is forgiven. */
const SPLITS: { side: Region[]; favour: number }[] = [
  { side: ['knee', 'hip'], favour: 0.25 },
  { side: ['push'], favour: 0.05 },
  { side: ['pull'], favour: 0.05 },
  { side: ['knee', 'push'], favour: 0 },
];

/** The place of a day in its run of consecutive days, from 0. */
function placeInRun(day: DraftDay): number {
  const before = day.neighbours.find((other) => (other.weekday + 1) % 7 === day.weekday);
  return before ? placeInRun(before) + 1 : 0;
}

/** Days that touch take turns between two halves of the body. A day on its own may work it all. */
export function assignThemes(draft: Draft): void {
  const workIn = (regions: readonly Region[]) =>
    sumOf(draft.tallies, ({ muscle, target }) => {
      const region = REGION_OF_MUSCLE[muscle];
      return region && regions.includes(region) ? target : 0;
    });
  const total = workIn(REGIONS);
  const evenness = ({ side, favour }: (typeof SPLITS)[number]) =>
    favour - Math.abs(workIn(side) / total - 0.5);
  const { side } = SPLITS.reduce((best, split) =>
    evenness(split) > evenness(best) ? split : best,
  );
  const rest = REGIONS.filter((region) => !side.includes(region));
  const [first, second] = workIn(side) >= workIn(rest) ? [side, rest] : [rest, side];
  for (const day of draft.days)
    if (day.neighbours.length > 0) day.theme = placeInRun(day) % 2 === 0 ? first : second;
}
