import { answerTo } from '../../../../scripts/engine/answer';

const ask = (request) => answerTo(JSON.stringify(request));
const plan = {
  op: 'plan',
  archetypeId: 'legs',
  startDate: '2027-01-08',
  units: 'kg',
  experience: 'some',
  equipment: ['dumbbells'],
  trainingDays: [1, 5],
  sessionMinutes: 30,
};

test('a plan starts on the given day, and is the same each time', () => {
  const { block, changes, notes, ms } = ask(plan);
  expect(block.weeks[0].sessions.map(({ date }) => date)).toEqual(['2027-01-08', '2027-01-11']);
  expect(ms).toBeGreaterThan(0);
  expect(ask(plan)).toMatchObject({ block, changes, notes });
});

test('with nothing safe there is no block, and a note', () => {
  const injuryAreas = [
    'shoulder',
    'elbow',
    'lowerBack',
    'abdomen',
    'hip',
    'knee',
    'ankle',
    'upperBack',
  ];
  expect(ask({ ...plan, injuryAreas })).toMatchObject({
    block: null,
    notes: [expect.stringContaining('too few exercises')],
  });
});

test('the other requests reach their rules', () => {
  expect(ask({ op: 'content' }).exercises.length).toBeGreaterThan(200);
  expect(ask({ op: 'goal', text: 'strong glutes and shoulders' }).archetypeId).toBe(
    'glutes-shoulders',
  );
  expect(ask({ op: 'plates', target: 100, units: 'kg' })).toEqual({
    perSide: [25, 10, 5],
    loaded: 100,
    remainder: 0,
  });
  expect(ask({ op: 'chat', text: 'my knee hurts' }).kind).toBe('pain');
});

test.each([
  [{ op: 'dance' }, /op/],
  [null, /object/],
  [{ op: 'goal', text: 'abs' }, /at least 10 characters/],
  [{ ...plan, archetypeId: 'wings' }, /Unknown archetype: wings/],
  [{ ...plan, startDate: '2027-02-30' }, /startDate/],
  [{ ...plan, trainingDays: [1, 1] }, /at least 2 training days/],
  [{ ...plan, trainingDays: [0, 1, 2, 3, 4, 5, 6] }, /at most 6 days/],
  [{ ...plan, trainingDays: [1, 7] }, /trainingDays/],
  [{ ...plan, sessionMinutes: 25 }, /sessionMinutes/],
  [{ ...plan, injuryAreas: ['knees'] }, /injuryAreas/],
  [{ ...plan, blockedExerciseIds: ['backsquat'] }, /Unknown exercise: backsquat/],
  [{ op: 'plates', target: 501, units: 'kg' }, /500 kg/],
  [{ op: 'plates', target: 100, units: 'lb', pairs: { 20: 1 } }, /no 20 lb plate/],
  [{ op: 'chat', text: 5 }, /text/],
])('%j is refused with its cause', (request, cause) => {
  expect(ask(request)).toEqual({ error: expect.stringMatching(cause) });
});

test('a line that is not JSON, or far too long, is refused', () => {
  expect(answerTo('{op')).toEqual({ error: 'The request is not valid JSON.' });
  expect(answerTo('x'.repeat(200_000)).error).toMatch(/characters at most/);
});
