import type { LaunchOptions } from '@playwright/test';
import which from 'which';
import { PrerequisiteError } from '../../../dev/stack/prerequisites';

const PROGRAM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function getLaunchOptions(): LaunchOptions {
  return {
    executablePath:
      process.env.CHROMIUM_PATH ??
      PROGRAM_NAMES.map((name) => which.sync(name, { nothrow: true })).find(
        (file) => file !== null,
      ),
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
      '--disable-quic',
      '--disable-gpu',
    ],
  };
}

export function checkChromium(): void {
  if (!getLaunchOptions().executablePath) {
    throw new PrerequisiteError(
      'Chromium is missing: put `chromium` on PATH or set CHROMIUM_PATH.',
    );
  }
}
