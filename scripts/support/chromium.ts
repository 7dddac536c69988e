import type {LaunchOptions} from '@playwright/test';
import {findChromium} from './prerequisites';

/** Starts the installed Chromium, and keeps it off the outside network. */
export function chromiumLaunchOptions(): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-gpu',
      '--disable-quic',
      '--disable-sync',
      '--no-first-run',
    ],
  };
}
