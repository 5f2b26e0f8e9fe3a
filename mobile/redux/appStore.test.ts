const QUEUE_KEY = 'chatQueue.v1:0b0e6f0c-6a51-4f0e-9a55-3f6f3a1c2d4e';

/** Launches the store on a phone that holds a chat queue, and gives the keys that are left. */
async function launchWith(readSession: () => string | null) {
  jest.resetModules();
  jest.doMock('expo-secure-store', () => ({ getItem: readSession }));
  const storage = require('@react-native-async-storage/async-storage');
  await storage.setItem(QUEUE_KEY, '[]');
  expect(require('./appStore').appStore.getState().session).toBeNull();
  await require('@/lib/accountStorage').accountStorage('').read('after the wipe');
  return storage.getAllKeys();
}

it('finishes the wipe of a session that has ended', async () => {
  expect(await launchWith(() => null)).toEqual([]);
});

it('keeps unsent messages when the keychain only fails to answer', async () => {
  const locked = () => {
    throw new Error('User interaction is not allowed.');
  };
  expect(await launchWith(locked)).toEqual([QUEUE_KEY]);
});
