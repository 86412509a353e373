import {
  admits,
  budgetRoom,
  placementsOf,
  recoveryRoom,
  SET_LIMITS,
  tally,
  type Draft,
  type DraftDay,
  type Option,
  type Placement,
} from './draft';
import { flawsOf } from './flaws';
import { dayGain, place, remove, setsGain, weekGain } from './gain';

/** Repairs stop after this many weighed changes. A count, not a clock, keeps designs repeatable. */
const REPAIR_EFFORT = 9000;
/** Checking the week's aims takes about as long as weighing this many changes. */
const FLAW_EFFORT = 4;
/** Smaller gains are rounding noise. */
const WORTHWHILE = 0.01;

interface Choice {
  placement: Placement | null;
  value: number;
}

export const valueOf = (draft: Draft): number => draft.score - flawsOf(draft);

function flawsWith(draft: Draft, placement: Placement): number {
  draft.effort += FLAW_EFFORT;
  tally(draft, placement, 1);
  const flaws = flawsOf(draft);
  tally(draft, placement, -1);
  return flaws;
}

/**
 * Updates `best` if the option does better on this day. With `sketchSets` it tries that number of
 * sets alone and ignores the week's aims, which mean little while the week is half empty.
 */
function weigh(draft: Draft, day: DraftDay, option: Option, best: Choice, sketchSets?: number) {
  draft.effort++;
  const budget = budgetRoom(draft, day, option);
  if (budget < SET_LIMITS.fewest) return;
  const most = Math.min(budget, recoveryRoom(day, option) - 1, option.setWorth.length - 1);
  if (most < SET_LIMITS.fewest || !admits(day, option)) return;

  const base = weekGain(option) + dayGain(draft, day, option);
  const last = sketchSets ? Math.min(sketchSets, most, budget - 1) : most;
  for (let sets = sketchSets ? last : SET_LIMITS.fewest; sets <= last; sets++) {
    if (sets < SET_LIMITS.fewest) return;
    const extra = sets < budget ? 1 : 0;
    const gain = base + setsGain(draft, day, option, sets, extra);
    if (gain <= best.value + WORTHWHILE) continue;
    const placement: Placement = { option, day, sets, extra };
    const value = sketchSets ? gain : gain - flawsWith(draft, placement);
    if (value <= best.value + WORTHWHILE) continue;
    best.placement = placement;
    best.value = value;
  }
}

const doingNothing = (draft: Draft): Choice => ({ placement: null, value: -flawsOf(draft) });

function commit(draft: Draft, { placement }: Choice): boolean {
  if (placement) place(draft, placement);
  return placement !== null;
}

function addBest(draft: Draft, day: DraftDay): boolean {
  const best = doingNothing(draft);
  if (draft.brief.workSeconds - day.seconds < draft.shortestSlot) return false;
  for (const option of draft.options) weigh(draft, day, option, best);
  return commit(draft, best);
}

const openDays = (draft: Draft) => draft.days.filter((day) => day.isOpen);

/** Gives each day one exercise in turn, so that no day takes the best of everything. */
function inTurns(days: readonly DraftDay[], add: (day: DraftDay) => boolean): void {
  for (let open = days; open.length > 0;) open = open.filter(add);
}

/** A first, quick filling at usual numbers of sets. */
export function sketch(draft: Draft): void {
  const { fewest, mainLift } = SET_LIMITS;
  const fullLifts = Math.floor(draft.daySeconds / 700);
  inTurns(openDays(draft), (day) => {
    const best: Choice = { placement: null, value: 0 };
    const compoundSets = day.placements.length < fullLifts ? mainLift : fewest;
    for (const option of draft.options)
      weigh(draft, day, option, best, option.kind === 'compound' ? compoundSets : fewest);
    return commit(draft, best);
  });
}

/** Takes an exercise out, and puts in whatever does best: itself, resized or moved, another, or none. */
function rethink(draft: Draft, placement: Placement, options: readonly Option[]): void {
  remove(draft, placement);
  const best = doingNothing(draft);
  weigh(draft, placement.day, placement.option, best);
  for (const day of draft.days)
    if (day !== placement.day && day.isOpen) weigh(draft, day, placement.option, best);
  for (const option of options)
    if (option !== placement.option) weigh(draft, placement.day, option, best);
  commit(draft, best);
}

const movable = (placements: readonly Placement[]) => placements.filter(({ kept }) => !kept);

/** Makes a change, and takes it back if it fails or unless the week gains by more than `margin`. */
export function attempt(draft: Draft, change: () => boolean | void, margin = WORTHWHILE): boolean {
  const before = placementsOf(draft);
  const value = valueOf(draft);
  if (change() !== false && valueOf(draft) > value + margin) return true;
  const after = placementsOf(draft);
  for (const placement of after) if (!before.includes(placement)) remove(draft, placement);
  for (const placement of before) if (!after.includes(placement)) place(draft, placement);
  return false;
}

function resizeAll(draft: Draft, placements: readonly Placement[]): void {
  for (const placement of movable(placements)) rethink(draft, placement, []);
}

/** Cuts a day to its fewest sets to let another exercise in, then gives back what still fits. */
function makeRoom(draft: Draft, day: DraftDay): void {
  for (const placement of movable(day.placements)) {
    remove(draft, placement);
    place(draft, { ...placement, sets: SET_LIMITS.fewest });
  }
  addBest(draft, day);
  resizeAll(
    draft,
    [...day.placements].sort((a, b) => b.option.priority - a.option.priority),
  );
}

/** Takes exercises out, lets the others on their days grow or new ones in, and refills. */
function rebuild(draft: Draft, placements: readonly Placement[]): void {
  for (const placement of placements) remove(draft, placement);
  const days = placements.map(({ day }) => day).reverse();
  inTurns(days, (day) => addBest(draft, day));
  for (const day of days) resizeAll(draft, day.placements);
}

function needsRepair(draft: Draft): boolean {
  const { fewestExercises, wantsMainLift, canFocus } = draft.brief;
  return (
    flawsOf(draft) > 0 ||
    (canFocus && draft.topMuscleDays < 2) ||
    draft.options.some(({ family }) => family?.count === 0 && family.worth.length > 0) ||
    draft.days.some(
      (day) =>
        day.placements.length < fewestExercises ||
        day.placements.some(({ extra }) => extra === 0) ||
        (wantsMainLift && day.loadedCompounds > 0 && day.mainLifts === 0),
    )
  );
}

/** Larger changes, for a week that single ones left short of an aim. */
function repair(draft: Draft, days: readonly DraftDay[]): void {
  for (let step = 0; draft.effort < REPAIR_EFFORT && needsRepair(draft); step++) {
    const day = days[step];
    if (day) {
      attempt(draft, () => makeRoom(draft, day));
      continue;
    }
    const all = movable(placementsOf(draft));
    // Walks through the pairs in an order that spreads over the week.
    const first = all[(step * 7) % all.length];
    const second = all[(step * 7 + 1 + Math.floor(step / 3)) % all.length];
    if (!first || !second || all.length < 2) return;
    if (first !== second) attempt(draft, () => rebuild(draft, [first, second]));
  }
}

/** Improves a sketch on its open days. */
export function refine(draft: Draft): void {
  const days = openDays(draft);
  for (const placement of movable(placementsOf(draft)).reverse())
    rethink(draft, placement, draft.options);
  inTurns(days, (day) => addBest(draft, day));
  resizeAll(draft, placementsOf(draft));
  repair(draft, days);
}
