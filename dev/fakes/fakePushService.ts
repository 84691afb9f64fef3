import type { PushMessage, PushService } from '../../src/lib/services';

export type FakePushService = PushService & {
  /** The names of the methods called so far, in order. */
  calls: (keyof PushService)[];
  emitMessage(message: PushMessage): void;
};

/** `scriptedMessages` are emitted on `register`; `emitMessage` emits one at any time. */
export function createFakePushService(
  scriptedMessages: readonly PushMessage[] = [],
): FakePushService {
  const calls: FakePushService['calls'] = [];
  const listeners = new Set<(message: PushMessage) => void>();
  const emitMessage = (message: PushMessage) => listeners.forEach((listener) => listener(message));
  return {
    calls,
    emitMessage,
    async register() {
      calls.push('register');
      scriptedMessages.forEach(emitMessage);
    },
    onMessage(listener) {
      calls.push('onMessage');
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
