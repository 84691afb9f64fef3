import type { MediaStore } from '../../src/lib/services';

export type FakeMediaStore = MediaStore & {
  /** Makes every call reject with `error`, until it is set to null. */
  setFailure(error: Error | null): void;
};

export function createFakeMediaStore(): FakeMediaStore {
  const contents = new Map<string, Uint8Array>();
  let failure: Error | null = null;
  return {
    setFailure(error) {
      failure = error;
    },
    async put(key, content) {
      if (failure) throw failure;
      contents.set(key, Uint8Array.from(content));
    },
    async get(key) {
      if (failure) throw failure;
      return contents.get(key)?.slice() ?? null;
    },
  };
}
