import { readdirSync } from 'node:fs';
import path from 'node:path';
import type { Page } from 'playwright-core';
import type { Tour } from './tour';
import { withPreview } from './withPreview';

const toursDir = path.join(__dirname, '../tours');
const sizes = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];
const REDRAW_MS = 250;

async function capture(page: Page, name: string): Promise<void> {
  for (const size of sizes) {
    await page.setViewportSize(size);
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(REDRAW_MS);
      await page.screenshot({ path: `screenshots/${name}.${size.width}.${colorScheme}.png` });
    }
  }
}

async function captureTours(names: string[]): Promise<void> {
  for (const name of names) {
    const { tour }: { tour(tour: Tour): Promise<void> } = await import(
      path.join(toursDir, `${name}.ts`)
    );
    try {
      await withPreview((visitor) =>
        tour({ ...visitor, capture: (screen) => capture(visitor.page, `${name}/${screen}`) }),
      );
      console.log(`screenshots/${name}`);
    } catch (error) {
      console.error(`The ${name} tour failed.`, error);
      process.exitCode = 1;
    }
  }
}

const asked = process.argv.slice(2);
void captureTours(
  asked.length > 0 ? asked : readdirSync(toursDir).map((file) => path.parse(file).name),
);
