import { catalogue } from '@/data/seed';
import { EQUIPMENT, EQUIPMENT_LABELS, type Equipment } from '@/domain/catalogue/equipment';
import { PATTERN_LABELS, STRESS_LABELS } from '@/domain/catalogue/labels';
import type { Area } from '@/domain/catalogue/vocabulary';
import { capitalise, listOf } from '@/domain/common/words';
import { AREA_BLOCKS } from '@/domain/safety/areas';
import type { SetupAnswers } from '@/store/setup-answers';

/** "A, b and 3 more" */
export function shortList(items: readonly string[], most = 3): string {
  const shown =
    items.length > most + 1 ? [...items.slice(0, most), `${items.length - most} more`] : items;
  return capitalise(listOf(shown));
}

export function equipmentList(equipment: readonly Equipment[]): string {
  if (equipment.length === 0) return 'Just a floor and a wall';
  if (equipment.length === EQUIPMENT.length) return `All ${EQUIPMENT.length} items`;
  return shortList(equipment.map((item) => EQUIPMENT_LABELS[item].toLowerCase()));
}

/** Everything that an area rules out, as a sentence or two. */
export function ruledOutBy(area: Area): string {
  const { patterns, stress } = AREA_BLOCKS[area];
  const movements = patterns.map((pattern) => PATTERN_LABELS[pattern]);
  const strains = stress.map((tag) => STRESS_LABELS[tag]);
  return `No ${listOf(movements, 'or')}. Nothing with ${listOf(strains, 'or')}.`;
}

/** The single patterns and exercises that are left out. */
export const singlesOf = ({
  patterns,
  exerciseIds,
}: Pick<SetupAnswers, 'patterns' | 'exerciseIds'>): string[] => [
  ...patterns.map((pattern) => PATTERN_LABELS[pattern]),
  ...exerciseIds.map((id) => catalogue.exercise(id).name),
];
