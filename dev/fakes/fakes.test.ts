import { describe, expect, test, vi } from 'vitest';
import { createBrowserSecureStorage } from './browserSecureStorage';
import { createFakeMediaStore } from './fakeMediaStore';
import { createFakePushService } from './fakePushService';

describe('createFakePushService', () => {
  test('records calls and emits scripted messages until the listener unsubscribes', async () => {
    const pushService = createFakePushService([{ type: 'scripted' }]);
    const listener = vi.fn();
    const unsubscribe = pushService.onMessage(listener);
    await pushService.register();
    pushService.emitMessage({ type: 'manual' });
    unsubscribe();
    pushService.emitMessage({ type: 'late' });

    expect(pushService.calls).toEqual(['onMessage', 'register']);
    expect(listener.mock.calls).toEqual([[{ type: 'scripted' }], [{ type: 'manual' }]]);
  });
});

describe('createFakeMediaStore', () => {
  test('stores a copy of the content and returns null for an unknown key', async () => {
    const mediaStore = createFakeMediaStore();
    const content = Uint8Array.of(1, 2);
    await mediaStore.put('key', content);
    content.fill(0);

    expect(await mediaStore.get('key')).toEqual(Uint8Array.of(1, 2));
    expect(await mediaStore.get('other')).toBeNull();
  });

  test('fails on request and stores nothing meanwhile', async () => {
    const mediaStore = createFakeMediaStore();
    mediaStore.setFailure(new Error('Storage is full'));
    await expect(mediaStore.put('key', Uint8Array.of(1))).rejects.toThrow('Storage is full');
    await expect(mediaStore.get('key')).rejects.toThrow('Storage is full');

    mediaStore.setFailure(null);
    expect(await mediaStore.get('key')).toBeNull();
  });
});

describe('createBrowserSecureStorage', () => {
  test("keeps its items apart from AsyncStorage's items of the same key", async () => {
    const items = new Map([['key', 'ciphertext']]);
    const secureStorage = createBrowserSecureStorage({
      getItem: (key) => items.get(key) ?? null,
      setItem: (key, value) => items.set(key, value),
      removeItem: (key) => items.delete(key),
    });

    await secureStorage.setItem('key', 'secret');
    expect(await secureStorage.getItem('key')).toBe('secret');
    await secureStorage.removeItem('key');
    expect(await secureStorage.getItem('key')).toBeNull();
    expect([...items]).toEqual([['key', 'ciphertext']]);
  });
});
