import type { Area } from '@/domain/catalogue/vocabulary';
import { unique } from '@/domain/common/lists';
import { isPart, type Part } from '@/domain/language/body';
import { isHurt, type Hurt } from '@/domain/language/hurt';
import { anyOf, type Found } from '@/domain/language/phrasebook';
import { isBreak, PAUSE } from '@/domain/language/words';

import type { GoalMeaning } from './lexicon';

type Mention = Found<GoalMeaning>;
type PartMention = Found<Part>;

/** The most words between a hurt and its part: "pain in my left knee". */
const REACH = 4;

const startsNewThought = anyOf('but|so|because|want|need|build|grow|bigger|stronger|focus|train');
const joins = anyOf('and|or');
const pointsAhead = anyOf('my|the|a|an|in|on|of|to|both|left|right|up|out|one');
const denies = anyOf('no|zero');

/** The part that a hurt word speaks of. */
function partOf(hurt: Found<Hurt>, parts: readonly PartMention[], stems: readonly string[]) {
  const reaches = (between: readonly string[]) =>
    between.length <= REACH && !between.some((word) => isBreak(word) || startsNewThought(word));
  const next = parts.find((part) => part.start >= hurt.end);
  const previous = parts.filter((part) => part.end <= hurt.start).at(-1);
  const ahead = next && stems.slice(hurt.end, next.start);
  const behind = previous && stems.slice(previous.end, hurt.start);
  const leadsOn = ahead && reaches(ahead) && ahead.every(pointsAhead);
  if (leadsOn && (hurt.meaning.part === 'follows' || ahead.length > 0)) {
    // "knee pain on the leg press" is about the knee; "big glutes hurt my knee" too.
    if (behind?.length !== 0 || hurt.meaning.part === 'follows' || ahead[0] === 'my') return next;
  }
  // "strong legs and bad at running" says nothing against the legs.
  if (behind && reaches(behind) && !behind.some((word) => joins(word) || word === 'with'))
    return previous;
  return ahead && reaches(ahead) && hurt.meaning.certain && !ahead.some(joins) ? next : undefined;
}

/** The part with those listed beside it, away from the hurt word: "bad knees, hips and ankles". */
function withNeighbours(
  first: PartMention,
  step: 1 | -1,
  parts: readonly PartMention[],
  stems: readonly string[],
): PartMention[] {
  const other = parts[parts.indexOf(first) + step];
  if (!other) return [first];
  const [left, right] = step === 1 ? [first, other] : [other, first];
  const between = stems.slice(left.end, right.start).filter((word) => !pointsAhead(word));
  // In "bigger shoulders and my knee hurts", the shoulders are already spoken for.
  const wished = stems.slice(Math.max(0, other.start - 2), other.start).some(startsNewThought);
  const { muscles, area } = other.meaning;
  const isJoint = muscles.length === 0;
  const oftenHurt =
    isJoint || area === 'lowerBack' || area === 'shoulder' || stems[other.start] === 'hip';
  const listed = between.length === 1 && (joins(between[0]) || (isJoint && between[0] === PAUSE));
  return listed && oftenHurt && !wished
    ? [first, ...withNeighbours(other, step, parts, stems)]
    : [first];
}

/** The areas named as hurt, and the mentions that must therefore score nothing. */
export function findInjuries(
  found: readonly Mention[],
  stems: readonly string[],
): { areas: Area[]; unscored: ReadonlySet<Mention> } {
  const parts = found.filter(isPart).filter((part) => part.meaning.area !== null);
  const unscored = new Set<Mention>();
  const hurting = new Set<Mention>();
  for (const hurt of found.filter(isHurt)) {
    const part = partOf(hurt, parts, stems);
    if (!part) continue;
    const group = withNeighbours(part, part.start > hurt.start ? 1 : -1, parts, stems);
    const start = Math.min(hurt.start, ...group.map((mention) => mention.start));
    for (const mention of group) {
      // "No knee problems" asks for nothing, and is no injury either.
      if (!denies(stems[start - 1])) hurting.add(mention);
      for (const twin of found) if (twin.start === mention.start) unscored.add(twin);
    }
  }
  const areas = found.flatMap((mention) => {
    const { meaning } = mention;
    if (meaning.kind === 'condition') return [meaning.area];
    return meaning.kind === 'part' && meaning.area && hurting.has(mention) ? [meaning.area] : [];
  });
  return { areas: unique(areas), unscored };
}
