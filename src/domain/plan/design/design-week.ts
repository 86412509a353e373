import type { Catalogue } from '@/domain/catalogue/types';
import { unique } from '@/domain/common/lists';
import { TRAINING_DAYS } from '@/domain/training/profile';
import { exerciseIdsOf } from '@/domain/training/sessions';
import type { PlanDay } from '@/domain/training/types';

import { briefFor, type Brief } from './brief';
import type { Draft } from './draft';
import { bySessionOrder, dealPushSets, slotsOf } from './four-weeks';
import { carriesOn, pushSetsIn, restore } from './keep';
import { nameDays } from './names';
import { newDraft } from './new-draft';
import { isLight, notesFor, reasonsFor, refusalNote } from './notes';
import { admitReopened } from './reopen';
import { refine, sketch } from './search';
import { rate, shortlist, type Rated } from './shortlist';
import { assignThemes } from './split';
import { setTargets, yieldOf } from './targets';
import type { Design, DesignRequest } from './types';

const FEWEST_ALLOWED = 3;
/** A running block has room to grow when a fresh design has this many times its sets. */
const ROOMIER = 1.12;

function freshDraft(brief: Brief, candidates: readonly Rated[]): Draft {
  const draft = newDraft(brief, candidates);
  setTargets(draft, yieldOf(draft));
  assignThemes(draft);
  sketch(draft);
  setTargets(draft, yieldOf(draft));
  refine(draft);
  dealPushSets(draft);
  return draft;
}

/** The running block, mended. A fresh design is the measure of what it lacks. */
function mendedDraft(fresh: Draft, candidates: readonly Rated[], keep: readonly PlanDay[]): Draft {
  const { brief } = fresh;
  const draft = newDraft(brief, candidates);
  setTargets(draft, yieldOf(fresh));
  restore(draft, keep);
  admitReopened(draft, fresh, brief.request.reopened ?? []);
  if (pushSetsIn(fresh) > ROOMIER * pushSetsIn(draft))
    for (const day of draft.days) day.isOpen = true;
  if (draft.days.some((day) => day.isOpen)) {
    sketch(draft);
    refine(draft);
    dealPushSets(draft);
  }
  return draft;
}

/** A day that holds the same exercises as before keeps its order and its name. */
function planDaysOf(draft: Draft, keep: readonly PlanDay[]): PlanDay[] {
  const days = draft.days
    .filter((day) => day.placements.length > 0)
    .map((day) => {
      const before = keep.find((planDay) => carriesOn(day, planDay));
      const session = before
        ? before.slots.flatMap((slot) => day.placements.filter(({ kept }) => kept === slot))
        : [...day.placements].sort(bySessionOrder);
      return { weekday: day.weekday, session, isLight: isLight(day, draft), name: before?.name };
    });
  const names = nameDays(days);
  return days.map(({ weekday, session }, index) => ({
    weekday,
    name: names[index] ?? '',
    slots: slotsOf(session),
  }));
}

/** The weekly design of a block. The same request always gives the same design. */
export function designWeek(request: DesignRequest, catalogue: Catalogue): Design {
  const brief = briefFor(request, catalogue);
  const refusal = () => ({ days: [], notes: [refusalNote(brief)], reasons: [] });
  if (brief.allowed.length < FEWEST_ALLOWED) return refusal();

  const { keep = [] } = request;
  const rated = rate(brief);
  const listed = shortlist(rated, brief);
  const keptIds = exerciseIdsOf(keep);
  const kept = rated.filter(({ exercise }) => keptIds.includes(exercise.id));
  const fresh = freshDraft(brief, listed);
  const mended = keep.length > 0 && mendedDraft(fresh, unique([...listed, ...kept]), keep);
  const isAWeek = (draft: Draft) =>
    draft.days.filter((day) => day.placements.length > 0).length >= TRAINING_DAYS.min;
  const draft = mended && isAWeek(mended) ? mended : fresh;
  if (!isAWeek(draft)) return refusal();
  return { days: planDaysOf(draft, keep), notes: notesFor(draft), reasons: reasonsFor(draft) };
}
