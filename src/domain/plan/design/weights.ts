// Every preference of the planner, in points. For scale: three sets for a muscle that has had none
// of its work yet are worth about 4, and sets past its target count against a week.

/** An exercise on its own. */
export const MERIT = {
  tier: { 1: 0, 2: -1.2, 3: -3.5 },
  loadedCompound: 0.5,
  /** Past the beginner stage a bar can be loaded furthest. */
  barbell: 0.3,
  /** Two movements in one, such as a thruster, load neither well. */
  combination: -0.8,
  /** Bodyweight or a band, where the same pattern can be done with weights. */
  standIn: -4,
  /** For each level that the person is past an unloaded exercise; more when a harder one is open. */
  easy: -0.4,
  tooEasy: -1.3,
  /** A pattern that the goal does not list. */
  otherPattern: -0.5,
  minorIsolation: -2.5,
  filler: -8,
  outgrown: -12,
  nextStep: 3,
  earlierMainLift: 2.5,
  earlierAccessory: -2,
};

/** An exercise among the others of its week. */
export const WEEK = {
  /** Each exercise has a price, so that fewer are done properly. */
  exercise: -1,
  /** The first knee, hip, push or pull lift, where the goal wants the family; then the second. */
  family: [14, 1],
  /** The first exercise of the goal's first pattern; later patterns get down to half of it. */
  preferredPattern: 3,
  /** The goal's first signature lift; later ones get down to half of it. */
  signature: 5,
  /** The second day of a lift that a strength goal practises. */
  practice: 6,
  /** The second, third and later day of one exercise. */
  repeat: [0, -1, -3.5, -6],
  /** The second day of the goal's first muscle. */
  frequency: 10,
  /** How much more it matters that this muscle is on target. */
  topMuscle: 1.5,
  /** An exercise that keeps its sets in the push week. */
  noPushSet: -7,
};

/** An exercise among the others of its day. */
export const DAY = {
  firstExercise: 40,
  /** Each further exercise that a real session needs. */
  neededExercise: 16,
  /** Each exercise past the sixth. */
  crowded: -1,
  firstCompound: 3,
  /** Loaded compounds, none of which has three sets. */
  noMainLift: -9,
  /** A strength goal opens the day with one of its lifts. */
  opensWithPractice: 5,
  offTheme: -3,
  sameFamily: -0.8,
  samePattern: -1.5,
  nearDuplicate: -9,
  /** A barbell squat or hinge on the day next to another. */
  spineTwice: -35,
  /** Each minute used, up to the day's part of the week's work. */
  minute: 0.35,
};

/** The number of sets in week 2. */
export const SETS = {
  /** A compound lift at two sets, where there is time for more. */
  thinCompound: -1.5,
  /** More again when it is a signature lift. */
  thinSignature: -3,
  /** Four sets of anything but a main lift. */
  longAccessory: -1.5,
};

/** A week that misses one of the aims in `flaws.ts`: a price for missing, and one for how far. */
export const FLAW = { missed: 4, perSet: 1.5, perMinute: 0.6, perSharePoint: 0.8 };

/** What a newly allowed exercise must add before it takes the place of a kept one. */
export const DISPLACEMENT_MARGIN = 3;
