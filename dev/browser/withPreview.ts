import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import express from 'express';
import type { Mailer } from '../../server/src/mailer';
import { createDevServer } from '../createDevServer';
import { DEMO_TIME_ZONE, tradingDaysBefore } from '../demo/shopHours';
import { startStandInGateway } from '../zatca/startStandInGateway';
import { createVisitor, type Visitor } from './createVisitor';
import { launchChromium } from './launchChromium';

/** Runs from a recent evening, so that a visit at any hour finds the shop open. */
function startClockInShopHours(): () => Date {
  const behindBy = Date.now() - tradingDaysBefore(new Date(), 1.2).getTime();
  return () => new Date(Date.now() - behindBy);
}

/** Opens the built preview on a fresh demo company, and fails if the page logs an error. */
export async function withPreview(visit: (visitor: Visitor) => Promise<void>): Promise<void> {
  const dataDir = mkdtempSync(path.join(tmpdir(), 'mizan-'));
  let lastCode = '';
  const mailer: Mailer = {
    send: async ({ text }) => void (lastCode = /\d{6}/.exec(text)?.[0] ?? ''),
  };
  const clock = startClockInShopHours();
  const api = createDevServer(dataDir, mailer, (await startStandInGateway(clock)).connect(), clock);
  const server = express()
    .use(express.static(path.join(__dirname, '../preview/dist')), api)
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  const address = server.address();
  const browser = await launchChromium();

  try {
    const page = await browser.newPage({
      viewport: { width: 390, height: 844 },
      timezoneId: DEMO_TIME_ZONE,
    });
    await page.clock.setSystemTime(clock());
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(String(error.stack)));
    page.on('console', (message) => {
      // The browser itself logs every refusal and lost connection, which the app handles.
      if (message.type() === 'error' && !message.text().startsWith('Failed to load resource')) {
        errors.push(message.text());
      }
    });
    page.on('dialog', (dialog) => dialog.accept());

    await page.goto(`http://127.0.0.1:${typeof address === 'object' && address?.port}`);
    await visit(createVisitor(page, () => lastCode)).catch((error: Error) =>
      errors.push(String(error.stack)),
    );
    if (errors.length > 0) throw new Error(errors.join('\n'));
  } finally {
    await browser.close();
    server.close();
    rmSync(dataDir, { recursive: true });
  }
}
