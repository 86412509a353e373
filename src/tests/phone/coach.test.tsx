import { EMERGENCY_ADVICE, PAIN_ADVICE } from '@/domain/safety/advice';
import { launchApp } from '@/tests/support/phone/launch';
import { seedPhone } from '@/tests/support/phone/seed';
import { trainingWith } from '@/tests/support/training';

test('the coach is unlocked, answers aloud, and remembers the chat after a restart', async () => {
  jest.useFakeTimers({ now: new Date('2027-01-04T10:00') });
  await seedPhone({ training: trainingWith() });
  const app = await launchApp('/coach');
  expect(app.screen.getByText(PAIN_ADVICE)).toBeTruthy();
  expect(app.has('Your question')).toBe(false);

  await app.tap('Unlock');
  await app.tap('Start free trial');
  const announce = jest.requireActual('react-native').AccessibilityInfo.announceForAccessibility;
  await app.type('Your question', 'I just fainted');
  await app.tap('Send');
  expect(app.has(`Coach: ${EMERGENCY_ADVICE}`)).toBe(true);
  expect(announce).toHaveBeenCalledWith(EMERGENCY_ADVICE);

  const restarted = await launchApp('/coach');
  await restarted.settle();
  expect(restarted.has('You: I just fainted')).toBe(true);
});
