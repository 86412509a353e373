import type { Page } from '@playwright/test';

import { catalogue } from '@/data/seed';
import { stressesArea } from '@/domain/safety/filter';

import { button, interpretGoal, onboard, openSetup, startBlock } from './support/onboard';
import { previewedExercises, previewedWeek } from './support/preview';
import { checkbox, heading, radio } from './support/screens';
import { storedKeys, storedTraining } from './support/seed';
import { expect, expectAccessible, test } from './support/test';

const goalField = (page: Page) => page.getByRole('textbox', { name: 'Your goal' });

test('a goal that is too short or too long is refused, and its text kept', async ({ page }) => {
  await interpretGoal(page, '  legs      ');
  await expect(page.getByRole('alert')).toContainText('at least 10 characters');
  const essay = 'strong legs '.repeat(30);
  await goalField(page).fill(essay);
  await button(page, 'Interpret').click();
  await expect(page.getByRole('alert')).toContainText('300 characters or fewer');
  await expect(goalField(page)).toHaveValue(essay);
  await expectAccessible(page);
});

test('an unclear goal offers three archetypes, and any other can be picked', async ({ page }) => {
  await interpretGoal(page, 'something for tuesdays');
  await expect(heading(page, 'Which of these is closest?')).toBeVisible();
  await expect(button(page, 'Looks right')).toHaveCount(0);
  const names = new RegExp(`^(${catalogue.archetypes.map(({ name }) => name).join('|')}),`);
  await expect(button(page, names)).toHaveCount(3);
  await expectAccessible(page);
  await button(page, names).first().click();
  await expect(page.getByText('Your pick')).toBeVisible();

  const { name } = catalogue.archetype('powerlifting');
  await button(page, 'Choose another focus').click();
  await button(page, new RegExp(`^${name},`)).click();
  await expect(heading(page, name)).toBeVisible();

  await button(page, 'Try again').click();
  await expect(goalField(page)).toBeFocused();
  await expect(goalField(page)).toHaveValue('something for tuesdays');
  await expect(button(page, 'Interpret')).toBeVisible();
});

test('an injury named in the goal is ticked, explained and kept out', async ({ page }) => {
  await interpretGoal(page, 'stronger legs, but I have a bad knee');
  await expect(page.getByText('We will work around your knee')).toBeVisible();
  await expect(page.getByText(/^For example/)).not.toContainText(/squat|lunge/i);
  await button(page, 'Looks right').click();
  await expect(checkbox(page, 'Knee')).toBeChecked();
  await expect(page.getByText(/^No squats, lunges/)).toBeVisible();
  await button(page, 'Build plan').click();
  await expect(page.getByText('Built around your knee')).toBeVisible();
  expect((await previewedExercises(page)).filter((item) => stressesArea(item, 'knee'))).toEqual([]);
});

test('Setup names what is wrong beside the field, and scrolls to it', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openSetup(page);
  for (const day of ['Monday', 'Wednesday']) await checkbox(page, day).click();
  await radio(page, 'Full gym').click();
  await button(page, 'Build plan').click();
  await expect(page.getByText('Pick at least 2 training days.')).toBeInViewport();

  for (const day of ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Saturday', 'Sunday'])
    await checkbox(page, day).click();
  await expect(page.getByRole('alert')).toContainText('at most 6 days');
  await checkbox(page, 'Sunday').click();

  const dumbbell = page.getByRole('textbox', { name: /^Heaviest dumbbell/ });
  await dumbbell.fill('1,2,5');
  await radio(page, 'Full gym').click();
  await button(page, 'Build plan').click();
  await expect(page.getByText(/one decimal point/)).toBeInViewport();
  await dumbbell.fill(' 12,5 ');
  await startBlock(page);
  expect((await storedTraining(page)).profile).toMatchObject({
    heaviestDumbbell: 12.5,
    trainingDays: [1, 2, 3, 4, 5, 6],
  });
});

test('going back loses nothing that was entered', async ({ page }) => {
  const goal = 'strong all over, sore wrist';
  await openSetup(page, goal);
  await checkbox(page, 'Wrist').click();
  await checkbox(page, 'Ankle').click();
  await radio(page, 'Dumbbells only').click();
  await button(page, /^Equipment checklist/).click();
  await checkbox(page, 'Flat bench').click();
  await button(page, 'Avoid a single exercise').click();
  await page.getByRole('textbox', { name: 'Find an exercise' }).fill('Push ups');
  await checkbox(page, 'Push-up').click();
  await button(page, 'Done').click();
  await checkbox(page, 'Saturday').click();
  await radio(page, '30 minutes').click();
  await radio(page, 'New to training').click();
  await radio(page, 'Pounds').click();
  await page.getByRole('textbox', { name: 'Heaviest dumbbell (lb)' }).fill('35');

  for (const step of ['Setup', 'Goal'])
    await test.step(`back from ${step}`, () => button(page, 'Back').click());
  await button(page, 'Continue').click();
  await expect(goalField(page)).toHaveValue(goal);
  await button(page, 'Try again').click();
  await button(page, 'Interpret').click();
  await button(page, 'Looks right').click();
  await button(page, 'Build plan').click();
  await expect(heading(page, 'Your four weeks')).toBeVisible();
  await page.goBack();
  await expect(page.getByRole('textbox', { name: 'Heaviest dumbbell (lb)' })).toHaveValue('35');
  await startBlock(page);

  await page.reload();
  await expect(heading(page, 'Today')).toBeVisible();
  const { profile, block } = await storedTraining(page);
  expect(block.goalText).toBe(goal);
  expect([...profile.equipment].sort()).toEqual(['dumbbells', 'flatBench']);
  expect(profile).toMatchObject({
    trainingDays: [1, 3, 5, 6],
    sessionMinutes: 30,
    experience: 'new',
    units: 'lb',
    heaviestDumbbell: expect.closeTo(15.876, 3),
    injuries: [{ area: 'ankle' }, { area: 'other', blockedExerciseIds: ['push-up'] }],
  });
});

test('a set-up that leaves nothing safe offers recovery and a way back', async ({ page }) => {
  await openSetup(page);
  await radio(page, 'No equipment').click();
  for (const area of await page
    .getByRole('group', { name: 'Injury areas' })
    .getByRole('checkbox')
    .all())
    await area.click();
  await button(page, 'Build plan').click();
  await expect(heading(page, 'No safe plan yet')).toBeVisible();
  await expect(button(page, 'Start')).toHaveCount(0);
  await expectAccessible(page);

  await button(page, / min$/).first().click();
  await expect(page).toHaveURL(/\/recovery\/./);
  await button(page, 'Back').click();
  await button(page, 'Change set-up').click();
  await expect(checkbox(page, 'Knee')).toBeChecked();
  expect(await storedKeys(page)).toEqual([]);
});

test('a plan that cannot be saved says so, and starts on the next try', async ({ page }) => {
  await openSetup(page);
  await button(page, 'Build plan').click();
  const restore = await page.evaluateHandle(() => {
    const { setItem } = Storage.prototype;
    Storage.prototype.setItem = () => {
      throw new Error('Full');
    };
    return () => (Storage.prototype.setItem = setItem);
  });
  await button(page, 'Start').click();
  await expect(page.getByRole('alert')).toContainText('could not be saved');
  await restore.evaluate((run) => void run());
  await button(page, 'Start').click();
  await expect(heading(page, 'Today')).toBeVisible();
});

test('without a plan, every address leads to Welcome', async ({ page }) => {
  for (const path of [
    '/plan',
    '/settings/injuries',
    '/workout',
    '/workout/summary/none',
    '/review',
    '/reasons',
    '/coach',
    '/history',
    '/onboarding/setup',
    '/onboarding/preview',
    '/no/such/page',
  ]) {
    await page.goto(path);
    await expect(button(page, 'Continue'), path).toBeVisible();
  }
  await page.goto('/onboarding/goal');
  await button(page, 'Back').click();
  await expect(button(page, 'Continue')).toBeVisible();
});

test('a free user with a block cannot reach onboarding again', async ({ page }) => {
  await onboard(page);
  for (const path of ['/onboarding', '/onboarding/goal', '/onboarding/preview', '/no/such/page']) {
    await page.goto(path);
    await expect(heading(page, 'Today'), path).toBeVisible();
  }
});

test('every onboarding screen passes axe', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByText(/not medical advice/)).toBeInViewport();
  await expectAccessible(page);
  await openSetup(page, 'strong glutes, bad shoulder');
  await button(page, /^Equipment checklist/).click();
  await expectAccessible(page);
  for (const sheet of ['Avoid a type of movement', 'Avoid a single exercise']) {
    await button(page, sheet).click();
    await expect(page.getByRole('dialog')).toBeVisible();
    await expectAccessible(page);
    await page.keyboard.press('Escape');
  }
  await button(page, 'Back').click();
  await expectAccessible(page);
  await button(page, 'Looks right').click();
  await button(page, 'Build plan').click();
  const [{ exercise }] = await previewedWeek(page, 1);
  await expectAccessible(page);
  await button(page, / sets? of /)
    .first()
    .click();
  await expect(page.getByRole('dialog').getByText(exercise.cues[0])).toBeVisible();
  await expectAccessible(page);
});

test('a double tap on Build plan does not start the block unseen', async ({ page }) => {
  await openSetup(page);
  await button(page, 'Build plan').dblclick({ delay: 40 });
  await button(page, 'Start').hover();
  expect(await storedKeys(page)).toEqual([]);
});

test('a preview left open overnight starts on the new day', async ({ page }) => {
  await page.clock.install({ time: new Date('2027-01-04T23:50') });
  await openSetup(page);
  await button(page, 'Build plan').click();
  await expect(heading(page, 'Your four weeks')).toBeVisible();
  await page.clock.fastForward('20:00');
  await button(page, 'Start').click();
  await expect(heading(page, 'Today')).toBeVisible();
  expect((await storedTraining(page)).block.startDate).toBe('2027-01-05');
});
