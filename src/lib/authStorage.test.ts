import { expect, test, vi } from 'vitest';
import { createFakeStorage } from '../../test/fakes/fakeStorage';
import { createAuthStorage } from './authStorage';

async function createStorageWithUser() {
  const storage = createFakeStorage();
  const openAuthStorage = () => createAuthStorage(() => storage.connect().openStorage('auth'));
  await openAuthStorage().setItem('user', 'tokens');
  return { storage, openAuthStorage };
}

test('a read waits while the phone is locked, instead of reporting no user', async () => {
  vi.useFakeTimers();
  const { storage, openAuthStorage } = await createStorageWithUser();
  storage.interceptor = () => Promise.reject(new Error('Locked'));
  const result = openAuthStorage().getItem('user');
  await vi.advanceTimersByTimeAsync(5000);
  storage.interceptor = null;
  await vi.advanceTimersByTimeAsync(1000);
  expect(await result).toBe('tokens');
});

test('full storage does not fail a token refresh', async () => {
  const { storage, openAuthStorage } = await createStorageWithUser();
  const authStorage = openAuthStorage();
  storage.capacity = 0;
  await authStorage.setItem('user', 'refreshed tokens');
  expect(await authStorage.getItem('user')).toBe('tokens');
});
