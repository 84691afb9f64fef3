import { expect, test } from 'vitest';
import { createDomainScope, toInstant } from '../test/fixtures/domainScope';
import { hasUnreliableTime } from './entries';

test.each([
  ['uploaded hours later', { receivedAt: toInstant('19:00') }, false],
  ['still queued', { receivedAt: null, clockSkewMs: null }, false],
  ['from a clock 5 minutes slow', { clockSkewMs: 300_000 }, false],
  ['from a clock over 5 minutes slow', { clockSkewMs: 300_001 }, true],
  ['from a clock over 5 minutes fast', { clockSkewMs: -300_001 }, true],
  [
    'sent at once by a clock 1 minute fast',
    { at: toInstant('06:01'), clockSkewMs: -60_000 },
    false,
  ],
  ['dated after its receipt by a clock since corrected', { at: toInstant('07:00') }, true],
  ['dated the evening before at the site', { at: '2027-03-14T02:59:00.000Z' }, true],
])('an entry %s has an unreliable time: %j is %s', (_, fields, expected) => {
  const { events, sites } = createDomainScope().data;
  const entry = {
    at: toInstant('06:00'),
    receivedAt: toInstant('06:00'),
    clockSkewMs: 0,
    ...fields,
  };
  expect(hasUnreliableTime(entry, events.get('event'), sites.get('site'))).toBe(expected);
});
