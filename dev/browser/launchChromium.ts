import { execFileSync } from 'node:child_process';
import { chromium, type Browser } from 'playwright-core';

/** Uses the browser that `CHROMIUM` names, or else `chromium` on the PATH. */
export function launchChromium(): Promise<Browser> {
  const executablePath =
    process.env.CHROMIUM ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();
  return chromium.launch({ executablePath });
}
