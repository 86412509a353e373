import {
  admits,
  budgetRoom,
  placementsOf,
  recoveryRoom,
  type Draft,
  type DraftDay,
  type Option,
  type Placement,
} from './draft';
import { gainOf, place, remove } from './gain';
import { attempt } from './search';
import { DISPLACEMENT_MARGIN } from './weights';

const MOST_DISPLACED = 3;

const sharesMuscle = (a: Option, b: Option) =>
  a.hits.some((hit) => b.hits.some((other) => other.tally === hit.tally));

/** The exercises that stand in the way of a placement, or null when it fits. */
function inTheWay(draft: Draft, { day, option, sets }: Placement): Placement[] | null {
  const { brief } = draft;
  const pushSets = sets + 1;
  const all = placementsOf(draft);
  if (!admits(day, option))
    return day.placements.filter((other) => other.option.pattern === option.pattern);
  const full = option.hits.find(
    ({ tally, weight }) => tally.push + pushSets * weight > brief.ceiling,
  );
  if (full)
    return all.filter((other) => other.option.hits.some(({ tally }) => tally === full.tally));
  if (budgetRoom(draft, day, option) < pushSets) return day.placements;
  if (recoveryRoom(day, option) >= pushSets) return null;
  return all.filter(
    (other) => [day, ...day.neighbours].includes(other.day) && sharesMuscle(other.option, option),
  );
}

/** Takes out the exercises that the week misses least, until the newcomer fits. */
function displace(draft: Draft, newcomer: Placement): void {
  const lossOf = (placement: Placement) => {
    remove(draft, placement);
    place(draft, newcomer);
    const loss = gainOf(draft, placement);
    remove(draft, newcomer);
    place(draft, placement);
    return loss;
  };
  // A stand-in for the same movement is the natural one to go, even where both would fit.
  const standIn = newcomer.day.placements.find(
    ({ option }) => option.pattern === newcomer.option.pattern,
  );
  if (standIn && lossOf(standIn) < 0) remove(draft, standIn);
  for (let gone = 0; gone <= MOST_DISPLACED; gone++) {
    const blockers = inTheWay(draft, newcomer);
    if (!blockers) return place(draft, newcomer);
    const [least] = [...blockers]
      .map((placement) => ({ placement, loss: lossOf(placement) }))
      .sort((a, b) => a.loss - b.loss);
    if (!least) return;
    remove(draft, least.placement);
  }
}

function tryOn(draft: Draft, day: DraftDay, option: Option, sets: number): boolean {
  if (day.placements.some((other) => other.option === option)) return false;
  const newcomer: Placement = { option, day, sets, extra: 1 };
  const before = placementsOf(draft);
  const entered = attempt(
    draft,
    () => {
      displace(draft, newcomer);
      return day.placements.includes(newcomer);
    },
    DISPLACEMENT_MARGIN,
  );
  if (entered)
    for (const old of before) if (!old.day.placements.includes(old)) old.day.isOpen = true;
  return entered;
}

/** Lets the newly allowed exercises that a fresh design would use win a place, where clearly better. */
export function admitReopened(draft: Draft, fresh: Draft, reopened: readonly string[]): void {
  const wanted = placementsOf(fresh)
    .filter(({ option }) => reopened.includes(option.exercise.id))
    .sort((a, b) => b.option.priority - a.option.priority);
  for (const {
    option: { exercise },
    sets,
    day: { weekday },
  } of wanted) {
    const option = draft.options.find((candidate) => candidate.exercise === exercise);
    if (!option) continue;
    const appeal = (day: DraftDay) =>
      (day.placements.some((other) => other.option.pattern === option.pattern) ? 2 : 0) +
      (day.weekday === weekday ? 1 : 0) +
      (option.region && !day.theme.includes(option.region) ? -4 : 0);
    [...draft.days]
      .sort((a, b) => appeal(b) - appeal(a))
      .some((day) => tryOn(draft, day, option, sets));
  }
}
