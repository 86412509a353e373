import { lazy } from '@/domain/language/lazy';
import { phrasebook } from '@/domain/language/phrasebook';

const LOAD = 'weight|load|kg|lb|kilos|pounds|numbers';
const MOVED =
  'up|down|increase|increased|increasing|rise|rising|rose|raise|raised|drop|dropped|lower|lowered|' +
  'decrease|decreased|reduced|change|changed|move|moved|same|stay|stayed|staying';

/** What a message can ask about. Where it asks several things, the first listed is answered. */
const PHRASES = {
  condition: `pregnant|pregnancy|postpartum|diabetes|diabetic|asthma|epilepsy|hypertension|medication|osteoporosis,
    heart condition|disease|problem|murmur, blood pressure`,
  subscription: 'subscription|subscribe|refund|billing|trial|unsubscribe|payment, cancel my',
  settings: `change|edit|update|add|switch|remove .. equipment|schedule|days|units|pounds|lb|kg|minutes,
    export|backup, delete .. data, bought|got .. dumbbells|barbell|bands|kettlebell, train|training on different|other days`,
  newGoal:
    'change|switch|different|new my|a|the? goal|block|plan|programme|program, next block, after .. block|deload, block ends|finishes',
  swap: `swap|swapping|alternative|substitute|substitution|sub|replace|replacement|switch, instead,
    something|anything else|different|easier|harder, easier|harder version|variation|variant|option,
    dont|doesnt have a|an|any, hate|dislike|regression, dont like, is taken|busy|broken, too hard|difficult, cant do`,
  deload: `deload|deloading, de load, week 4|four, fourth|final|light|lighter|easy|easier|recovery week, the last week, 4 th week,
    week .. light|lighter|easy|easier, fewer|less sets`,
  pushWeek: 'push|hard|heavy|third week, week 3|three, 3 rd week, extra set, week .. harder',
  ceiling: `ceiling|cap|capped|volume|overtraining, sets per|a|each week|muscle, weekly sets, sets does|do my, more|enough sets, add|another a|an? set, only|just # sets,
    set limit, max|maximum .. sets`,
  firstLoad: `what|which|starting|start|first|right|pick|choose|find the|a|my? ${LOAD}, how heavy,
    how much weight? should|do|to|can i? lift|use|start|squat|bench|press|deadlift, no weight|load shown|listed|given`,
  load: `${LOAD} .. ${MOVED}, increase|add|adding|raise|more|same|less|lower|drop|reduce the|my? ${LOAD},
    go|going|gone|went|move|moved|moving up, go|going|gone down, heavier|lighter|plateau|plateaued|stalled|stuck|progression|overload,
    progress|progressing|increase|increased|dropped, too light|easy|heavy, why .. ${LOAD}, getting stronger,
    the same as|again|every, stay|stayed|staying|still the same`,
  spacing:
    'days in a row|consecutively, consecutive days, back to back, every day, twice a|in day|one, how many .. days, how often',
  shortOfTime:
    'short|tight|low on|of time, no|enough time, only have|got .. minutes|mins, in a hurry|rush',
  missed: `miss|missed|missing|skip|skipped|skipping|holiday|vacation|travelling|traveling|reflow|repeated|repeating,
    fell|fallen|falling|im behind, catch up, week|time|weeks off, havent .. trained|gym|lifted, cant make|train, been away|busy`,
  rest: `rest|resting|break|wait|pause .. between|sets, how long|much .. rest|wait|break, rest time|timer|period|long|longer|shorter,
    rest .. long|short`,
  warmUp: 'warm|warming up',
  sleep: 'sleep|sleeping|slept|insomnia|nap|bedtime',
  foamRolling: 'foam|roller|massage, roll|rolling out',
  mobility:
    'stretch|stretching|mobility|flexibility|flexible|yoga|loosen, cool down, tight hips|hamstrings|calves|quads, hips|hamstrings|calves|quads .. tight',
  breathing:
    'breathing exercise|drill|technique|practice, relax|stress|stressed|calm|unwind|meditation, wind down',
  walk: 'walk|cardio|steps|jog|jogging, go|going walking|running, can|should i run',
  recovery:
    'recover|recovery|recovering|tired|exhausted|fatigue|fatigued|drained, rest|off day, day off, worn out',
  food: `eat|eating|food|diet|protein|calories|creatine|supplement|macros|carbs|meal|nutrition|steroids|alcohol|fasting|caffeine,
    lose weight|fat`,
  review: 'review, check in',
  changes: 'what|why .. change|changed|different, latest|recent changes',
  muscles: `what|which muscles, what|which .. work|target|train|hit|works|working, does .. work|target|hit|train,
    good for, right|wrong muscle, muscles .. worked|used, where .. feel`,
  sets: 'how many sets|reps|times, rep range, sets and reps, how long .. hold, why .. reps|sets',
  length: 'how long .. workout|session|take|today, workout|session .. long|short',
  next: `what|when|which .. next|today|tomorrow|tonight|now, next|todays|tomorrows workout|session|plan,
    when .. train|workout|session, i|we train|training|lift|lifting today|tomorrow, coming up, up next`,
  cues: `how do|to|should|can|does|would, form|technique|cue|tip|teach|explain|properly|correctly|stance|grip|depth|tempo|setup,
    how deep|low|wide|far|high|fast, set up, should|where|do my|the .. go|be|point|touch|stay|bend|flare|lock,
    should|do i .. keep|lock|bend|arch|touch|lean|look, where .. put|place|look, heels lift|lifting|rise|come, cave|caving|collapse|round|rounding|arch|flare|flaring,
    breathe|breathing|brace|bracing, talk|walk me through, bad|safe|ok|okay for`,
  why: 'why|purpose|reason|benefit, point of, how come',
  exercisesFor: `exercise|grow|growing|growth|build|strengthen|bigger|stronger|train|work|worked|working|target|tone,
    small|skinny|narrow|lagging|activate|activation|engage|pump, weak point|spot, switch on`,
  plan: `plan|programme|program|block|routine|split|schedule|goal, what|which week, this week, how am i doing`,
  thanks: 'thanks|thank|thx|cheers|ty',
  hello:
    'hello|hey|hiya|help, hi there|coach, good morning|evening coach, what can you, who|what are you',
} as const;

export type Intent = keyof typeof PHRASES;

export const intentBooks = lazy(() =>
  Object.entries(PHRASES).map(([intent, phrases]) => phrasebook([[phrases, intent as Intent]])),
);

/** Every intent that the words show, most pressing first. */
export const intentsIn = (stems: readonly string[]): Intent[] =>
  intentBooks().flatMap((book) => book.scan(stems)[0]?.meaning ?? []);
