import type { Catalogue } from '@/domain/catalogue/types';

import { briefFor, type Brief } from './brief';
import type { Draft } from './draft';
import { bySessionOrder, dealPushSets, slotsOf } from './four-weeks';
import { newDraft } from './new-draft';
import { refine, sketch } from './search';
import { shortlist } from './shortlist';
import { assignThemes } from './split';
import { setTargets, yieldOf } from './targets';
import type { Design, DesignRequest } from './types';

const FEWEST_ALLOWED = 3;

function freshDraft(brief: Brief): Draft {
  const draft = newDraft(brief, shortlist(brief));
  setTargets(draft, yieldOf(draft));
  assignThemes(draft);
  sketch(draft, draft.days);
  setTargets(draft, yieldOf(draft));
  refine(draft);
  dealPushSets(draft);
  return draft;
}

/** The weekly design of a block. The same request always gives the same design. */
export function designWeek(request: DesignRequest, catalogue: Catalogue): Design {
  const brief = briefFor(request, catalogue);
  if (brief.allowed.length < FEWEST_ALLOWED)
    return { days: [], notes: ['Too few exercises are left to build a safe plan.'], reasons: [] };
  const draft = freshDraft(brief);
  const days = draft.days
    .filter((day) => day.placements.length > 0)
    .map((day, index) => ({
      weekday: day.weekday,
      name: `Session ${index + 1}`,
      slots: slotsOf([...day.placements].sort(bySessionOrder)),
    }));
  return { days, notes: [], reasons: [] };
}
