import { addressText } from '@mizan/domain/addresses';
import type { Trader } from '@mizan/domain/api/documents';
import { create as createQr } from 'qrcode';
import { markup, type Content, type Markup } from './markup';
import { strings, type Title } from './strings';

/** A user's text keeps its own direction, and cannot turn what stands beside it. */
export function userText(text: string): Markup {
  return markup`<bdi>${text}</bdi>`;
}

/** With no value it prints nothing. */
export function fact(label: string, value: string | false | null | undefined): Content {
  return (
    value && markup`<p class="fact"><span class="quiet">${label}:</span> ${userText(value)}</p>`
  );
}

export function sum(label: string, amount: string, look?: 'grand'): Markup {
  return markup`<p class="sum ${look}"><span>${label}</span> <span class="figure">${amount}</span></p>`;
}

export function figureCell(text: string | false): Markup {
  return markup`<td class="figure">${text}</td>`;
}

export function table(headings: string[], rows: Content[]): Markup {
  return markup`<table>
    <thead><tr>${headings.map((heading) => markup`<th>${heading}</th>`)}</tr></thead>
    <tbody>${rows.map((cells) => cells && markup`<tr>${cells}</tr>`)}</tbody>
  </table>`;
}

export function titleLines({ arabic, english }: Title): Markup {
  return markup`<h1>${arabic}</h1><p class="quiet small">${english}</p>`;
}

export function warningLine(warning: string | null | undefined): Content {
  return warning && markup`<p class="warning">${warning}</p>`;
}

export function traderLines({ name, address, taxNo, registrationNumber }: Trader): Markup {
  const place = addressText(address);

  return markup`
    <h2>${userText(name)}</h2>
    ${place && markup`<p>${userText(place)}</p>`}
    ${fact(strings.vatNumber, taxNo)}
    ${fact(strings.registrationNumber, registrationNumber)}`;
}

export function traderBox(role: string, trader: Trader): Markup {
  return markup`<div class="box"><p class="quiet small">${role}</p>${traderLines(trader)}</div>`;
}

/** The top of a sheet: what it is on one side, and its QR or its issuer on the other. */
export function sheetHeader(title: Title, facts: Content, beside: Content): Markup {
  return markup`<header class="columns"><div>${titleLines(title)}${facts}</div>${beside}</header>`;
}

const QR_QUIET_ZONE = 4;

export function qrPicture(text: string): Markup {
  const { size, data } = createQr(text, { errorCorrectionLevel: 'M' }).modules;
  const side = String(size + 2 * QR_QUIET_ZONE);
  const squares = Array.from(data, (isDark, index) => {
    const x = (index % size) + QR_QUIET_ZONE;
    const y = Math.floor(index / size) + QR_QUIET_ZONE;
    return isDark ? `M${x} ${y}h1v1h-1z` : '';
  });
  return markup`<svg class="qr" viewBox="0 0 ${side} ${side}"><path d="${squares.join('')}"/></svg>`;
}
