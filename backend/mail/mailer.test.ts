import { describe, expect, it } from 'vitest';
import { buildTransportOptions, describeMailFailure } from './mailer';

describe('buildTransportOptions', () => {
  const settings = { user: 'sineta', password: 'secret', from: 'sineta@example.test' };

  it.each([
    ['smtp.example.test', 587, { secure: false, requireTLS: true, ignoreTLS: false }],
    ['smtp.example.test', 465, { secure: true }],
    ['127.0.0.1.example.test', 25, { requireTLS: true }],
    ['127.0.0.1', 1025, { secure: false, requireTLS: false }],
  ])('selects the TLS mode for %s:%i', (host, port, expected) => {
    expect(buildTransportOptions({ ...settings, host, port })).toMatchObject(expected);
  });
});

describe('describeMailFailure', () => {
  it.each([
    [{ code: 'ESOCKET' }, 'transient'],
    [{ code: 'ETIMEDOUT' }, 'transient'],
    [{ code: 'EAUTH', responseCode: 454, permanent: false }, 'transient'],
    [{ code: 'EAUTH', responseCode: 535, permanent: true }, 'permanent'],
    [{ code: 'EENVELOPE' }, 'permanent'],
    [{}, 'permanent'],
  ])('classifies %o as %s', (fields, kind) => {
    expect(describeMailFailure(Object.assign(new Error(), fields))).toMatchObject({ kind });
  });
});
