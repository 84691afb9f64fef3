import { once } from 'node:events';
import { createServer } from 'node:net';
import { expect, onTestFinished, test, vi } from 'vitest';
import { LOOPBACK_HOST } from '../constants';
import { allocatePort, checkRequiredPrograms } from './prerequisites';

test('a busy port is named with its service', async () => {
  const server = createServer().listen(0, LOOPBACK_HOST);
  onTestFinished(() => void server.close());
  await once(server, 'listening');
  const { port } = server.address();

  await expect(allocatePort('firestore', LOOPBACK_HOST, port)).rejects.toThrow(
    `Port ${port} (firestore) is in use`,
  );
});

test('a missing program is named', () => {
  vi.stubEnv('PATH', '');
  onTestFinished(() => void vi.unstubAllEnvs());
  expect(checkRequiredPrograms).toThrow('Java is missing');
});
