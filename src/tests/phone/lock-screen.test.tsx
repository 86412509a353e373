import { launchApp } from '@/tests/support/phone/launch';
import {
  deliverDue,
  leftOnLockScreen,
  lockScreen,
  shownCountdowns,
} from '@/tests/support/phone/lock-screen';
import { logAllSets, logSet, startLifting } from '@/tests/support/phone/play';
import { seedPhone } from '@/tests/support/phone/seed';
import { trainingWith } from '@/tests/support/training';

// The whole path: screens, store, rest mirror, timer service and the libraries' own JavaScript.

const HINT = /Notifications are off/;

/** Starts a short workout with 90 s rests, and logs its first set. */
async function startResting() {
  const training = trainingWith({ sessionMinutes: 30 });
  for (const set of training.block.weeks[0].sessions[0].items) set.restSec = 90;
  await seedPhone({ training });
  jest.useFakeTimers({ now: new Date('2027-01-04T10:00') });
  const app = await launchApp();
  await startLifting(app);
  await app.tap('Set done');
  await app.type(/^Weight in kg/, '60');
  const doneAt = Date.now();
  await app.tap('Log set');
  return { app, doneAt };
}

test('acceptance 6: the lock screen counts down a 90 s rest, and unlocking at 100 s shows +10 s', async () => {
  const { app, doneAt } = await startResting();
  await app.sendToBackground();
  expect(shownCountdowns()).toEqual([
    { endsAt: doneAt + 90_000, next: expect.stringMatching(/^Next: .*60 kg/) },
  ]);

  // No timer ticks while the phone is locked.
  jest.setSystemTime(doneAt + 100_000);
  deliverDue();
  expect([...lockScreen.presented.values()]).toMatchObject([
    { content: { title: 'Rest is over' } },
  ]);

  await app.bringToForeground();
  await app.settle();
  expect(app.screen.getByText('+10 s')).toBeOnTheScreen();
  expect(lockScreen.scheduled.size).toBe(0);
});

test('the lock screen follows +15 s, and a restart leaves one countdown with the same end', async () => {
  const { app, doneAt } = await startResting();
  await app.tap('Rest 15 seconds more');
  expect(shownCountdowns()).toMatchObject([{ endsAt: doneAt + 105_000 }]);

  await launchApp();
  expect(shownCountdowns()).toMatchObject([{ endsAt: doneAt + 105_000 }]);
  expect(lockScreen.scheduled.size).toBe(1);
});

test.each([
  ['the rest is skipped', (app) => app.tap('Skip rest')],
  ['the set is undone', (app) => app.tap('Undo')],
  ['the last set is done', logAllSets],
  [
    'the workout is ended',
    async (app) => {
      await app.tap('Leave or finish');
      await app.tap('Finish early');
    },
  ],
  [
    'all data is deleted',
    async (app) => {
      await app.tap('Leave or finish');
      await app.tap('Leave for now');
      await app.tap('Settings');
      await app.tap('Delete all data');
      await app.type('Type DELETE to confirm', 'DELETE');
      expect(shownCountdowns()).toHaveLength(1);
      await app.tap('Delete everything');
    },
  ],
  [
    'the app is killed and starts with no rest stored',
    async () => {
      await seedPhone({ training: trainingWith() });
      await launchApp();
    },
  ],
])('no ghost timer is left when %s', async (_, end) => {
  const { app } = await startResting();
  expect(shownCountdowns()).toHaveLength(1);

  await end(app);
  expect(leftOnLockScreen()).toEqual([]);
});

test('with permission refused, the timer stays in the app and the hint shows once', async () => {
  Object.assign(lockScreen, {
    permission: { status: 'undetermined', canAskAgain: true },
    answer: 'denied',
  });
  let { app } = await startResting();
  expect(app.screen.getByText(HINT)).toBeOnTheScreen();
  expect(app.has(/^Rest, .* left$/)).toBe(true);
  expect(leftOnLockScreen()).toEqual([]);

  app = await launchApp();
  await app.tap('Resume workout');
  await logSet(app);
  expect(app.has('Skip rest')).toBe(true);
  expect(app.screen.queryByText(HINT)).toBeNull();
});
