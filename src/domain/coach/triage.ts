import type { Area } from '@/domain/catalogue/vocabulary';
import { unique } from '@/domain/common/lists';
import { BODY_PARTS, inBodySense, isPart, type Part } from '@/domain/language/body';
import { HURTS, isHurt, type Condition, type Hurt } from '@/domain/language/hurt';
import { lazy } from '@/domain/language/lazy';
import { anyOf, phrasebook, type Found } from '@/domain/language/phrasebook';

import {
  BLADDER_WORDS,
  HARMLESS,
  NERVE_WORDS,
  SEVERE_WORDS,
  SIGNS,
  SORENESS_WORDS,
} from './warning-signs';

export interface Triage {
  /** `vague`: the message is about a joint of the user's, and says nothing that is understood. */
  level: 'emergency' | 'crisis' | 'unwell' | 'pain' | 'soreness' | 'vague' | 'none';
  parts: Part[];
  areas: Area[];
}

export const triageBooks = lazy(() => ({
  harmless: phrasebook([[HARMLESS, true]]),
  // One book for each level, so that a long mild phrase can never hide a short grave one.
  signs: SIGNS.map((entry) => phrasebook([entry])),
  body: phrasebook<Part | Hurt | Condition>([...BODY_PARTS, ...HURTS]),
  loose: phrasebook([[[NERVE_WORDS, BLADDER_WORDS, SORENESS_WORDS, 'burn|burning'].join(), true]]),
}));

const isNerveWord = anyOf(NERVE_WORDS);
const isBladderWord = anyOf(BLADDER_WORDS);
const isSoreness = anyOf(SORENESS_WORDS);
const isTightness = anyOf('tight|tightness');
const isSevere = anyOf(SEVERE_WORDS);
const isBurning = anyOf('burn|burning');
const isFormWord = anyOf('hands|feet|foot|toes|heels|fingers|thumbs');
const owns = anyOf('my|left|right');

/** Where soreness is not to be taken for ordinary: joints, the spine and the chest. */
const DELICATE: (Area | null)[] = ['shoulder', 'lowerBack', 'chest'];
const isDelicate = ({ muscles, area }: Part) => muscles.length === 0 || DELICATE.includes(area);

function blankOut(stems: readonly string[], spans: readonly Found<unknown>[]): string[] {
  return stems.map((word, at) =>
    spans.some(({ start, end }) => at >= start && at < end) ? '_' : word,
  );
}

/** How alarming a message is. `names` are the exercises in it: "dead hang" alarms no one. */
export function triage(allStems: readonly string[], names: readonly Found<unknown>[]): Triage {
  const books = triageBooks();
  const longNames = names.filter(({ start, end }) => end - start > 1);
  const harmless = books.harmless.scan(allStems).filter(
    // "No pain, no gain" denies nothing.
    ({ end }) => !allStems.slice(end, end + 3).includes('gain') || allStems[end - 1] !== 'pain',
  );
  const stems = blankOut(allStems, [...longNames, ...harmless]);

  const found = inBodySense(books.body.scan(stems), stems);
  const mentions = found.filter(isPart);
  const parts = mentions.map(({ meaning }) => meaning);
  const conditions = found.flatMap(({ meaning }) => (meaning.kind === 'condition' ? meaning : []));
  const hurts = found.filter(isHurt);
  const signs = books.signs.flatMap((book) => book.scan(stems)).map(({ meaning }) => meaning.kind);

  function level(): Triage['level'] {
    if (signs.includes('emergency')) return 'emergency';
    if (stems.some(isNerveWord) && stems.some(isBladderWord)) return 'emergency';
    const [sign] = signs;
    if (sign) return sign;
    if (conditions.length > 0 || hurts.some(({ meaning }) => meaning.certain)) return 'pain';
    if (parts.length > 0 && hurts.some(({ start }) => !isSoreness(stems[start]))) return 'pain';

    const sore = stems.filter(isSoreness);
    if (parts.some(isDelicate) && (sore.length > 0 || stems.some(isBurning))) return 'pain';
    // Tight hamstrings ask for a stretch; a tight week asks for nothing.
    if (sore.some((word) => !isTightness(word))) return stems.some(isSevere) ? 'pain' : 'soreness';

    const aboutAJoint = mentions.some(
      ({ meaning, start }) =>
        (isDelicate(meaning) || meaning.area === 'hip') &&
        !isFormWord(stems[start]) &&
        (start === 0 || owns(stems[start - 1])),
    );
    return aboutAJoint ? 'vague' : 'none';
  }

  const areas = [...parts, ...conditions].flatMap(({ area }) => area ?? []);
  return { level: level(), parts, areas: unique(areas) };
}
