import { entriesOf } from '@/data/local/entries';
import { contextAt } from '@/tests/support/context';
import { fakeStorage } from '@/tests/support/fake-storage';

export const diskWith = (data) => fakeStorage(entriesOf('old', data));

export const dataOf = ({ training, archive, chat }) => ({ training, archive, chat });

export const message = (id, text = `Message ${id}`) => ({
  id: `m${id}`,
  role: 'user',
  text,
  createdAt: '2027-01-11T10:00:00.000Z',
});

// These hold no state and are slow to load, so every launch shares them.
for (const name of [
  'zod/mini',
  '@/data/local/schemas',
  '@/domain/calendar/dates',
  '@/domain/schedule/refresh',
]) {
  const loaded = jest.requireActual(name);
  jest.doMock(name, () => loaded);
}

/** Starts the stores afresh on this disk, as a launch of the app does. */
export async function launch(disk, today = '2027-01-11') {
  const files = { give: jest.fn(), choose: jest.fn(), removeCopies: jest.fn() };
  const restTimer = { clear: jest.fn() };
  jest.resetModules();
  jest.doMock('@react-native-async-storage/async-storage', () => disk.api);
  jest.doMock('@/services/files', () => ({ files }));
  jest.doMock('@/services/rest-timer', () => ({ restTimer }));
  jest.doMock('@/services/context', () => ({ contextNow: () => contextAt(today) }));
  const app = Object.assign(
    { files, restTimer },
    ...['training', 'history', 'chat', 'data', 'transfer'].map((name) =>
      jest.requireActual(`@/store/${name}`),
    ),
    jest.requireActual('@/data/local/save-queue'),
    jest.requireActual('@/data/local/small-record'),
  );
  await app.loadTraining();
  return {
    ...app,
    state: () => app.useTrainingStore.getState(),
    health: () => app.storageHealth.getState(),
    settled: () => app.inOrder(async () => {}),
  };
}

/** What the next launch finds. */
export async function storedData(disk) {
  const app = await launch(disk);
  const { data, unreadable } = await app.gatherData();
  expect(unreadable).toBe(0);
  return data;
}
