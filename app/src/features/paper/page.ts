import type { FontFiles, PageSize, PrintJob } from '../../device/Printer';
import { markup, type Markup } from './markup';
import type { Title } from './strings';
import { stylesheet } from './stylesheet';

/** A document laid out for paper, before its fonts are added. */
export interface Paper {
  name: string;
  page: PageSize;
  body: Markup;
}

export const A4: PageSize = { width: 595, height: 842, margin: 36 };

export function toPrintJob({ name, page, body }: Paper, fonts: FontFiles): PrintJob {
  const html = `<!doctype html>
    <html lang="ar" dir="rtl">
      <head>
        <meta charset="utf-8">
        <meta name="viewport" content="width=device-width, initial-scale=1">
        ${markup`<title>${name}</title>`.source}
        <style>${stylesheet(page, fonts)}</style>
      </head>
      <body>${body.source}</body>
    </html>`;
  return { name, page, html };
}

/** Such as فاتورة ضريبية 12. The digits are Latin, so that shared files sort. */
export function paperName(title: Title, number: number | null): string {
  return number === null ? title.arabic : `${title.arabic} ${number}`;
}
