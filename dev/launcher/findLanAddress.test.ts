import { expect, test } from 'vitest';
import { findLanAddress } from './findLanAddress';

const lo = [{ address: '127.0.0.1', family: 'IPv4', internal: true }];

test('skips loopback, virtual and IPv6 interfaces', () => {
  const docker0 = [{ address: '198.51.100.1', family: 'IPv4', internal: false }];
  const wlan0 = [
    { address: '2001:db8::1', family: 'IPv6', internal: false },
    { address: '192.0.2.10', family: 'IPv4', internal: false },
  ];
  expect(findLanAddress({ lo, docker0, wlan0 })).toBe('192.0.2.10');
});

test('says what to do when the machine has no network', () => {
  expect(() => findLanAddress({ lo })).toThrow("join the phone's Wi-Fi network");
});
