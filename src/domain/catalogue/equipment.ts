export const EQUIPMENT_LABELS = {
  dumbbells: 'Dumbbells',
  kettlebell: 'Kettlebell',
  barbell: 'Barbell and plates',
  rack: 'Squat rack',
  flatBench: 'Flat bench',
  inclineBench: 'Incline bench',
  box: 'Box or sturdy step',
  pullUpBar: 'Pull-up bar',
  dipBars: 'Dip bars',
  suspensionTrainer: 'Suspension trainer',
  band: 'Long band',
  bandAnchor: 'Band anchor',
  miniBand: 'Mini band',
  foamRoller: 'Foam roller',
  cable: 'Cable station',
  latPulldown: 'Lat pulldown',
  rowMachine: 'Seated row machine',
  chestPress: 'Chest press machine',
  legPress: 'Leg press',
  legCurl: 'Leg curl machine',
  legExtension: 'Leg extension machine',
} as const;
export type Equipment = keyof typeof EQUIPMENT_LABELS;
export const EQUIPMENT = Object.keys(EQUIPMENT_LABELS) as Equipment[];

export const EQUIPMENT_PRESETS: readonly { label: string; equipment: Equipment[] }[] = [
  { label: 'No equipment', equipment: [] },
  { label: 'Dumbbells only', equipment: ['dumbbells'] },
  { label: 'Home barbell', equipment: ['barbell', 'rack', 'flatBench', 'pullUpBar'] },
  { label: 'Full gym', equipment: EQUIPMENT },
];
