import { expect, test } from 'vitest';
import { resolveEmulatorHost } from './resolveEmulatorHost';

test.each([
  ['127.0.0.2:8081', '127.0.0.2'],
  ['127.0.0.2', '127.0.0.2'],
  ['localhost:8081', '127.0.0.1'],
  [undefined, '127.0.0.1'],
])('a bundle served from %s finds the emulators on %s', (hostUri, expectedHost) => {
  expect(resolveEmulatorHost(hostUri)).toBe(expectedHost);
});
